import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable, AppText, IconButton, LabeledButton, SurfaceCard } from '@/components';
import { findGospel, getExcerpt, useSelectedFormulary } from '@/features/faithful/readings';
import { useLayout } from '@/hooks/useLayout';
import type { DayBundle } from '@/services/api/generated';
import { sizes, spacing } from '@/theme';

export function GospelCard({ bundle }: { bundle: DayBundle }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isLargeText } = useLayout();
  const formulary = useSelectedFormulary(bundle);
  const gospel = findGospel(formulary);
  const { date } = bundle.day;
  const title = [t('liturgy.today.readings').toUpperCase(), gospel?.reference]
    .filter(Boolean)
    .join(isLargeText ? '\n' : ' · ');
  const summary = t(
    formulary?.sections.length
      ? 'liturgy.today.openReadings'
      : 'liturgy.readings.unpublished.title',
  );
  const openReadings = () => navigate('Readings', { date });
  const action = formulary?.audioUrl
    ? {
        icon: 'play' as const,
        label: t('liturgy.audio.title'),
        onPress: () => navigate('Readings', { date, autoplayFormularyId: formulary.id }),
      }
    : { icon: 'book-open' as const, label: t('liturgy.today.openReadings'), onPress: openReadings };

  return (
    <SurfaceCard isRaised style={!isLargeText && styles.row}>
      <AppPressable onPress={openReadings} style={styles.text}>
        <AppText variant="overline" color="textAccent" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="quote">{gospel?.text ? getExcerpt(gospel.text) : summary}</AppText>
      </AppPressable>
      {isLargeText ? (
        <LabeledButton {...action} />
      ) : (
        <IconButton variant="gold" size={sizes.button} isFilled {...action} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, minHeight: sizes.minTouchTarget, gap: spacing.sm },
  // Letter case distinguishes book abbreviations.
  title: { textTransform: 'none' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MessageBanner, Paragraphs, SectionHeader, SurfaceCard } from '@/components';
import type { Saint } from '@/services/api/generated';
import { spacing } from '@/theme';

export function SaintText({ saint }: { saint: Saint }) {
  const { t } = useTranslation();
  if (!saint.message) {
    return (
      <MessageBanner
        tone="info"
        title={t('prayer.saint.unpublished.title')}
        message={t('prayer.saint.unpublished.message')}
      />
    );
  }

  return (
    <>
      <View style={styles.message}>
        <SectionHeader variant="overline" title={t('prayer.saint.message')} />
        <Paragraphs text={saint.message} isReading selectable />
      </View>
      <SurfaceCard style={styles.prayer}>
        <AppText role="heading" variant="overline" color="textRubric">
          {t('prayer.saint.prayer')}
        </AppText>
        <Paragraphs text={saint.prayer} variant="scripture" isReading selectable />
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm, padding: spacing.xs },
  prayer: { gap: spacing.md, paddingVertical: 20 },
});

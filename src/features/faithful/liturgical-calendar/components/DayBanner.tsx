import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, GradientSurface, RadiantRose } from '@/components';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import type { LiturgicalDay } from '@/services/api/generated';
import { liturgicalColors, radius, spacing, useTheme } from '@/theme';

export function DayBanner({ day }: { day: LiturgicalDay }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { heroGradient, onHero, onHeroAccent } = liturgicalColors[day.color][useTheme().scheme];
  const weekday = day.date === useToday() ? t('common.today') : formatDate(day.date, 'weekday');

  return (
    <GradientSurface colors={heroGradient} style={[styles.banner, !isLargeText && styles.withRose]}>
      {!isLargeText && <RadiantRose size={132} palette={day.color} style={styles.rose} />}
      <AppText variant="overline" maxScale={1.7} style={{ color: onHeroAccent }}>
        {`${formatDate(day.date, 'dayMonth')} · ${weekday}`}
      </AppText>
      <AppText role="heading" variant="title" maxScale={1.2} style={{ color: onHero }}>
        {day.name}
      </AppText>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 116,
    justifyContent: 'center',
    gap: 6,
    padding: spacing.cardPadding,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  withRose: { paddingRight: 100 },
  rose: { position: 'absolute', right: -38 },
});

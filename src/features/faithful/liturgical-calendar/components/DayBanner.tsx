import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, GradientSurface, RadiantRose } from '@/components';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import type { LiturgicalDay } from '@/services/api/generated';
import { liturgicalColors, radius, spacing, useTheme } from '@/theme';

const ROSE_SIZE = 132;

export function DayBanner({ day }: { day: LiturgicalDay }) {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useLayout();
  const visibleRoseWidth = isCompact ? 52 : 94;
  const { heroGradient, onHero, onHeroAccent } = liturgicalColors[day.color][useTheme().scheme];
  const weekday = day.date === useToday() ? t('common.today') : formatDate(day.date, 'weekday');

  return (
    <GradientSurface
      colors={heroGradient}
      style={[styles.banner, !isLargeText && { paddingRight: visibleRoseWidth + spacing.xs }]}
    >
      {!isLargeText && (
        <RadiantRose
          size={ROSE_SIZE}
          palette={day.color}
          style={[styles.rose, { right: visibleRoseWidth - ROSE_SIZE }]}
        />
      )}
      <AppText variant="overline" style={{ color: onHeroAccent }}>
        {`${formatDate(day.date, 'dayMonth')} · ${weekday}`}
      </AppText>
      <AppText role="heading" variant="title" style={{ color: onHero }}>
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
  rose: { position: 'absolute' },
});

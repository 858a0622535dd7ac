import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable, AppText, GradientSurface, StatusLabel } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { formatRelativeDate, formatTime, formatTimestamp } from '@/i18n/format';
import type { MassOccurrence } from '@/services/api/generated';
import { createStyles, radius, spacing } from '@/theme';
import { getCountdownMinutes } from '@/utils/massOccurrences';
import { capitalizeText } from '@/utils/text';
import type { WarsawTime } from '@/utils/warsawTime';

import { useOpenMyParish } from './MyParishLink';

interface NextMassBannerProps {
  parishName: string;
  mass: MassOccurrence;
  now: WarsawTime;
  /** When the schedule was last fetched. Set only while the server cannot confirm it. */
  cachedAt?: number;
}

export function NextMassBanner({ parishName, mass, now, cachedAt }: NextMassBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const openMyParish = useOpenMyParish();
  const minuteCount = getCountdownMinutes(mass, now);
  const details = [
    capitalizeText(formatRelativeDate(mass.date, now.date, 'weekdayDayMonth')),
    minuteCount && t('parishes.schedule.countdown', { minuteCount }),
    mass.churchName,
    mass.note,
  ];

  return (
    <AppPressable onPress={openMyParish}>
      <GradientSurface style={[styles.card, !isLargeText && styles.row]}>
        <View style={styles.text}>
          <AppText variant="badge" color="onBrandAccent">
            {t(
              mass.kind === 'liturgy' ? 'parishes.schedule.liturgy' : 'parishes.myParish.nextMass',
            )}
          </AppText>
          <AppText variant="cardTitle" color="onBrand">
            {parishName}
          </AppText>
          <AppText variant="bodySmall" color="onBrandSecondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
          {cachedAt !== undefined && (
            <AppText variant="caption" color="onBrandSecondary">
              {t('common.noConnection.lastUpdated', { time: formatTimestamp(cachedAt, now.date) })}
            </AppText>
          )}
          {!mass.isConfirmed && (
            <StatusLabel tone="warning" label={t('parishes.schedule.unconfirmed')} />
          )}
        </View>
        <AppText variant="heroTitle" color="onBrand">
          {formatTime(mass.time)}
        </AppText>
      </GradientSurface>
    </AppPressable>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.cardPadding,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));

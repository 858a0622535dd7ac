import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListGroup, ListRow } from '@/components';
import { useNow } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatDateRange } from '@/i18n/format';
import { spacing } from '@/theme';

import { formatTimeSpan, formatWeekdayRange } from '../format';
import { useWeekScheduleQuery } from '../hooks/useScheduleQueries';
import { groupDevotionDays, type DayGroup, type DevotionKind } from '../schedule';

const ICONS = { confession: 'hands-praying', adoration: 'monstrance' } as const;

function DevotionDay({ group, today }: { group: DayGroup; today: string }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();

  return (
    <View style={styles.day}>
      <AppText variant="bodySmall" color="textSecondary">
        {/* Wrapped as "sobota, 11–16", the dates would read as hours. */}
        {[formatWeekdayRange(group, today), formatDateRange(group)].join(isCompact ? '\n' : ', ')}
      </AppText>
      {group.occurrences.map((item, index) => (
        <AppText key={index} variant="label">
          {[
            formatTimeSpan(item),
            item.churchName,
            item.note,
            !item.isConfirmed && t('parishes.schedule.unconfirmed'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      ))}
    </View>
  );
}

interface DevotionHoursProps {
  parishId: number;
  kind: DevotionKind;
  subtitle?: string;
  /** Replaces the card when no such hours are known for the coming week. */
  fallback?: ReactNode;
}

export function DevotionHours({ parishId, kind, subtitle, fallback }: DevotionHoursProps) {
  const { t } = useTranslation();
  const now = useNow();
  const schedule = useWeekScheduleQuery().data;
  const groups = schedule ? groupDevotionDays(schedule, parishId, now, kind) : [];
  if (groups.length === 0) return fallback;

  return (
    <ListGroup>
      <ListRow
        icon={ICONS[kind]}
        title={t(`parishes.schedule.${kind}`)}
        titleVariant="cardTitle"
        subtitle={subtitle}
      />
      {groups.map((group) => (
        <DevotionDay key={group.startDate} group={group} today={now.date} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ day: { gap: 2, paddingVertical: spacing.md } });

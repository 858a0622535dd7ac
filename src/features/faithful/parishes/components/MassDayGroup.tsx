import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { formatDate, formatDateRange } from '@/i18n/format';
import type { MassOccurrence, Parish } from '@/services/api/generated';
import { spacing } from '@/theme';
import { addDays, getWeekday } from '@/utils/dates';
import { comparePolish } from '@/utils/text';
import type { WarsawTime } from '@/utils/warsawTime';

import { formatWeekdayRange } from '../format';
import { isLastMassPast, type DayGroup } from '../schedule';
import { DayStatusNote } from './DayStatusNote';
import { MassTimes } from './MassTimes';

interface MassDayGroupProps {
  group: DayGroup;
  now: WarsawTime;
  parish: Parish;
  nextMass?: MassOccurrence;
}

export function MassDayGroup({ group, now, parish, nextMass }: MassDayGroupProps) {
  const { t } = useTranslation();
  const { occurrences, feast } = group;
  // The parish church has the empty name, so it sorts first.
  const churchNames = [...new Set(occurrences.map((mass) => mass.churchName ?? ''))].sort(
    comparePolish,
  );
  const isSunday = group.startDate === group.endDate && getWeekday(group.startDate) === 0;
  const isNamedRelatively = group.endDate <= addDays(now.date, 1);

  return (
    <View testID={`mass-day-${group.startDate}`} style={styles.group}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="cardTitle"
          color={isSunday ? 'textRubric' : 'textPrimary'}
          style={styles.headerText}
        >
          {formatWeekdayRange(group, now.date)}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.headerText}>
          {isNamedRelatively
            ? formatDate(group.startDate, 'weekdayDayMonth')
            : formatDateRange(group)}
        </AppText>
      </View>
      {feast && (
        <AppText variant="badge" color="textAccent">
          {feast.name}
        </AppText>
      )}
      {feast?.note ? (
        <AppText variant="bodySmall" accessibilityLanguage="pl">
          {feast.note}
        </AppText>
      ) : null}
      {isLastMassPast(group, parish, now) && (
        <AppText variant="bodySmall">{t('parishes.schedule.noneLeftToday')}</AppText>
      )}
      {churchNames.map((churchName) => (
        <Fragment key={churchName}>
          {churchName ? <AppText variant="label">{churchName}</AppText> : null}
          <MassTimes
            masses={occurrences.filter((mass) => (mass.churchName ?? '') === churchName)}
            now={now}
            isFeast={feast !== undefined}
            highlightedMass={nextMass}
          />
        </Fragment>
      ))}
      {occurrences.length === 0 && (
        <DayStatusNote
          status={group.status}
          phone={parish.phone}
          isLiturgyOnly={Boolean(feast?.note)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingVertical: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  headerText: { flexShrink: 1 },
});

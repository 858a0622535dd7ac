import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { formatDate, formatDateRange } from '@/i18n/format';
import { spacing } from '@/theme';
import { addDays, getWeekday } from '@/utils/dates';
import { comparePolish } from '@/utils/text';
import type { WarsawTime } from '@/utils/warsawTime';

import { formatWeekdayRange } from '../format';
import type { DayGroup } from '../schedule';
import { DayStatusNote } from './DayStatusNote';
import { MassTimes } from './MassTimes';

interface MassDayGroupProps {
  group: DayGroup;
  now: WarsawTime;
  phone: string | null;
}

export function MassDayGroup({ group, now, phone }: MassDayGroupProps) {
  const { occurrences, feastName } = group;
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
      {feastName ? (
        <AppText variant="badge" color="textAccent">
          {feastName}
        </AppText>
      ) : null}
      {churchNames.map((churchName) => (
        <Fragment key={churchName}>
          {churchName ? <AppText variant="label">{churchName}</AppText> : null}
          <MassTimes
            masses={occurrences.filter((mass) => (mass.churchName ?? '') === churchName)}
            now={now}
            isFeast={feastName !== undefined}
          />
        </Fragment>
      ))}
      {occurrences.length === 0 && <DayStatusNote status={group.status} phone={phone} />}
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

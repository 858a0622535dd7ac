import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { sizes, spacing } from '@/theme';
import { addDays, getMonthEnd, getMonthStart, getWeekStart, listDates } from '@/utils/dates';

import { SurfaceCard } from '../layout/SurfaceCard';
import { AppText } from '../text/AppText';
import { DayCell, getDayColor, type DaySelectionProps } from './DayCell';
import { MonthHeader, type MonthHeaderProps } from './MonthHeader';
import { WeekPicker } from './WeekPicker';

function listWeeks(month: string): string[][] {
  const weeks: string[][] = [];
  for (
    let monday = getWeekStart(getMonthStart(month));
    monday <= getMonthEnd(month);
    monday = addDays(monday, 7)
  ) {
    weeks.push(listDates(monday, 7));
  }
  return weeks;
}

/** Shows one week at a time where seven columns do not fit. */
export function MonthGrid({
  month,
  onMonthChange,
  ...selectionProps
}: MonthHeaderProps & DaySelectionProps) {
  const { isWeekWrapped } = useLayout();
  const monthPrefix = month.slice(0, 7);

  if (isWeekWrapped) {
    return (
      <SurfaceCard style={styles.weekCard}>
        <WeekPicker
          week={month}
          onWeekChange={onMonthChange}
          minWeek={selectionProps.minDate}
          {...selectionProps}
        />
      </SurfaceCard>
    );
  }

  return (
    <SurfaceCard style={styles.card}>
      <MonthHeader month={month} onMonthChange={onMonthChange} />
      <View aria-hidden style={[styles.week, styles.weekdayNames]}>
        {listDates(getWeekStart(month), 7).map((date) => (
          <AppText
            key={date}
            variant="caption"
            color={getDayColor(date, 'textSecondary')}
            align="center"
            style={styles.cell}
          >
            {formatDate(date, 'weekdayShort')}
          </AppText>
        ))}
      </View>
      {listWeeks(month).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) =>
            date.startsWith(monthPrefix) ? (
              <DayCell key={date} date={date} style={styles.cell} {...selectionProps} />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  // On a 360-point phone the card extends into the screen padding.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: sizes.weekRow + 2 * spacing.xs,
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  weekCard: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  week: { flexDirection: 'row' },
  weekdayNames: { marginTop: spacing.sm, marginBottom: spacing.xs },
  cell: { flex: 1 },
});

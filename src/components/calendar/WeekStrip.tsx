import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { sizes } from '@/theme';
import { getWeekStart, listDates } from '@/utils/dates';

import { DayCell, type DaySelectionProps } from './DayCell';

export interface WeekStripProps extends DaySelectionProps {
  /** Any date in the week. */
  week: string;
}

/** Monday to Sunday, in one row or two. */
export function WeekStrip({ week, ...selectionProps }: WeekStripProps) {
  const { isWeekWrapped } = useLayout();

  return (
    <View style={isWeekWrapped ? styles.wrappedWeek : styles.week}>
      {listDates(getWeekStart(week), 7).map((date) => (
        <DayCell
          key={date}
          date={date}
          isWeekdayShown
          style={isWeekWrapped ? styles.wrappedDay : styles.day}
          {...selectionProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: sizes.weekRow },
  day: { flex: 1 },
  wrappedWeek: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  wrappedDay: { width: '25%', padding: 3 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/i18n/format';
import { spacing, type ColorName } from '@/theme';
import {
  addDays,
  getMonthEnd,
  getMonthStart,
  getWeekday,
  getWeekStart,
  listDates,
} from '@/utils/dates';

import { AppPressable } from '../buttons/AppPressable';
import { SurfaceCard } from '../layout/SurfaceCard';
import { ArchFrame } from '../motif/ArchFrame';
import { AppText } from '../text/AppText';
import { MonthHeader, type MonthHeaderProps } from './MonthHeader';

interface DayProps {
  selectedDate: string | undefined;
  onSelectDate: (date: string) => void;
  minDate?: string;
  /** Draws under the day's number, in a 12-point slot. */
  renderMarker?: (date: string, isSelected: boolean) => ReactNode;
  /** Says in words what the marker shows. */
  describeDate?: (date: string) => string | undefined;
}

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

function getDayColor(date: string, weekdayColor: ColorName): ColorName {
  return getWeekday(date) === 0 ? 'textRubric' : weekdayColor;
}

function DayCell({
  date,
  isToday,
  selectedDate,
  onSelectDate,
  minDate = date,
  renderMarker,
  describeDate,
}: DayProps & { date: string; isToday: boolean }) {
  const isSelected = date === selectedDate;
  const label = [formatDate(date, 'weekdayDayMonth'), describeDate?.(date)]
    .filter(Boolean)
    .join(', ');
  const unselectedFill = isToday ? 'accentContainer' : undefined;

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={date < minDate}
      onPress={() => onSelectDate(date)}
      style={styles.cell}
    >
      <ArchFrame width={46} fill={isSelected ? 'primary' : unselectedFill}>
        <AppText
          variant="listLabel"
          color={isSelected ? 'onPrimary' : getDayColor(date, 'textPrimary')}
          maxScale={1.3}
        >
          {formatDate(date, 'day')}
        </AppText>
        {renderMarker && <View style={styles.marker}>{renderMarker(date, isSelected)}</View>}
      </ArchFrame>
    </AppPressable>
  );
}

export function MonthGrid({ month, onMonthChange, ...dayProps }: MonthHeaderProps & DayProps) {
  const today = useToday();
  const monthPrefix = month.slice(0, 7);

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
            maxScale={1.3}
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
              <DayCell key={date} date={date} isToday={date === today} {...dayProps} />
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
  card: { gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  week: { flexDirection: 'row' },
  weekdayNames: { marginTop: spacing.sm, marginBottom: spacing.xs },
  cell: { flex: 1, alignItems: 'center' },
  marker: { height: 12, marginTop: 3, justifyContent: 'center' },
});

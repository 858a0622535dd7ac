import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { radius, spacing, useTheme, type ColorName } from '@/theme';
import { getWeekday } from '@/utils/dates';

import { AppPressable } from '../buttons/AppPressable';
import { ArchFrame } from '../motif/ArchFrame';
import { AppText } from '../text/AppText';

const SELECTED_TEXT_COLORS = { primary: 'onPrimary', accent: 'onAccent' } as const;

export interface DaySelectionProps {
  selectedDate: string | undefined;
  onSelectDate: (date: string) => void;
  selectionColor?: keyof typeof SELECTED_TEXT_COLORS;
  minDate?: string;
  /** Draws under the day's number, in a 12-point slot. */
  renderMarker?: (date: string, isSelected: boolean) => ReactNode;
  /** Says in words what the marker shows. */
  describeDate?: (date: string) => string | undefined;
  /** A holy day of obligation takes Sunday's colour. */
  isHolyDay?: (date: string) => boolean;
}

interface DayCellProps extends DaySelectionProps {
  date: string;
  isWeekdayShown?: boolean;
  style: StyleProp<ViewStyle>;
}

export function getDayColor(date: string, weekdayColor: ColorName): ColorName {
  return getWeekday(date) === 0 ? 'textRubric' : weekdayColor;
}

/** An arch has a fixed size, so wrapped weeks use a tile that grows with its text. */
function DayFrame({ fill, children }: { fill?: ColorName; children: ReactNode }) {
  const { colors } = useTheme();
  const { isWeekWrapped } = useLayout();

  return isWeekWrapped ? (
    <View style={[styles.tile, { backgroundColor: colors[fill ?? 'surfaceMuted'] }]}>
      {children}
    </View>
  ) : (
    <ArchFrame width={48} fill={fill}>
      {children}
    </ArchFrame>
  );
}

export function DayCell({
  date,
  isWeekdayShown,
  style,
  selectedDate,
  onSelectDate,
  selectionColor = 'primary',
  minDate = date,
  renderMarker,
  describeDate,
  isHolyDay,
}: DayCellProps) {
  const { isWeekWrapped } = useLayout();
  const isSelected = date === selectedDate;
  const unselectedFill = date === useToday() ? 'accentContainer' : undefined;
  const color = isSelected
    ? SELECTED_TEXT_COLORS[selectionColor]
    : getDayColor(date, isHolyDay?.(date) ? 'textRubric' : 'textPrimary');
  // An arch holds two lines only up to this scale of the number.
  const maxScale = isWeekdayShown && !isWeekWrapped ? 1.1 : undefined;
  const label = [formatDate(date, 'weekdayDayMonth'), describeDate?.(date)]
    .filter(Boolean)
    .join(', ');

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={date < minDate}
      onPress={() => onSelectDate(date)}
      style={[styles.cell, style]}
    >
      <DayFrame fill={isSelected ? selectionColor : unselectedFill}>
        {isWeekdayShown && (
          <AppText variant="caption" color={color}>
            {formatDate(date, 'weekdayShort')}
          </AppText>
        )}
        <AppText
          variant={isWeekdayShown ? 'cardTitle' : 'listLabel'}
          color={color}
          maxScale={maxScale}
        >
          {formatDate(date, 'day')}
        </AppText>
        {renderMarker && <View style={styles.marker}>{renderMarker(date, isSelected)}</View>}
      </DayFrame>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  marker: { height: 12, marginTop: 3, justifyContent: 'center' },
});

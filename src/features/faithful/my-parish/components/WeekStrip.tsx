import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, ArchFrame } from '@/components';
import { formatDate } from '@/i18n/format';
import { getWeekday, getWeekStart, listDates } from '@/utils/dates';

interface WeekStripProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** Monday to Sunday of the week of `selectedDate`. */
export function WeekStrip({ selectedDate, onSelectDate }: WeekStripProps) {
  return (
    <View style={styles.week}>
      {listDates(getWeekStart(selectedDate), 7).map((date) => {
        const isSelected = date === selectedDate;
        const unselectedColor = getWeekday(date) === 0 ? 'textRubric' : 'textPrimary';
        const color = isSelected ? 'onAccent' : unselectedColor;
        return (
          <AppPressable
            key={date}
            role="radio"
            aria-label={formatDate(date, 'weekdayDayMonth')}
            aria-checked={isSelected}
            onPress={() => onSelectDate(date)}
            style={styles.day}
          >
            <ArchFrame width={48} fill={isSelected ? 'accent' : undefined}>
              <AppText variant="caption" color={color} maxScale={1.15}>
                {formatDate(date, 'weekdayShort')}
              </AppText>
              <AppText variant="cardTitle" color={color} maxScale={1.15}>
                {formatDate(date, 'day')}
              </AppText>
            </ArchFrame>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthGrid } from '@/components';
import { createStyles, radius } from '@/theme';

import type { DatedEvent } from '../eventDates';

const MAX_DOT_COUNT = 3;

interface EventCalendarProps {
  listEvents: (date: string) => DatedEvent[];
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function EventCalendar({ listEvents, selectedDate, onSelectDate }: EventCalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const describeDate = (date: string) => {
    const count = listEvents(date).length;
    return count > 0 ? t('news.events.count', { count }) : undefined;
  };
  const renderDots = (date: string, isSelected: boolean) => (
    <View style={styles.dots}>
      {listEvents(date)
        .slice(0, MAX_DOT_COUNT)
        .map(({ id }) => (
          <View key={id} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
    </View>
  );

  return (
    <MonthGrid
      month={selectedDate}
      onMonthChange={onSelectDate}
      selectedDate={selectedDate}
      onSelectDate={onSelectDate}
      describeDate={describeDate}
      renderMarker={renderDots}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.textAccent },
  selectedDot: { backgroundColor: colors.onPrimary },
}));

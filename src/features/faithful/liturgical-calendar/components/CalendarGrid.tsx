import { ColorSwatch, MonthGrid } from '@/components';
import type { LiturgicalDay } from '@/services/api/generated';
import { useTheme } from '@/theme';

import { listDayLabels } from '../dayLabels';

interface CalendarGridProps {
  days: LiturgicalDay[];
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onMonthChange: (month: string) => void;
}

export function CalendarGrid({ days, ...gridProps }: CalendarGridProps) {
  const { colors } = useTheme();
  const daysByDate = new Map(days.map((day) => [day.date, day]));

  return (
    <MonthGrid
      {...gridProps}
      month={gridProps.selectedDate}
      renderMarker={(date, isSelected) => {
        const day = daysByDate.get(date);
        return (
          day && (
            <ColorSwatch
              color={day.color}
              borderColor={isSelected ? colors.onPrimary : undefined}
            />
          )
        );
      }}
      describeDate={(date) => {
        const day = daysByDate.get(date);
        return day && [day.name, ...listDayLabels(day)].join(', ');
      }}
      isHolyDay={(date) => daysByDate.get(date)?.isHolyDayOfObligation ?? false}
    />
  );
}

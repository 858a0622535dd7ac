import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable, AppText, ChoiceChip, MonthGrid, SectionHeader } from '@/components';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { createStyles, radius, sizes, spacing } from '@/theme';
import { getWeekday, getWeekStart, listDates } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

import { selectDate, toggleWeekday, type MassFilter } from '../massFilter';

interface DayFieldsProps {
  filter: MassFilter;
  onChange: (filter: MassFilter) => void;
}

function WeekdayToggles({ filter, onChange }: DayFieldsProps) {
  const styles = useStyles();
  const today = useToday();
  const { width, isCompact } = useLayout();
  const isWrapped = isCompact || width < sizes.weekRow + 2 * spacing.screenPadding;

  return (
    <View style={isWrapped ? styles.twoRows : styles.oneRow}>
      {listDates(getWeekStart(today), 7).map((date) => {
        const isSelected = filter.weekdays.includes(getWeekday(date));
        return (
          <AppPressable
            key={date}
            role="checkbox"
            aria-label={formatDate(date, 'weekday')}
            aria-checked={isSelected}
            onPress={() => onChange(toggleWeekday(filter, getWeekday(date)))}
            style={[
              styles.weekday,
              isWrapped && styles.quarterWidth,
              isSelected && styles.selectedWeekday,
            ]}
          >
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
              {formatDate(date, 'weekdayShort')}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

export function DayFields({ filter, onChange }: DayFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [openMonth, setOpenMonth] = useState<string>();

  const handleSelectDate = (date: string) => {
    onChange(selectDate(filter, date));
    setOpenMonth(undefined);
  };

  return (
    <>
      <SectionHeader variant="overline" title={t('parishes.filters.weekdays')} />
      <WeekdayToggles filter={filter} onChange={onChange} />
      <ChoiceChip
        role="button"
        icon="calendar-dots"
        label={
          filter.date
            ? capitalizeText(formatDate(filter.date, 'weekdayDayMonth'))
            : t('parishes.filters.date')
        }
        isSelected={filter.date !== undefined}
        onPress={() => setOpenMonth(openMonth ? undefined : (filter.date ?? today))}
      />
      {openMonth ? (
        <MonthGrid
          month={openMonth}
          onMonthChange={setOpenMonth}
          minDate={today}
          selectedDate={filter.date}
          onSelectDate={handleSelectDate}
        />
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  oneRow: { flexDirection: 'row', justifyContent: 'space-between' },
  twoRows: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  weekday: {
    minWidth: sizes.chip,
    minHeight: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  // Four chips and their gaps fill a row.
  quarterWidth: { minWidth: '22.5%' },
  selectedWeekday: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

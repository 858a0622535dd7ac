import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components';
import { WeekStrip } from '@/features/faithful/my-parish';
import { useToday } from '@/hooks/useClock';
import { formatDateRange } from '@/i18n/format';
import { addDays, getWeekStart } from '@/utils/dates';

interface WeekPickerProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** Picks a day of the current or a later week. */
export function WeekPicker({ selectedDate, onSelectDate }: WeekPickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const monday = getWeekStart(selectedDate);

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          variant="plain"
          icon="caret-left"
          label={t('parishEditor.intentions.previousWeek')}
          disabled={monday <= today}
          onPress={() => onSelectDate(addDays(monday, -7))}
        />
        <AppText
          aria-live="polite"
          variant="cardTitle"
          align="center"
          maxScale={1.4}
          style={styles.title}
        >
          {formatDateRange({ startDate: monday, endDate: addDays(monday, 6) })}
        </AppText>
        <IconButton
          variant="plain"
          icon="caret-right"
          label={t('parishes.intentions.nextWeek')}
          onPress={() => onSelectDate(addDays(monday, 7))}
        />
      </View>
      <WeekStrip selectedDate={selectedDate} onSelectDate={onSelectDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});

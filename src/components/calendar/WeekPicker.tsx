import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDateRange } from '@/i18n/format';
import { addDays, getWeekStart } from '@/utils/dates';

import { AppText } from '../text/AppText';
import { PeriodHeader } from './PeriodHeader';
import { WeekStrip, type WeekStripProps } from './WeekStrip';

interface WeekPickerProps extends WeekStripProps {
  /** Receives the Monday of the new week. */
  onWeekChange: (week: string) => void;
  /** Any date in the earliest week on offer. */
  minWeek?: string;
}

export function WeekPicker({ onWeekChange, minWeek, ...stripProps }: WeekPickerProps) {
  const { t } = useTranslation();
  const monday = getWeekStart(stripProps.week);

  return (
    <View>
      <PeriodHeader
        previous={{ label: t('common.previousWeek'), date: addDays(monday, -7) }}
        next={{ label: t('common.nextWeek'), date: addDays(monday, 7) }}
        minDate={minWeek && getWeekStart(minWeek)}
        onChange={onWeekChange}
      >
        <AppText variant="cardTitle" align="center" maxScale={1.56}>
          {formatDateRange({ startDate: monday, endDate: addDays(monday, 6) })}
        </AppText>
      </PeriodHeader>
      <WeekStrip {...stripProps} />
    </View>
  );
}

import { useTranslation } from 'react-i18next';

import { LabeledButton, MonthHeader, Screen, ScreenHeader, ScreenScroll } from '@/components';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { useRouteDate } from '@/hooks/useRouteDate';
import type { RootScreenProps } from '@/types/navigation';
import { getMonthStart } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

import { CalendarGrid } from '../components/CalendarGrid';
import { CalendarList } from '../components/CalendarList';
import { DayDetails } from '../components/DayDetails';
import { useMonthQuery } from '../hooks/useMonthQuery';

export function LiturgicalCalendarScreen({
  route,
  navigation,
}: RootScreenProps<'LiturgicalCalendar'>) {
  const { t } = useTranslation();
  const { isWeekWrapped } = useLayout();
  const today = useToday();
  const selectedDate = useRouteDate(route.params?.date);
  const monthQuery = useMonthQuery(selectedDate);
  const hasTodayButton = !isWeekWrapped && selectedDate !== today;
  const selectDate = (date: string) => navigation.setParams({ date });
  const selectMonth = (month: string) => selectDate(month === getMonthStart(today) ? today : month);

  return (
    <Screen>
      <ScreenHeader
        title={t(hasTodayButton ? 'prayer.calendar.shortTitle' : 'common.more.calendar')}
        trailing={
          hasTodayButton && (
            <LabeledButton
              variant="surface"
              size="pill"
              label={capitalizeText(t('common.today'))}
              onPress={() => selectDate(today)}
            />
          )
        }
      />
      <ScreenScroll onRefresh={monthQuery.refetch}>
        {isWeekWrapped ? (
          <CalendarList month={selectedDate} onMonthChange={selectMonth} />
        ) : (
          <>
            {/* An empty grid would push the error message off the screen. */}
            {monthQuery.isLoadingError ? (
              <MonthHeader month={selectedDate} onMonthChange={selectMonth} />
            ) : (
              <CalendarGrid
                days={monthQuery.data?.items ?? []}
                selectedDate={selectedDate}
                onSelectDate={selectDate}
                onMonthChange={selectMonth}
              />
            )}
            <DayDetails date={selectedDate} />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}

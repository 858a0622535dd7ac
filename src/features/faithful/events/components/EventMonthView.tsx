import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  ListSkeleton,
  QuerySection,
  ScreenScroll,
  SectionHeader,
} from '@/components';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { getMonthStart, getWeekStart, listDates } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

import { listEventsOnDate, type DatedEvent } from '../eventDates';
import { useEventsQuery } from '../hooks/useEventQueries';
import { EventCalendar } from './EventCalendar';
import { EventSummaryCard } from './EventSummaryCard';

export interface EventViewProps {
  controls: ReactNode;
  isIncluded: (event: DatedEvent) => boolean;
}

function DayEvents({ events }: { events: DatedEvent[] }) {
  const { t } = useTranslation();

  if (events.length > 0)
    return events.map((event) => <EventSummaryCard key={event.id} event={event} />);
  return (
    <ListGroup>
      <ListRow
        icon="calendar-dots"
        title={t('news.events.emptyDay')}
        subtitle={t('news.events.emptyDayHint')}
      />
    </ListGroup>
  );
}

export function EventMonthView({ controls, isIncluded }: EventViewProps) {
  const [selectedDate, setSelectedDate] = useState(useToday());
  const month = getMonthStart(selectedDate);
  const query = useEventsQuery(month);
  // In place of the month, a wrapped calendar shows a week, which can span two months.
  const { isWeekWrapped } = useLayout();
  const weekMonths = listDates(getWeekStart(selectedDate), 7).map(getMonthStart);
  const adjacentMonth = weekMonths.find((weekMonth) => weekMonth !== month) ?? month;
  const adjacentQuery = useEventsQuery(isWeekWrapped ? adjacentMonth : month);
  const listEvents = (date: string) => {
    const { data = [] } = getMonthStart(date) === month ? query : adjacentQuery;
    return listEventsOnDate(data, date).filter(isIncluded);
  };

  return (
    <ScreenScroll onRefresh={query.refetch}>
      {controls}
      <EventCalendar
        listEvents={listEvents}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
      <SectionHeader title={capitalizeText(formatDate(selectedDate, 'weekdayDayMonth'))} />
      <QuerySection query={query} skeleton={<ListSkeleton rowCount={1} thumbnailSize={64} />}>
        {() => <DayEvents events={listEvents(selectedDate)} />}
      </QuerySection>
    </ScreenScroll>
  );
}

import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components';
import { useToday } from '@/hooks/useClock';
import { getEvent, listEvents, type EventList } from '@/services/api/generated';
import { createPublicQuery, type CachedResponse } from '@/services/api/publicQuery';
import { getMonthEnd, getMonthStart } from '@/utils/dates';

import { addEventDates, type DatedEvent } from '../eventDates';

function selectDatedEvents({ body }: CachedResponse<EventList>): DatedEvent[] {
  return body.items.map(addEventDates);
}

/** One response holds the current month and all later ones; only a past `month` has its own. */
export function useEventsQuery(month?: string) {
  const currentMonth = getMonthStart(useToday());
  const range = month && month < currentMonth ? { from: month, to: getMonthEnd(month) } : {};
  return useQuery({
    ...createPublicQuery(['events', 'list', range], (options) => listEvents(range, options)),
    select: selectDatedEvents,
  });
}

/** A listed event needs no request of its own, so it also opens offline. */
export function useEventQuery(eventId: number): QueryState<DatedEvent> {
  const listQuery = useEventsQuery();
  const listedEvent = listQuery.data?.find(({ id }) => id === eventId);
  const detailQuery = useQuery({
    ...createPublicQuery(['events', 'detail', eventId], (options) => getEvent(eventId, options)),
    select: ({ body }) => addEventDates(body),
    enabled: !listedEvent,
  });
  const { error, dataUpdatedAt, isFetching, refetch } = listedEvent ? listQuery : detailQuery;
  return { data: listedEvent ?? detailQuery.data, error, dataUpdatedAt, isFetching, refetch };
}

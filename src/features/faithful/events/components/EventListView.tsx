import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton, QueryList, SectionHeader } from '@/components';
import { useNow } from '@/hooks/useClock';
import { formatDate } from '@/i18n/format';
import { spacing } from '@/theme';
import { toEpochMilliseconds } from '@/utils/warsawTime';

import { getEventStatus, type DatedEvent } from '../eventDates';
import { useEventsQuery } from '../hooks/useEventQueries';
import type { EventViewProps } from './EventMonthView';
import { EventSummaryCard } from './EventSummaryCard';

export function EventListView({ controls, isIncluded }: EventViewProps) {
  const { t } = useTranslation();
  const nowMs = toEpochMilliseconds(useNow());
  const query = useEventsQuery();
  const currentEvents = query.data?.filter((event) => getEventStatus(event, nowMs) !== 'ended');
  const events = currentEvents?.filter(isIncluded);

  const renderEvent = (event: DatedEvent, index: number) => {
    const isFirstOfMonth =
      events?.[index - 1]?.startDate.slice(0, 7) !== event.startDate.slice(0, 7);
    return (
      <View style={styles.item}>
        {isFirstOfMonth && (
          <SectionHeader variant="overline" title={formatDate(event.startDate, 'monthYear')} />
        )}
        <EventSummaryCard event={event} />
      </View>
    );
  };

  return (
    <QueryList
      query={query}
      items={events}
      getKey={(event) => event.id}
      renderItem={renderEvent}
      header={controls}
      skeleton={<ListSkeleton thumbnailSize={64} />}
      empty={{
        icon: 'flag',
        title: t('news.events.emptyTitle'),
        message: t(
          currentEvents?.length ? 'news.events.emptyTypeMessage' : 'news.events.emptyMessage',
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.sm } });

import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { formatDate, formatTime } from '@/i18n/format';
import { capitalizeText } from '@/utils/text';
import { toWarsawTime } from '@/utils/warsawTime';

import { formatEventHours, type DatedEvent } from '../eventDates';

function InstantRow({ label, instant, hours }: { label: string; instant: string; hours?: string }) {
  const { date, time } = toWarsawTime(instant);
  return (
    <ListRow
      icon="clock"
      overline={label}
      title={capitalizeText(`${formatDate(date, 'weekday')}, ${formatDate(date, 'full')}`)}
      subtitle={hours ?? formatTime(time)}
    />
  );
}

export function EventFacts({ event }: { event: DatedEvent }) {
  const { t } = useTranslation();
  const isMultiDay = event.startDate !== event.endDate;

  return (
    <ListGroup>
      <InstantRow
        label={t(isMultiDay ? 'news.events.start' : 'news.events.when')}
        instant={event.start}
        hours={isMultiDay ? undefined : formatEventHours(event)}
      />
      {isMultiDay && <InstantRow label={t('news.events.end')} instant={event.end} />}
      <ListRow icon="map-pin" overline={t('news.events.where')} title={event.place} />
    </ListGroup>
  );
}

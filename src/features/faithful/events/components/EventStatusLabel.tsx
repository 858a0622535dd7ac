import { useTranslation } from 'react-i18next';

import { StatusLabel } from '@/components';
import { useNow } from '@/hooks/useClock';
import { toEpochMilliseconds } from '@/utils/warsawTime';

import { getEventStatus, type DatedEvent } from '../eventDates';

export function EventStatusLabel({ event }: { event: DatedEvent }) {
  const { t } = useTranslation();
  const status = getEventStatus(event, toEpochMilliseconds(useNow()));

  if (status === 'upcoming') return null;
  return (
    <StatusLabel
      tone={status === 'ongoing' ? 'success' : 'neutral'}
      label={t(`news.events.${status}`)}
    />
  );
}

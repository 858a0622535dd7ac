import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LabeledButton, openDirections, showErrorToast, showToast } from '@/components';
import { useNow } from '@/hooks/useClock';
import type { DiocesanEvent } from '@/services/api/generated';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { toEpochMilliseconds } from '@/utils/warsawTime';

import { getEventStatus } from '../eventDates';

export function EventActions({ event }: { event: DiocesanEvent }) {
  const { t } = useTranslation();
  const { calendar } = useDeviceServices();
  const { lat, lng, place } = event;
  const hasEnded = getEventStatus(event, toEpochMilliseconds(useNow())) === 'ended';
  const calendarMutation = useMutation({
    mutationFn: () =>
      calendar.addEvent({
        title: event.title,
        startDate: new Date(event.start),
        endDate: new Date(event.end),
        location: place,
        notes: event.description,
      }),
    onSuccess: (result) => {
      if (result === 'saved') showToast(t('news.events.calendarSaved'));
      if (result === 'denied') showErrorToast(t('news.events.calendarDenied'));
    },
    onError: () => showErrorToast(t('news.events.calendarFailed')),
  });

  return (
    <>
      <LabeledButton
        variant={hasEnded ? 'outlined' : 'gold'}
        icon="calendar-plus"
        label={t('news.events.addToCalendar')}
        isLoading={calendarMutation.isPending}
        onPress={() => calendarMutation.mutate()}
      />
      <LabeledButton
        variant="outlined"
        icon="navigation-arrow"
        label={t('news.events.navigate')}
        onPress={() => openDirections(lat !== null && lng !== null ? { lat, lng } : place)}
      />
    </>
  );
}

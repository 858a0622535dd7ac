import { useTranslation } from 'react-i18next';

import { AppText, HeroSkeleton, QueryView, Screen, ScreenHeader, SurfaceCard } from '@/components';
import type { RootScreenProps } from '@/types/navigation';

import { EventActions } from '../components/EventActions';
import { EventBanner } from '../components/EventBanner';
import { EventFacts } from '../components/EventFacts';
import { useEventQuery } from '../hooks/useEventQueries';

export function EventDetailScreen({ route }: RootScreenProps<'EventDetail'>) {
  const { t } = useTranslation();
  const query = useEventQuery(route.params.eventId);

  return (
    <Screen>
      <ScreenHeader title={t('news.events.detailTitle')} />
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {(event) => (
          <>
            <EventBanner event={event} />
            <EventFacts event={event} />
            <EventActions event={event} />
            {event.description ? (
              <SurfaceCard>
                <AppText role="heading" variant="title">
                  {t('news.events.about')}
                </AppText>
                <AppText selectable>{event.description}</AppText>
              </SurfaceCard>
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

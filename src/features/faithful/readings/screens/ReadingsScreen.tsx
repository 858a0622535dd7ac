import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, StateView } from '@/components';
import { DownloadButton, useDayBundleQuery } from '@/features/faithful/day-bundles';
import { useRouteDate } from '@/hooks/useRouteDate';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { RootScreenProps } from '@/types/navigation';

import { AudioDock } from '../components/AudioDock';
import { CelebrationPage } from '../components/CelebrationPage';
import { DayScroll } from '../components/DayScroll';
import { FormularySections } from '../components/FormularySections';
import { useSelectedFormulary } from '../hooks/useSelectedFormulary';

export function ReadingsScreen({ route, navigation }: RootScreenProps<'Readings'>) {
  const { t } = useTranslation();
  const date = useRouteDate(route.params?.date);
  const bundleQuery = useDayBundleQuery(date);
  const formulary = useSelectedFormulary(bundleQuery.data);
  useWakeLock();

  return (
    <Screen>
      <ScreenHeader title={t('liturgy.readings.title')} trailing={<DownloadButton />} />
      <DayScroll
        date={date}
        query={bundleQuery}
        hasFormularyPicker
        onDateChange={(nextDate) =>
          navigation.setParams({ date: nextDate, autoplayFormularyId: undefined })
        }
      >
        {formulary && (
          <CelebrationPage name={formulary.celebrationName} color={formulary.color}>
            {formulary.sections.length > 0 ? (
              <FormularySections formulary={formulary} />
            ) : (
              <StateView
                icon="book-open"
                title={t('liturgy.readings.unpublished.title')}
                message={t('liturgy.readings.unpublished.message')}
              />
            )}
          </CelebrationPage>
        )}
      </DayScroll>
      {formulary?.audioUrl ? (
        <AudioDock
          key={formulary.id}
          formulary={formulary}
          audioUrl={formulary.audioUrl}
          shouldAutoplay={formulary.id === route.params?.autoplayFormularyId}
        />
      ) : null}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { DocumentActions, Screen, ScreenFooter, ScreenHeader, StateView } from '@/components';
import { useDayBundleQuery } from '@/features/faithful/day-bundles';
import { CelebrationPage, DayScroll, useSelectedFormulary } from '@/features/faithful/readings';
import { useLayout } from '@/hooks/useLayout';
import { useRouteDate } from '@/hooks/useRouteDate';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { RootScreenProps } from '@/types/navigation';

import { MassPrayers } from '../components/MassPrayers';
import { createPrayerDocument } from '../prayerDocument';

export function LiturgyHelperScreen({ route, navigation }: RootScreenProps<'LiturgyHelper'>) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const date = useRouteDate(route.params?.date);
  const bundleQuery = useDayBundleQuery(date);
  const formulary = useSelectedFormulary(bundleQuery.data);
  const actions = formulary?.massIntro ? (
    <DocumentActions textDocument={createPrayerDocument(formulary)} />
  ) : null;
  useWakeLock();

  return (
    <Screen>
      <ScreenHeader title={t('prayer.helper.title')} />
      <DayScroll
        date={date}
        query={bundleQuery}
        hasFormularyPicker
        onDateChange={(nextDate) => navigation.setParams({ date: nextDate })}
      >
        {formulary && (
          <CelebrationPage name={formulary.celebrationName} color={formulary.color}>
            {formulary.massIntro ? (
              <MassPrayers formulary={formulary} />
            ) : (
              <StateView
                icon="hands-praying"
                title={t('prayer.helper.empty.title')}
                message={t('prayer.helper.empty.message')}
              />
            )}
            {isLargeText && actions}
          </CelebrationPage>
        )}
      </DayScroll>
      {actions && !isLargeText && <ScreenFooter>{actions}</ScreenFooter>}
    </Screen>
  );
}

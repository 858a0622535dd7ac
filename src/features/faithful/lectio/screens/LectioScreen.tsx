import { useTranslation } from 'react-i18next';

import { CachedBanner, Screen, ScreenHeader, ScreenScroll } from '@/components';
import { DayFallback, useDayBundleQuery } from '@/features/faithful/day-bundles';
import { useRouteDate } from '@/hooks/useRouteDate';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { RootScreenProps } from '@/types/navigation';

import { LectioPager } from '../components/LectioPager';

export function LectioScreen({ route }: RootScreenProps<'Lectio'>) {
  const { t } = useTranslation();
  const bundleQuery = useDayBundleQuery(useRouteDate(route.params?.date));
  const initialStep = route.params?.step === 'resolution' ? 'resolution' : 'reading';
  useWakeLock();
  if (bundleQuery.data)
    return (
      <LectioPager
        bundle={bundleQuery.data}
        initialStep={initialStep}
        banner={<CachedBanner query={bundleQuery} />}
      />
    );

  return (
    <Screen>
      <ScreenHeader title={t('liturgy.today.lectio')} />
      <ScreenScroll>
        <DayFallback query={bundleQuery} />
      </ScreenScroll>
    </Screen>
  );
}

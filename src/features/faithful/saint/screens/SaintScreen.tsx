import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, ScreenScroll, StateView } from '@/components';
import { DayFallback, useDayBundleQuery } from '@/features/faithful/day-bundles';
import { useRouteDate } from '@/hooks/useRouteDate';
import type { RootScreenProps } from '@/types/navigation';

import { SaintPage } from '../components/SaintPage';

export function SaintScreen({ route, navigation }: RootScreenProps<'Saint'>) {
  const { t } = useTranslation();
  const date = useRouteDate(route.params?.date);
  const bundleQuery = useDayBundleQuery(date);
  const bundle = bundleQuery.data;
  if (bundle?.saints.length) return <SaintPage bundle={bundle} query={bundleQuery} />;

  return (
    <Screen>
      <ScreenHeader title={t('prayer.saint.title')} />
      <ScreenScroll>
        {bundle ? (
          <StateView
            icon="saint"
            title={t('prayer.saint.empty.title')}
            message={t('prayer.saint.empty.message', { name: bundle.day.name })}
            action={{
              label: t('common.more.calendar'),
              icon: 'calendar-dots',
              onPress: () => navigation.navigate('LiturgicalCalendar', { date }),
            }}
          />
        ) : (
          <DayFallback query={bundleQuery} />
        )}
      </ScreenScroll>
    </Screen>
  );
}

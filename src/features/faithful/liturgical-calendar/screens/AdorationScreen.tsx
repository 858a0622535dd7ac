import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components';
import { useDayBundleQuery } from '@/features/faithful/day-bundles';
import { DayScroll } from '@/features/faithful/readings';
import { useRouteDate } from '@/hooks/useRouteDate';
import type { RootScreenProps } from '@/types/navigation';

import { AdorationEntries } from '../components/AdorationEntries';

export function AdorationScreen({ route, navigation }: RootScreenProps<'Adoration'>) {
  const { t } = useTranslation();
  const date = useRouteDate(route.params?.date);
  const bundleQuery = useDayBundleQuery(date);

  return (
    <Screen>
      <ScreenHeader title={t('liturgy.today.adoration')} />
      <DayScroll
        date={date}
        query={bundleQuery}
        onDateChange={(nextDate) => navigation.setParams({ date: nextDate })}
      >
        {bundleQuery.data && <AdorationEntries day={bundleQuery.data.day} />}
      </DayScroll>
    </Screen>
  );
}

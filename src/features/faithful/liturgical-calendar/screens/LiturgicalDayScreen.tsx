import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, ScreenScroll } from '@/components';
import { useRouteDate } from '@/hooks/useRouteDate';
import type { RootScreenProps } from '@/types/navigation';

import { DayDetails } from '../components/DayDetails';

export function LiturgicalDayScreen({ route }: RootScreenProps<'LiturgicalDay'>) {
  const { t } = useTranslation();
  const date = useRouteDate(route.params?.date);

  return (
    <Screen>
      <ScreenHeader title={t('prayer.calendar.dayTitle')} />
      <ScreenScroll>
        <DayDetails date={date} />
      </ScreenScroll>
    </Screen>
  );
}

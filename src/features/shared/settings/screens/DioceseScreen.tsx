import { useTranslation } from 'react-i18next';

import { HeroSkeleton, QueryView, Screen, ScreenHeader } from '@/components';

import { DioceseDetails } from '../components/DioceseDetails';
import { useDioceseQuery } from '../hooks/useDioceseQuery';

export function DioceseScreen() {
  const { t } = useTranslation();
  const query = useDioceseQuery();

  return (
    <Screen>
      <ScreenHeader title={t('settings.diocese.title')} />
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {(diocese) => <DioceseDetails diocese={diocese} />}
      </QueryView>
    </Screen>
  );
}

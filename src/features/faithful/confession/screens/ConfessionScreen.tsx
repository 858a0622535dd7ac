import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, ScreenHeader, StateView } from '@/components';
import { listConscienceSteps } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';

import { ConfessionStepper } from '../components/ConfessionStepper';

export function ConfessionScreen() {
  const { t } = useTranslation();
  const stepsQuery = useQuery(createPublicQuery(['guides', 'conscience'], listConscienceSteps));
  const steps = stepsQuery.data?.items;

  return (
    <Screen>
      <ScreenHeader title={t('prayer.confession.title')} hasCloseButton />
      {steps?.length ? (
        <ConfessionStepper steps={steps} query={stepsQuery} />
      ) : (
        <QueryView query={stepsQuery}>
          {() => (
            <StateView
              icon="hands-praying"
              title={t('prayer.emptyGuide.title')}
              message={t('prayer.emptyGuide.message')}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

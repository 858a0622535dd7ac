import { useTranslation } from 'react-i18next';

import { IconButton, LabeledButton, Screen, ScreenHeader, StateView } from '@/components';
import { useDayBundleQuery } from '@/features/faithful/day-bundles';
import { CelebrationPage, DayScroll } from '@/features/faithful/readings';
import { useChosenSaint } from '@/features/faithful/saint';
import { useRouteDate } from '@/hooks/useRouteDate';
import type { RootScreenProps } from '@/types/navigation';

import { LatestExplanations } from '../components/LatestExplanations';
import { ReflectionText } from '../components/ReflectionText';

export function ReflectionScreen({ route, navigation }: RootScreenProps<'Reflection'>) {
  const { t } = useTranslation();
  const date = useRouteDate(route.params?.date);
  const bundleQuery = useDayBundleQuery(date);
  const bundle = bundleQuery.data;
  const chosenSaint = useChosenSaint(bundle);

  return (
    <Screen>
      <ScreenHeader
        title={t('prayer.reflection.title')}
        trailing={
          <IconButton
            icon="magnifying-glass"
            label={t('prayer.explanations.openSearch')}
            onPress={() => navigation.navigate('Explanations')}
          />
        }
      />
      <DayScroll
        date={date}
        query={bundleQuery}
        onDateChange={(nextDate) => navigation.setParams({ date: nextDate })}
      >
        {bundle && (
          <CelebrationPage
            name={chosenSaint?.celebrationName ?? bundle.day.name}
            color={chosenSaint?.color ?? bundle.day.color}
          >
            {bundle.reflections.map((reflection) => (
              <ReflectionText key={reflection.id} reflection={reflection} />
            ))}
            {bundle.reflections.length === 0 && (
              <StateView
                icon="feather"
                title={t('prayer.reflection.empty.title')}
                message={t('prayer.reflection.empty.message')}
              />
            )}
            <LabeledButton
              icon="candle"
              label={t('prayer.reflection.openLectio')}
              onPress={() => navigation.navigate('Lectio', { date })}
            />
            <LatestExplanations />
          </CelebrationPage>
        )}
      </DayScroll>
    </Screen>
  );
}

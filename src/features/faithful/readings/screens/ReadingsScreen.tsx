import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  CachedBanner,
  DateStepper,
  Screen,
  ScreenHeader,
  TextSkeleton,
  useRefreshControl,
} from '@/components';
import {
  DownloadButton,
  NotDownloadedState,
  useDayBundleQuery,
} from '@/features/faithful/day-bundles';
import { useRouteDate } from '@/hooks/useRouteDate';
import { useWakeLock } from '@/hooks/useWakeLock';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';

import { AudioDock } from '../components/AudioDock';
import { FormularyPicker } from '../components/FormularyPicker';
import { ReadingsPage } from '../components/ReadingsPage';
import { useSelectedFormulary } from '../hooks/useSelectedFormulary';

export function ReadingsScreen({ route, navigation }: RootScreenProps<'Readings'>) {
  const { t } = useTranslation();
  const date = useRouteDate(route.params?.date);
  const bundleQuery = useDayBundleQuery(date);
  const bundle = bundleQuery.data;
  const formulary = useSelectedFormulary(bundle);
  const refreshControl = useRefreshControl(bundleQuery.refetch);
  const hasFailed = Boolean(bundleQuery.error) && !bundleQuery.isFetching;
  useWakeLock();

  return (
    <Screen>
      <ScreenHeader title={t('liturgy.readings.title')} trailing={<DownloadButton />} />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <View style={styles.controls}>
          <DateStepper
            date={date}
            caption={
              bundle && bundle.formularies.length > 1
                ? t('liturgy.readings.chooseFormulary')
                : bundle?.day.rankLabel
            }
            onChange={(nextDate) =>
              navigation.setParams({ date: nextDate, autoplayFormularyId: undefined })
            }
          />
          <CachedBanner query={bundleQuery} />
          {bundle && <FormularyPicker bundle={bundle} />}
          {!bundle &&
            (hasFailed ? (
              <NotDownloadedState onRetry={bundleQuery.refetch} />
            ) : (
              <TextSkeleton lineCount={18} />
            ))}
        </View>
        {formulary && <ReadingsPage formulary={formulary} />}
      </ScrollView>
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

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenPadding,
    paddingBottom: spacing.lg,
  },
});

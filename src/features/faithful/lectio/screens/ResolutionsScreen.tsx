import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import {
  AppText,
  Screen,
  ScreenHeader,
  StateView,
  SurfaceCard,
  useBottomInset,
} from '@/components';
import { formatDate } from '@/i18n/format';
import { spacing } from '@/theme';

import { listResolutions, useResolutionsByDate } from '../resolutionStore';

export function ResolutionsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const resolutions = listResolutions(useResolutionsByDate());
  const paddingBottom = useBottomInset();

  return (
    <Screen>
      <ScreenHeader title={t('prayer.lectio.history.title')} />
      <FlatList
        data={resolutions}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => (
          <SurfaceCard style={{ marginVertical: spacing.cardGap / 2 }}>
            <AppText variant="badge" color="textAccent">
              {formatDate(item.date, 'full')}
            </AppText>
            <AppText variant="quote" selectable>
              {item.text}
            </AppText>
          </SurfaceCard>
        )}
        ListEmptyComponent={
          <StateView
            icon="feather"
            title={t('prayer.lectio.history.empty.title')}
            message={t('prayer.lectio.history.empty.message')}
            action={{
              label: t('prayer.lectio.history.empty.action'),
              onPress: () => navigate('Lectio'),
            }}
          />
        }
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: spacing.screenPadding,
          paddingBottom,
        }}
      />
    </Screen>
  );
}

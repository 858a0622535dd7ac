import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { ChurchScene, Screen, ScreenScroll, StateView, TabHeader } from '@/components';

/** Shows a query's loading or error `fallback`, and without one the invitation to choose. */
export function NoParishPage({ fallback }: { fallback?: ReactNode }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Screen>
      <TabHeader title={t('parishes.myParish.title')} />
      <ScreenScroll>
        {fallback ?? (
          <StateView
            artwork={
              <G transform="translate(110 258) scale(1.16)">
                <ChurchScene skyHeight={225} />
              </G>
            }
            title={t('parishes.myParish.emptyTitle')}
            message={t('parishes.myParish.emptyMessage')}
            action={{
              icon: 'magnifying-glass',
              label: t('parishes.myParish.choose'),
              onPress: () => navigate('ParishCatalogue', { mode: 'pick' }),
            }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import {
  AppText,
  LabeledButton,
  openDirections,
  Screen,
  ScreenFooter,
  ScreenHeader,
  useQueryContent,
} from '@/components';
import type { RootScreenProps } from '@/types/navigation';

import { ParishFallbackScreen } from '../components/ParishFallbackScreen';
import { ParishMap } from '../components/ParishMap';
import { formatAddress } from '../format';
import { useParishQuery } from '../hooks/useParishQueries';

export function ParishMapScreen({ route }: RootScreenProps<'ParishMap'>) {
  const { t } = useTranslation();
  const { data: parish, fallback } = useQueryContent({
    query: useParishQuery(route.params.parishId),
  });
  if (!parish)
    return <ParishFallbackScreen title={t('parishes.catalogue.map')} fallback={fallback} />;

  return (
    <Screen>
      <ScreenHeader title={parish.name} />
      <ParishMap pins={[parish]} selectedPinId={parish.id} />
      <ScreenFooter>
        <AppText variant="label" selectable>
          {formatAddress(parish)}
        </AppText>
        <LabeledButton
          icon="navigation-arrow"
          isIconFilled
          label={t('parishes.contact.navigate')}
          onPress={() => openDirections(parish)}
        />
      </ScreenFooter>
    </Screen>
  );
}

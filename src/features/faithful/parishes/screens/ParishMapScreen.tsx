import { useTranslation } from 'react-i18next';

import {
  AppText,
  LabeledButton,
  MissingItemScreen,
  openDirections,
  Screen,
  ScreenFooter,
  ScreenHeader,
} from '@/components';
import type { RootScreenProps } from '@/types/navigation';

import { ParishMap } from '../components/ParishMap';
import { formatAddress } from '../format';
import { useParishQuery } from '../hooks/useParishQueries';

export function ParishMapScreen({ route }: RootScreenProps<'ParishMap'>) {
  const { t } = useTranslation();
  const query = useParishQuery(route.params.parishId);
  const parish = query.data;
  if (!parish) return <MissingItemScreen title={t('parishes.catalogue.map')} query={query} />;

  return (
    <Screen>
      <ScreenHeader title={t('parishes.catalogue.map')} />
      <ParishMap pins={[parish]} selectedPinId={parish.id} />
      <ScreenFooter>
        <AppText variant="cardTitle" maxScale={1.2}>
          {parish.name}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" maxScale={1.4} selectable>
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

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ArchIcon, ListGroup, ListRow } from '@/components';

export function ChooseParishCard({ purpose }: { purpose: 'contact' | 'confession' | 'nextMass' }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <ListGroup>
      <ListRow
        leading={<ArchIcon icon="church" width={48} />}
        title={t('parishes.myParish.choose')}
        titleVariant="cardTitle"
        subtitle={t(`parishes.myParish.prompt.${purpose}`)}
        onPress={() => navigate('ParishCatalogue', { mode: 'pick' })}
      />
    </ListGroup>
  );
}

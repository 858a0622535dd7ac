import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ArchIcon, ListGroup, ListRow } from '@/components';

interface ChooseParishCardProps {
  purpose: 'contact' | 'sickCall' | 'confession' | 'nextMass';
}

export function ChooseParishCard({ purpose }: ChooseParishCardProps) {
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

import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import type { Parish } from '@/services/api/generated';

import { useMyParishId } from '../myParishStore';
import { ParishThumbnail } from './ParishImage';

interface ParishRowProps {
  parish: Parish;
  onPress: () => void;
}

export function ParishRow({ parish, onPress }: ParishRowProps) {
  const { t } = useTranslation();
  const isMyParish = useMyParishId() === parish.id;

  return (
    <ListRow
      leading={<ParishThumbnail parishId={parish.id} photoUrl={parish.photoUrls[0]} />}
      overline={isMyParish ? `${parish.town} · ${t('parishes.myParish.title')}` : parish.town}
      title={parish.name}
      titleVariant="cardTitle"
      subtitle={parish.deanery && t('parishes.detail.deanery', { name: parish.deanery })}
      onPress={onPress}
    />
  );
}

export function ParishCard(rowProps: ParishRowProps) {
  return (
    <ListGroup>
      <ParishRow {...rowProps} />
    </ListGroup>
  );
}

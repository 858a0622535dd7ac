import { useNavigation } from '@react-navigation/native';

import { ClergyAvatar, ListRow } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { Clergy } from '@/services/api/generated';
import { capitalizeText } from '@/utils/text';

export function ClergyRow({
  person,
  isParishHidden,
}: {
  person: Clergy;
  isParishHidden?: boolean;
}) {
  const { navigate } = useNavigation();
  const { isCompact } = useLayout();
  const isBishop = person.role === 'bishop';

  return (
    <ListRow
      leading={
        <ClergyAvatar
          name={person.name}
          photoUrl={person.photoUrl}
          size={isBishop && !isCompact ? 96 : 48}
        />
      }
      overline={capitalizeText(person.title)}
      title={person.name}
      titleVariant={isBishop ? 'cardTitle' : 'label'}
      subtitle={
        person.parishName && !isParishHidden
          ? `${person.parishName}, ${person.parishTown}`
          : undefined
      }
      onPress={() => navigate('ClergyProfile', { clergyId: person.id })}
    />
  );
}

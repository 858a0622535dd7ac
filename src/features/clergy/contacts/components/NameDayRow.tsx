import { useTranslation } from 'react-i18next';

import { callPhone, ClergyAvatar, IconButton, ListRow } from '@/components';
import type { NameDay } from '@/services/api/generated';

export function NameDayRow({ nameDay }: { nameDay: NameDay }) {
  const { t } = useTranslation();
  const { name, phone } = nameDay;

  return (
    <ListRow
      leading={<ClergyAvatar name={name} photoUrl={nameDay.photoUrl} />}
      title={name}
      titleVariant="label"
      subtitle={[nameDay.title, nameDay.parishTown].filter(Boolean).join(', ')}
      trailing={
        phone ? (
          <IconButton
            variant="accent"
            icon="phone"
            isFilled
            label={t('clergy.addressBook.call', { name, phone })}
            onPress={() => callPhone(phone)}
          />
        ) : null
      }
    />
  );
}

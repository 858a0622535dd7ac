import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, QueryList, Screen, ScreenHeader, SearchField } from '@/components';
import { buildClergyIndex, searchClergy } from '@/features/faithful/clergy-directory';
import { listClergy } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';

import { ContactCard } from '../components/ContactCard';

export function AddressBookScreen() {
  const { t } = useTranslation();
  const contactsQuery = usePrivateQuery(['addressBook'], listClergy);
  const [searchTerm, setSearchTerm] = useState('');
  const deferredTerm = useDeferredValue(searchTerm);
  const contacts = contactsQuery.data?.items;
  const index = useMemo(() => buildClergyIndex(contacts ?? []), [contacts]);
  const emptyState = contacts?.length ? 'noMatches' : 'empty';

  return (
    <Screen>
      <ScreenHeader title={t('clergy.addressBook.title')} />
      <QueryList
        query={contactsQuery}
        requiresConnection
        header={
          <SearchField
            label={t('clergy.addressBook.search')}
            value={searchTerm}
            onChange={setSearchTerm}
          />
        }
        skeleton={<ListSkeleton thumbnailSize={48} />}
        items={searchClergy(index, deferredTerm)}
        getKey={(contact) => contact.id}
        renderItem={(contact) => <ContactCard contact={contact} />}
        empty={{
          icon: emptyState === 'empty' ? 'users' : 'magnifying-glass',
          title: t(`clergy.addressBook.${emptyState}Title`),
          message: t(`clergy.addressBook.${emptyState}Message`),
        }}
      />
    </Screen>
  );
}

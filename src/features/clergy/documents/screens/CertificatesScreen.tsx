import { useTranslation } from 'react-i18next';

import { ListGroup, ListSkeleton, QueryList, Screen, ScreenHeader } from '@/components';
import { formatDate } from '@/i18n/format';
import { listCertificates } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';

import { DocumentRow } from '../components/DocumentRow';

export function CertificatesScreen() {
  const { t } = useTranslation();
  const certificatesQuery = usePrivateQuery(['certificates'], listCertificates);

  return (
    <Screen>
      <ScreenHeader title={t('clergy.certificates.title')} />
      <QueryList
        query={certificatesQuery}
        requiresConnection
        skeleton={<ListSkeleton thumbnailSize={48} />}
        items={certificatesQuery.data?.items}
        getKey={(certificate) => certificate.id}
        renderItem={({ title, fileUrl, issuedAt }) => (
          <ListGroup>
            <DocumentRow title={title} fileUrl={fileUrl} subtitle={formatDate(issuedAt, 'full')} />
          </ListGroup>
        )}
        empty={{
          icon: 'medal',
          title: t('clergy.certificates.emptyTitle'),
          message: t('clergy.certificates.emptyMessage'),
        }}
      />
    </Screen>
  );
}

import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, QuerySection, TextSkeleton } from '@/components';
import { listAnnouncements, type Announcement } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';

import { AnnouncementText } from './AnnouncementText';

function AnnouncementList({ announcements }: { announcements: Announcement[] }) {
  const { t } = useTranslation();
  if (announcements.length === 0)
    return (
      <ListGroup>
        <ListRow
          icon="megaphone"
          title={t('parishes.announcements.emptyTitle')}
          titleVariant="label"
          subtitle={t('parishes.announcements.emptyMessage')}
        />
      </ListGroup>
    );

  return announcements.map(({ id, weekOf, body }) => (
    <AnnouncementText key={id} weekOf={weekOf} body={body} />
  ));
}

export function AnnouncementsSection({ parishId }: { parishId: number }) {
  const query = useQuery(
    createPublicQuery(['announcements', parishId], (options) =>
      listAnnouncements({ parishId }, options),
    ),
  );

  return (
    <QuerySection query={query} skeleton={<TextSkeleton lineCount={6} />}>
      {({ items }) => <AnnouncementList announcements={items} />}
    </QuerySection>
  );
}

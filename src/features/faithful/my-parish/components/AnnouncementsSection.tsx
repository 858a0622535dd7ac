import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ListGroup,
  ListRow,
  QuerySection,
  SectionHeader,
  SurfaceCard,
  TextSkeleton,
} from '@/components';
import { formatDate } from '@/i18n/format';
import { listAnnouncements, type Announcement } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';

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
    <SurfaceCard key={id}>
      <SectionHeader
        variant="overline"
        title={t('parishes.announcements.weekOf', { date: formatDate(weekOf, 'full') })}
      />
      <AppText selectable accessibilityLanguage="pl" android_hyphenationFrequency="normal">
        {body}
      </AppText>
    </SurfaceCard>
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

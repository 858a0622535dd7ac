import { useTranslation } from 'react-i18next';

import { AppText, SectionHeader, SurfaceCard } from '@/components';
import { formatDate } from '@/i18n/format';
import type { Announcement } from '@/services/api/generated';

export function AnnouncementText({ weekOf, body }: Pick<Announcement, 'weekOf' | 'body'>) {
  const { t } = useTranslation();

  return (
    <SurfaceCard>
      <SectionHeader
        variant="overline"
        title={t('parishes.announcements.weekOf', { date: formatDate(weekOf, 'full') })}
      />
      <AppText selectable accessibilityLanguage="pl">
        {body}
      </AppText>
    </SurfaceCard>
  );
}

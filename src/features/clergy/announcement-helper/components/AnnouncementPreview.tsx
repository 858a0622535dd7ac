import { useTranslation } from 'react-i18next';

import { AppText, Divider, MessageBanner, SurfaceCard } from '@/components';

import { hasPlaceholder } from '../announcementDocument';

interface AnnouncementPreviewProps {
  title: string;
  text: string;
  isDraft: boolean;
  isPublished: boolean;
}

export function AnnouncementPreview({
  title,
  text,
  isDraft,
  isPublished,
}: AnnouncementPreviewProps) {
  const { t } = useTranslation();
  const sourceKey = isPublished
    ? 'parishEditor.announcements.published'
    : 'clergy.announcements.template';

  return (
    <>
      {hasPlaceholder(text) && (
        <MessageBanner
          tone="warning"
          title={t('clergy.announcements.placeholderTitle')}
          message={t('clergy.announcements.placeholderMessage')}
        />
      )}
      <SurfaceCard>
        <AppText variant="overline" color="textRubric">
          {t(isDraft ? 'clergy.announcements.draft' : sourceKey)}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <Divider />
        <AppText selectable>{text}</AppText>
      </SurfaceCard>
    </>
  );
}

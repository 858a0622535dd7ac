import { useTranslation } from 'react-i18next';

import {
  AppText,
  LabeledButton,
  MessageBanner,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '@/components';
import {
  hasPlaceholder,
  listPlaceholderLines,
  useAnnouncementText,
} from '@/features/clergy/announcement-helper';
import { AnnouncementText } from '@/features/faithful/my-parish';
import { publishAnnouncement } from '@/services/api/generated';
import type { ClergyScreenProps } from '@/types/routes/clergy';

import { ConflictSheet } from '../components/ConflictSheet';
import { SaveFooter } from '../components/SaveFooter';
import { useEditorContent } from '../hooks/useEditorContent';
import { useParishMutation } from '../hooks/useParishMutation';

function getPublishState(text: string, publishedBody: string) {
  if (!text.trim()) return 'empty';
  if (hasPlaceholder(text)) return 'placeholder';
  return publishedBody ? 'correction' : 'new';
}

export function AnnouncementPublishScreen({
  navigation,
  route,
}: ClergyScreenProps<'AnnouncementPublish'>) {
  const { t } = useTranslation();
  const { parishId, sunday } = route.params;
  const { text = '', draft, query } = useAnnouncementText(sunday);
  const { data: template, fallback } = useEditorContent({ query });
  const mutation = useParishMutation({ hasInlineError: true });
  const publishedBody = template?.publishedBody ?? '';
  const state = getPublishState(text, publishedBody);
  const isPublishable = state === 'new' || state === 'correction';

  const publishText = (expectedBody: string) =>
    mutation.mutate(
      {
        request: (options) =>
          publishAnnouncement(parishId, sunday, { body: text, expectedBody }, options),
        successMessage: t('parishEditor.announcements.saved'),
      },
      {
        onSuccess: () => {
          navigation.popTo('ParishEditor', { parishId, tab: 'announcements' });
          draft.discardText();
        },
      },
    );

  return (
    <Screen>
      <ScreenHeader title={t('parishEditor.preview.title')} />
      <ScreenScroll>
        {fallback ?? (
          <>
            <LabeledButton
              variant="outlined"
              icon="pencil-simple"
              size="small"
              label={t('clergy.announcements.edit')}
              disabled={mutation.isPending}
              onPress={() => navigation.navigate('AnnouncementEditor', { sunday })}
            />
            <MessageBanner
              tone={isPublishable ? 'info' : 'warning'}
              icon={isPublishable ? 'eye' : undefined}
              title={t(`parishEditor.announcements.states.${state}.title`)}
              message={t(`parishEditor.announcements.states.${state}.message`)}
            >
              {listPlaceholderLines(text).map((line, index) => (
                <AppText key={index} variant="label">
                  {line}
                </AppText>
              ))}
            </MessageBanner>
            <AnnouncementText weekOf={sunday} body={text} />
          </>
        )}
      </ScreenScroll>
      {template && (
        <SaveFooter
          mutation={mutation}
          icon="megaphone"
          label={t('parishEditor.announcements.publish')}
          disabled={!isPublishable}
          onPress={() => publishText(draft.baseText ?? publishedBody)}
        />
      )}
      <ConflictSheet
        mutation={mutation}
        publishedText={publishedBody}
        onOverwrite={() => publishText(publishedBody)}
      />
    </Screen>
  );
}

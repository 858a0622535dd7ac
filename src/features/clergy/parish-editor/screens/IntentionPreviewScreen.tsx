import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageBanner, Screen, ScreenHeader, ScreenScroll, showToast } from '@/components';
import { useDraft } from '@/features/clergy/drafts';
import { previewIntentions, publishIntentions } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';
import type { ClergyScreenProps } from '@/types/routes/clergy';

import { PreviewDayCard } from '../components/PreviewDayCard';
import { countReplacedIntentions, PreviewSummary } from '../components/PreviewSummary';
import { PublicNamesNote } from '../components/PublicNamesNote';
import { RejectedLineCard } from '../components/RejectedLineCard';
import { SaveFooter } from '../components/SaveFooter';
import { PARISH_EDITOR_KEY } from '../hooks/useEditableParish';
import { useEditorContent } from '../hooks/useEditorContent';
import { useParishMutation } from '../hooks/useParishMutation';
import { replaceLine } from '../pastedText';

// Pasting the wrong document rejects hundreds of lines. The rest show as these are corrected.
const MAX_LINE_CARD_COUNT = 20;

export function IntentionPreviewScreen({
  navigation,
  route,
}: ClergyScreenProps<'IntentionPreview'>) {
  const { t } = useTranslation();
  const { parishId } = route.params;
  const draft = useDraft('intentions');
  // Keeps the preview on screen during the closing transition, when the draft is already gone.
  const [publishedText, setPublishedText] = useState('');
  const text = draft.text ?? publishedText;
  const mutation = useParishMutation({ hasInlineError: true });
  const { data: preview, fallback } = useEditorContent({
    query: usePrivateQuery([PARISH_EDITOR_KEY, parishId, 'preview', text], (options) =>
      previewIntentions(parishId, { text }, options),
    ),
  });

  const correctLine = (lineNumber: number, replacement: string) => {
    draft.saveText(replaceLine(text, lineNumber, replacement));
    if (!replacement)
      showToast(t('parishEditor.preview.lineRemoved'), {
        label: t('common.undo'),
        onPress: () => draft.saveText(text),
      });
  };

  const expectedReplacedCount = countReplacedIntentions(preview?.days ?? []);
  const publishText = () =>
    mutation.mutate(
      {
        request: (options) => publishIntentions(parishId, { text, expectedReplacedCount }, options),
        successMessage: t('parishEditor.preview.saved'),
      },
      {
        onSuccess: () => {
          navigation.popTo('ParishEditor', {
            parishId,
            tab: 'intentions',
            date: preview?.days[0]?.date,
          });
          setPublishedText(text);
          draft.discardText();
        },
      },
    );

  return (
    <Screen>
      <ScreenHeader title={t('parishEditor.preview.title')} />
      <ScreenScroll isForm>
        {fallback}
        {preview && (
          <>
            {preview.rejectedLines.length > 0 && (
              <MessageBanner
                tone="danger"
                title={t('parishEditor.preview.rejected', { count: preview.rejectedLines.length })}
                message={t('parishEditor.preview.rejectedMessage')}
              />
            )}
            {preview.rejectedLines.slice(0, MAX_LINE_CARD_COUNT).map((line) => (
              <RejectedLineCard
                key={line.number}
                line={line}
                onReplace={(replacement) => correctLine(line.number, replacement)}
              />
            ))}
            <PreviewSummary preview={preview} />
            <PublicNamesNote />
            {preview.days.map((day) => (
              <PreviewDayCard key={day.date} day={day} />
            ))}
          </>
        )}
      </ScreenScroll>
      {preview && (
        <SaveFooter
          mutation={mutation}
          icon="megaphone"
          label={t('parishEditor.preview.publish')}
          disabled={preview.intentionCount === 0 || preview.rejectedLines.length > 0}
          onPress={publishText}
        />
      )}
    </Screen>
  );
}

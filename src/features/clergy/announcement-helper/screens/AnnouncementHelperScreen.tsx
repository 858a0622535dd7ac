import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ControlRow,
  DocumentActions,
  LabeledButton,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScroll,
  useQueryContent,
} from '@/components';
import { PasteButton } from '@/features/clergy/drafts';
import { useLayout } from '@/hooks/useLayout';
import { useRouteDate } from '@/hooks/useRouteDate';
import { useEditableParishId } from '@/services/session/useProfileQuery';
import type { ClergyScreenProps } from '@/types/routes/clergy';

import { createAnnouncementDocument, getUpcomingSunday } from '../announcementDocument';
import { AnnouncementPreview } from '../components/AnnouncementPreview';
import { RestoreTemplateButton } from '../components/RestoreTemplateButton';
import { SharePdfButton } from '../components/SharePdfButton';
import { SundayStepper } from '../components/SundayStepper';
import { useAnnouncementText } from '../hooks/useAnnouncementText';

export function AnnouncementHelperScreen({
  navigation,
  route,
}: ClergyScreenProps<'AnnouncementHelper'>) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const parishId = useEditableParishId();
  const [sunday, setSunday] = useState(getUpcomingSunday(useRouteDate(route.params?.sunday)));
  const { text = '', draft, query } = useAnnouncementText(sunday);
  const { data: template, fallback } = useQueryContent({ query, requiresConnection: true });
  const hasDraft = draft.text !== undefined;
  const isPublished = Boolean(template?.publishedBody);
  const textDocument = template && createAnnouncementDocument(template, text);
  const pasteButton = parishId !== null && <PasteButton draft={draft} />;

  return (
    <Screen>
      <ScreenHeader title={t('clergy.announcements.title')} />
      <ScreenScroll onRefresh={query.refetch}>
        <SundayStepper sunday={sunday} onChange={setSunday} />
        {fallback}
        {textDocument && (
          <>
            <ControlRow>
              <LabeledButton
                variant={parishId === null ? 'gold' : 'navy'}
                icon="pencil-simple"
                label={t('clergy.announcements.edit')}
                onPress={() => navigation.navigate('AnnouncementEditor', { sunday })}
              />
              {!isLargeText && <SharePdfButton textDocument={textDocument} />}
            </ControlRow>
            {!isLargeText && pasteButton}
            <AnnouncementPreview
              title={textDocument.title}
              text={text}
              isDraft={hasDraft}
              isPublished={isPublished}
            />
            {isLargeText && (
              <>
                {pasteButton}
                <SharePdfButton textDocument={textDocument} />
                <DocumentActions textDocument={textDocument} />
              </>
            )}
            <RestoreTemplateButton
              hasDraft={hasDraft}
              isPublished={isPublished}
              onRestore={draft.discardText}
            />
          </>
        )}
      </ScreenScroll>
      {textDocument && (!isLargeText || parishId !== null) && (
        <ScreenFooter>
          {!isLargeText && <DocumentActions textDocument={textDocument} />}
          {parishId !== null && (
            <LabeledButton
              icon="megaphone"
              label={t('parishEditor.announcements.openPreview')}
              disabled={text === template.publishedBody}
              onPress={() => navigation.navigate('AnnouncementPublish', { parishId, sunday })}
            />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}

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
import { useLayout } from '@/hooks/useLayout';
import type { ClergyScreenProps } from '@/types/routes/clergy';
import { addDays, getWeekStart } from '@/utils/dates';
import { getToday } from '@/utils/warsawTime';

import { createAnnouncementDocument } from '../announcementDocument';
import { AnnouncementPreview } from '../components/AnnouncementPreview';
import { RestoreTemplateButton } from '../components/RestoreTemplateButton';
import { SharePdfButton } from '../components/SharePdfButton';
import { SundayStepper } from '../components/SundayStepper';
import { useAnnouncementDraft } from '../hooks/useAnnouncementDraft';
import { useTemplateQuery } from '../hooks/useTemplateQuery';

function getUpcomingSunday(): string {
  return addDays(getWeekStart(getToday()), 6);
}

export function AnnouncementHelperScreen({ navigation }: ClergyScreenProps<'AnnouncementHelper'>) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const [sunday, setSunday] = useState(getUpcomingSunday);
  const draft = useAnnouncementDraft(sunday);
  const query = useTemplateQuery(sunday);
  const { data: template, fallback } = useQueryContent({ query, requiresConnection: true });
  const hasDraft = draft.text !== undefined;
  const text = draft.text ?? template?.body ?? '';
  const textDocument = template && createAnnouncementDocument(template, text);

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
                icon="pencil-simple"
                label={t('clergy.announcements.edit')}
                onPress={() => navigation.navigate('AnnouncementEditor', { sunday })}
              />
              <SharePdfButton textDocument={textDocument} />
            </ControlRow>
            {isLargeText && <DocumentActions textDocument={textDocument} />}
            <AnnouncementPreview title={textDocument.title} text={text} isDraft={hasDraft} />
            <RestoreTemplateButton hasDraft={hasDraft} onRestore={draft.discardText} />
          </>
        )}
      </ScreenScroll>
      {textDocument && !isLargeText && (
        <ScreenFooter>
          <DocumentActions textDocument={textDocument} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

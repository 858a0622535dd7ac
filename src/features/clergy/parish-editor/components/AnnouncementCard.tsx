import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  ControlRow,
  DatedHeading,
  LabeledButton,
  StatusLabel,
  SurfaceCard,
} from '@/components';
import { useDraft } from '@/features/clergy/drafts';
import { formatDate } from '@/i18n/format';
import { withdrawAnnouncement, type Announcement } from '@/services/api/generated';
import { spacing } from '@/theme';

import { isConflictError, useParishMutation } from '../hooks/useParishMutation';
import { ConfirmButton } from './ConfirmButton';

const EXCERPT_LENGTH = 110;

function getOpeningWords(body: string): string {
  const text = body.replace(/\s+/g, ' ');
  return text.length > EXCERPT_LENGTH
    ? text.slice(0, EXCERPT_LENGTH).replace(/[ .,]*\S*$/, '…')
    : text;
}

interface AnnouncementCardProps {
  announcement: Announcement;
  onCorrect: () => void;
}

export function AnnouncementCard({ announcement, onCorrect }: AnnouncementCardProps) {
  const { t } = useTranslation();
  const { parishId, weekOf, body } = announcement;
  const draft = useDraft(weekOf, body);
  const mutation = useParishMutation();
  const title = t('parishEditor.announcements.sunday', { date: formatDate(weekOf, 'dayMonth') });

  const withdrawText = () => {
    const hadDraft = draft.text !== undefined;
    // Saved first, because a request that times out may still delete the only copy.
    draft.saveText(draft.text ?? body);
    mutation.mutate(
      {
        request: (options) =>
          withdrawAnnouncement(parishId, weekOf, { expectedBody: body }, options),
        successMessage: t('parishEditor.announcements.withdrawn'),
      },
      {
        onError: (error) => {
          if (isConflictError(error) && !hadDraft) draft.discardText();
        },
      },
    );
  };

  return (
    <SurfaceCard style={styles.card}>
      <DatedHeading date={weekOf} title={title}>
        <StatusLabel tone="success" label={t('parishEditor.announcements.published')} />
      </DatedHeading>
      <AppText variant="bodySmall" color="textSecondary" accessibilityLanguage="pl">
        {getOpeningWords(body)}
      </AppText>
      {(draft.text ?? body) !== body && (
        <StatusLabel tone="warning" label={t('parishEditor.announcements.unpublishedChanges')} />
      )}
      <ControlRow>
        <LabeledButton
          variant="outlined"
          size="small"
          icon="pencil-simple"
          label={t('parishEditor.announcements.correct')}
          aria-label={`${t('parishEditor.announcements.correct')}: ${title}`}
          onPress={onCorrect}
        />
        <ConfirmButton
          icon="eye-slash"
          label={t('parishEditor.announcements.withdraw')}
          aria-label={`${t('parishEditor.announcements.withdraw')}: ${title}`}
          title={t('parishEditor.announcements.withdrawTitle')}
          confirmLabel={t('parishEditor.announcements.withdrawConfirm')}
          message={t('parishEditor.announcements.withdrawMessage')}
          isLoading={mutation.isPending}
          onConfirm={withdrawText}
        />
      </ControlRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });

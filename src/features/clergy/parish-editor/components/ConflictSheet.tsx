import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components';

import type { ParishMutation } from '../hooks/useParishMutation';

export interface ConflictSheetProps {
  mutation: ParishMutation;
  /** What is published now. Absent when the item was deleted. */
  publishedText?: string | null;
  /** For a write that is no save, such as a deletion. */
  overwriteLabel?: string;
  onOverwrite: () => void;
}

/** After a stale write, shows the other editor's version and asks whether to replace it. */
export function ConflictSheet({
  mutation,
  publishedText,
  overwriteLabel,
  onOverwrite,
}: ConflictSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isOpen={mutation.hasConflict}
      onClose={mutation.dismissConflict}
      title={t('parishEditor.conflict.title')}
      message={
        publishedText
          ? `${t('parishEditor.conflict.changed')}\n\n${publishedText}`
          : t('parishEditor.conflict.deleted')
      }
      confirmLabel={overwriteLabel ?? t('parishEditor.conflict.overwrite')}
      cancelLabel={t('parishEditor.conflict.cancel')}
      onConfirm={onOverwrite}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, LabeledButton } from '@/components';

export function RestoreTemplateButton({
  hasDraft,
  isPublished,
  onRestore,
}: {
  hasDraft: boolean;
  /** Discarding the draft then returns to the published text. */
  isPublished: boolean;
  onRestore: () => void;
}) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {hasDraft && (
        <LabeledButton
          variant="outlined"
          icon="arrow-counter-clockwise"
          label={t(
            isPublished
              ? 'parishEditor.announcements.revert'
              : 'clergy.announcements.restore.label',
          )}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ConfirmSheet
        title={t(
          isPublished
            ? 'parishEditor.announcements.revertTitle'
            : 'clergy.announcements.restore.title',
        )}
        message={t('clergy.announcements.restore.message')}
        confirmLabel={t('clergy.announcements.restore.confirm')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={onRestore}
      />
    </>
  );
}

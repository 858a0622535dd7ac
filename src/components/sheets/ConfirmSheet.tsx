import { useTranslation } from 'react-i18next';

import { LabeledButton } from '../buttons/LabeledButton';
import { AppText } from '../text/AppText';
import { ModalSheet, type SheetProps } from './ModalSheet';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const handleConfirm = () => {
    sheetProps.onClose();
    onConfirm();
  };

  return (
    <ModalSheet {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      <LabeledButton variant="destructive" label={confirmLabel} onPress={handleConfirm} />
      <LabeledButton
        variant="outlined"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </ModalSheet>
  );
}

import { useState } from 'react';

import { ConfirmSheet, LabeledButton, type LabeledButtonProps } from '@/components';

interface ConfirmButtonProps extends Omit<LabeledButtonProps, 'onPress'> {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** A button for a destructive action, which asks first. */
export function ConfirmButton({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <LabeledButton
        variant="outlined"
        size="small"
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={message}
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        onConfirm={onConfirm}
      />
    </>
  );
}

import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { LabeledButton, showErrorToast, showToast, type LabeledButtonProps } from '@/components';

import type { Draft } from '../hooks/useDraft';

interface PasteButtonProps extends Pick<LabeledButtonProps, 'variant'> {
  draft: Draft;
  onPaste?: (text: string) => void;
}

/** Replaces `draft` with the clipboard's text, and offers to undo the loss of an earlier draft. */
export function PasteButton({ draft, variant = 'outlined', onPaste }: PasteButtonProps) {
  const { t } = useTranslation();

  const replaceDraft = (text: string) => {
    if (!text.trim()) return showErrorToast(t('parishEditor.clipboard.empty'));
    const previousText = draft.text;
    draft.saveText(text);
    if (previousText && previousText !== text)
      showToast(t('parishEditor.clipboard.replaced'), {
        label: t('common.undo'),
        onPress: () => draft.saveText(previousText),
      });
    onPaste?.(text);
  };

  return (
    <LabeledButton
      variant={variant}
      icon="clipboard-text"
      label={t('parishEditor.clipboard.paste')}
      onPress={() =>
        getStringAsync().then(replaceDraft, () =>
          showErrorToast(t('parishEditor.clipboard.failed')),
        )
      }
    />
  );
}

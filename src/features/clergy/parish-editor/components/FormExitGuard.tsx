import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components';

/** Closes the screen once the form is saved, and asks before unsaved changes are discarded. */
export function FormExitGuard({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      title={t('parishEditor.discard.title')}
      message={t('parishEditor.discard.message')}
      confirmLabel={t('parishEditor.discard.confirm')}
      cancelLabel={t('parishEditor.discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, LabeledButton, showErrorToast } from '@/components';
import { revokeToken } from '@/services/session/revocation';
import { endSession, useSessionStore } from '@/services/session/sessionStore';
import { useSessionResources } from '@/services/session/useSessionResources';

export function SignOutButton() {
  const { t } = useTranslation();
  const resources = useSessionResources();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleSignOut = () => {
    // The sheet can receive a second tap while it closes.
    const { session } = useSessionStore.getState();
    if (!session) return;
    revokeToken(resources.secureStorage, session.token).catch(console.warn);
    endSession(resources, { hasExpired: false }).catch(() =>
      showErrorToast(t('clergy.signOut.failed')),
    );
  };

  return (
    <>
      <LabeledButton
        variant="outlined"
        icon="sign-out"
        label={t('clergy.signOut.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('clergy.signOut.title')}
        message={t('clergy.signOut.message')}
        confirmLabel={t('clergy.signOut.confirm')}
        onConfirm={handleSignOut}
      />
    </>
  );
}

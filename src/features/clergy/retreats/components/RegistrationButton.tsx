import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, LabeledButton } from '@/components';
import type { Retreat } from '@/services/api/generated';

import { useRegistrationMutation } from '../hooks/retreatQueries';

export function RegistrationButton({ retreat }: { retreat: Retreat }) {
  const { t } = useTranslation();
  const { mutate: changeRegistration, isPending } = useRegistrationMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: retreatId, title, myRegistration } = retreat;
  const label = t(`clergy.retreats.actions.${myRegistration}`);
  const buttonProps = { label, 'aria-label': `${label}: ${title}`, isLoading: isPending };

  if (myRegistration === 'none')
    return (
      <LabeledButton
        {...buttonProps}
        onPress={() => changeRegistration({ retreatId, action: 'register' })}
      />
    );

  return (
    <>
      <LabeledButton
        {...buttonProps}
        variant="outlined"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('clergy.retreats.cancel.title')}
        message={t(`clergy.retreats.cancel.${myRegistration}`, { title })}
        confirmLabel={t('clergy.retreats.cancel.confirm')}
        cancelLabel={t('clergy.retreats.cancel.keep')}
        onConfirm={() => changeRegistration({ retreatId, action: 'cancel' })}
      />
    </>
  );
}

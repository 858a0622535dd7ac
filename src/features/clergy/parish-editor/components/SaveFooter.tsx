import { useTranslation } from 'react-i18next';

import { AppText, LabeledButton, ScreenFooter, type LabeledButtonProps } from '@/components';

import { getSaveErrorKey, type ParishMutation } from '../hooks/useParishMutation';

export function SaveFooter({
  mutation,
  ...buttonProps
}: LabeledButtonProps & { mutation: ParishMutation }) {
  const { t } = useTranslation();

  return (
    <ScreenFooter>
      {mutation.isError && (
        <AppText role="alert" variant="label" color="danger" maxScale={1.3}>
          {t(getSaveErrorKey(mutation.error))}
        </AppText>
      )}
      <LabeledButton isLoading={mutation.isPending} {...buttonProps} />
    </ScreenFooter>
  );
}

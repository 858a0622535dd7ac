import { useTranslation } from 'react-i18next';

import { AppText, callPhone, LabeledButton } from '@/components';
import type { ParishDayStatus } from '@/services/api/generated';

interface DayStatusNoteProps {
  status: ParishDayStatus | undefined;
  phone: string | null;
  /** The day has one liturgy in place of its Masses. */
  isLiturgyOnly?: boolean;
}

/** Explains a day without Masses. */
export function DayStatusNote({ status, phone, isLiturgyOnly }: DayStatusNoteProps) {
  const { t } = useTranslation();
  const messageKey = status === 'unpublished' && isLiturgyOnly ? 'unpublishedLiturgy' : status;

  return (
    <>
      <AppText variant="bodySmall" color="textSecondary">
        {t(`parishes.schedule.status.${messageKey ?? 'unlisted'}`)}
      </AppText>
      {status === 'unpublished' && phone ? (
        <LabeledButton
          variant="outlined"
          size="small"
          icon="phone"
          label={t('parishes.contact.call')}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </>
  );
}

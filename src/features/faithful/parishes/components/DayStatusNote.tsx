import { useTranslation } from 'react-i18next';

import { AppText, callPhone, LabeledButton } from '@/components';
import type { ParishDayStatus } from '@/services/api/generated';

interface DayStatusNoteProps {
  status: ParishDayStatus | undefined;
  phone: string | null;
}

/** Explains a day without Masses. */
export function DayStatusNote({ status, phone }: DayStatusNoteProps) {
  const { t } = useTranslation();

  return (
    <>
      <AppText variant="bodySmall" color="textSecondary">
        {t(`parishes.schedule.status.${status ?? 'unlisted'}`)}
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

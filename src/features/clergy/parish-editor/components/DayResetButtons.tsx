import { useTranslation } from 'react-i18next';

import { formatDate } from '@/i18n/format';
import type { DayHours } from '@/services/api/generated';
import { isCelebration } from '@/utils/massOccurrences';

import type { ParishMutation } from '../hooks/useParishMutation';
import { ConfirmButton } from './ConfirmButton';

interface DayResetButtonsProps {
  day: DayHours;
  mutation: ParishMutation;
  onRestoreHours: () => void;
  onCancelMasses: () => void;
}

/** Cancels all Masses of `day`, or removes its override. */
export function DayResetButtons({
  day,
  mutation,
  onRestoreHours,
  onCancelMasses,
}: DayResetButtonsProps) {
  const { t } = useTranslation();

  return (
    <>
      {day.hasOverride && (
        <ConfirmButton
          icon="arrow-counter-clockwise"
          label={t('parishEditor.hours.restore')}
          title={t('parishEditor.hours.restoreTitle')}
          confirmLabel={t('parishEditor.hours.restoreConfirm')}
          message={t(
            day.feastName
              ? 'parishEditor.hours.restoreFeastMessage'
              : 'parishEditor.hours.restoreMessage',
          )}
          disabled={mutation.isPending}
          onConfirm={onRestoreHours}
        />
      )}
      {day.times.some(isCelebration) && (
        <ConfirmButton
          variant="destructive"
          icon="x"
          label={t('parishEditor.hours.cancel')}
          title={t('parishEditor.hours.cancelTitle', { date: formatDate(day.date, 'dayMonth') })}
          confirmLabel={t('parishEditor.hours.cancelConfirm')}
          cancelLabel={t('parishEditor.hours.cancelKeep')}
          message={t('parishEditor.hours.cancelMessage')}
          disabled={mutation.isPending}
          onConfirm={onCancelMasses}
        />
      )}
    </>
  );
}

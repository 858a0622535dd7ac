import { useTranslation } from 'react-i18next';

import { replaceDayHours, restoreDayHours, type DayHours } from '@/services/api/generated';
import { isCelebration } from '@/utils/massOccurrences';

import type { ParishMutation } from '../hooks/useParishMutation';
import { ConfirmButton } from './ConfirmButton';

interface DayResetButtonsProps {
  day: DayHours;
  parishId: number;
  mutation: ParishMutation;
}

/** Cancels all Masses of `day`, which keeps confession and adoration, or removes its override. */
export function DayResetButtons({ day, parishId, mutation }: DayResetButtonsProps) {
  const { t } = useTranslation();
  const devotions = day.times.filter((item) => !isCelebration(item));

  const cancelMasses = () =>
    mutation.mutate({
      request: (options) => replaceDayHours(parishId, day.date, { times: devotions }, options),
      successMessage: t('parishEditor.hours.saved'),
    });
  const restoreHours = () =>
    mutation.mutate({
      request: (options) => restoreDayHours(parishId, day.date, options),
      successMessage: t('parishEditor.hours.restored'),
    });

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
          onConfirm={restoreHours}
        />
      )}
      {day.times.some(isCelebration) && (
        <ConfirmButton
          variant="destructive"
          icon="x"
          label={t('parishEditor.hours.cancel')}
          title={t('parishEditor.hours.cancelTitle')}
          confirmLabel={t('parishEditor.hours.cancelConfirm')}
          message={t('parishEditor.hours.noMassMessage')}
          disabled={mutation.isPending}
          onConfirm={cancelMasses}
        />
      )}
    </>
  );
}

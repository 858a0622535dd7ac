import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components';
import {
  replaceDayHours,
  restoreDayHours,
  type DayHours,
  type DayTime,
} from '@/services/api/generated';
import { isCelebration } from '@/utils/massOccurrences';

import { convertEntry, createEntries, findEntryErrors, type TimeEntry } from '../timeEntries';
import { useParishMutation } from './useParishMutation';

/** The entries follow a refetched `day` until the first edit, and keep the input after it. */
export function useDayHoursForm(parishId: number, day: DayHours) {
  const { t } = useTranslation();
  const mutation = useParishMutation({ hasInlineError: true });
  const [edit, setEdit] = useState<{ baseDay: DayHours; entries: TimeEntry[] }>();
  const [sentTimes, setSentTimes] = useState(day.times);
  const [isRestoring, setIsRestoring] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { baseDay, entries } = edit ?? { baseDay: day, entries: createEntries(day) };

  const sendTimes = (times: DayTime[], expectedTimes: DayTime[]) => {
    setSentTimes(times);
    setIsRestoring(false);
    mutation.mutate({
      request: (options) => replaceDayHours(parishId, day.date, { times, expectedTimes }, options),
      successMessage: t('parishEditor.hours.saved'),
    });
  };

  const sendRestoration = (expectedTimes: DayTime[]) => {
    setIsRestoring(true);
    mutation.mutate({
      request: (options) => restoreDayHours(parishId, day.date, { expectedTimes }, options),
      successMessage: t('parishEditor.hours.restored'),
    });
  };

  return {
    mutation,
    entries,
    isSubmitted,
    isRestoring,
    isDirty: JSON.stringify(entries) !== JSON.stringify(createEntries(baseDay)),
    updateEntries(update: (current: TimeEntry[]) => TimeEntry[]) {
      setEdit((current) => ({ baseDay, entries: update(current?.entries ?? entries) }));
    },
    saveEntries() {
      setIsSubmitted(true);
      if (entries.some((entry) => findEntryErrors(entry, entries)))
        return showErrorToast(t('parishEditor.hours.invalid'));
      sendTimes(entries.map(convertEntry), baseDay.times);
    },
    /** Keeps confession and adoration. */
    cancelMasses() {
      const devotions = day.times.filter((item) => !isCelebration(item));
      sendTimes(devotions, baseDay.times);
    },
    restoreHours: () => sendRestoration(baseDay.times),
    overwriteHours: () =>
      isRestoring ? sendRestoration(day.times) : sendTimes(sentTimes, day.times),
  };
}

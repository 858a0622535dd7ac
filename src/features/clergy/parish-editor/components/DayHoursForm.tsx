import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ControlRow,
  DatedHeading,
  LabeledButton,
  ListGroup,
  MessageBanner,
  ScreenScroll,
  showErrorToast,
  SurfaceCard,
} from '@/components';
import { formatDate } from '@/i18n/format';
import { replaceDayHours, type DayHours, type Parish } from '@/services/api/generated';
import { isCelebration } from '@/utils/massOccurrences';
import { capitalizeText } from '@/utils/text';

import type { ParishMutation } from '../hooks/useParishMutation';
import {
  appendEntry,
  appendLiturgy,
  convertEntry,
  createEntries,
  findEntryErrors,
  findMissingLiturgy,
} from '../timeEntries';
import { DayResetButtons } from './DayResetButtons';
import { FormExitGuard } from './FormExitGuard';
import { SaveFooter } from './SaveFooter';
import { TimeEntryRow } from './TimeEntryRow';

interface DayHoursFormProps {
  day: DayHours;
  parish: Parish;
  mutation: ParishMutation;
}

export function DayHoursForm({ day, parish, mutation }: DayHoursFormProps) {
  const { t } = useTranslation();
  const initialEntries = createEntries(day);
  const [entries, setEntries] = useState(initialEntries);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const celebrationKind = day.properLiturgy?.kind ?? 'mass';
  const missingLiturgy = findMissingLiturgy(day, entries);

  const saveHours = () => {
    setIsSubmitted(true);
    if (entries.some((entry) => findEntryErrors(entry, entries)))
      return showErrorToast(t('parishEditor.hours.invalid'));
    mutation.mutate({
      request: (options) =>
        replaceDayHours(parish.id, day.date, { times: entries.map(convertEntry) }, options),
      successMessage: t('parishEditor.hours.saved'),
    });
  };

  return (
    <>
      <ScreenScroll isForm>
        <SurfaceCard>
          <DatedHeading
            date={day.date}
            title={capitalizeText(formatDate(day.date, 'weekdayDayMonth'))}
          >
            <AppText variant="bodySmall" color="textSecondary">
              {day.feastName ?? t('parishEditor.hours.singleDay')}
            </AppText>
          </DatedHeading>
        </SurfaceCard>
        {!entries.some(isCelebration) && (
          <MessageBanner
            tone="warning"
            title={t('parishEditor.hours.noMassTitle')}
            message={t('parishEditor.hours.noMassMessage')}
          />
        )}
        {entries.length > 0 && (
          <ListGroup>
            {entries.map((entry) => (
              <TimeEntryRow
                key={entry.key}
                entry={entry}
                parish={parish}
                kinds={[celebrationKind, 'confession', 'adoration']}
                errors={isSubmitted ? findEntryErrors(entry, entries) : undefined}
                onChange={(changedEntry) =>
                  setEntries((current) =>
                    current.map((item) => (item.key === entry.key ? changedEntry : item)),
                  )
                }
                onRemove={() => setEntries(entries.filter((item) => item !== entry))}
              />
            ))}
          </ListGroup>
        )}
        <ControlRow>
          {missingLiturgy && (
            <LabeledButton
              variant="navy"
              size="small"
              icon="star"
              label={t('parishEditor.hours.addLiturgy', { name: missingLiturgy.name })}
              onPress={() => setEntries(appendLiturgy(entries, missingLiturgy))}
            />
          )}
          <LabeledButton
            variant="outlined"
            size="small"
            icon="plus"
            label={t('parishEditor.hours.add')}
            onPress={() => setEntries(appendEntry(entries, { kind: celebrationKind }))}
          />
        </ControlRow>
        <DayResetButtons day={day} parishId={parish.id} mutation={mutation} />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('parishEditor.hours.effectHint')}
        </AppText>
      </ScreenScroll>
      <SaveFooter mutation={mutation} label={t('parishEditor.hours.save')} onPress={saveHours} />
      <FormExitGuard
        isDirty={JSON.stringify(entries) !== JSON.stringify(initialEntries)}
        isSaved={mutation.isSuccess}
      />
    </>
  );
}

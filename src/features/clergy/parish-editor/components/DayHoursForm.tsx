import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ControlRow,
  DatedHeading,
  LabeledButton,
  ListGroup,
  MessageBanner,
  ScreenScroll,
  SurfaceCard,
} from '@/components';
import { formatDate } from '@/i18n/format';
import { type DayHours, type Parish } from '@/services/api/generated';
import { isCelebration } from '@/utils/massOccurrences';
import { capitalizeText } from '@/utils/text';

import { useDayHoursForm } from '../hooks/useDayHoursForm';
import { appendEntry, appendLiturgy, findEntryErrors, findMissingLiturgy } from '../timeEntries';
import { DayResetButtons } from './DayResetButtons';
import { FormExitGuard } from './FormExitGuard';
import { HoursConflictSheet } from './HoursConflictSheet';
import { SaveFooter } from './SaveFooter';
import { TimeEntryRow } from './TimeEntryRow';

interface DayHoursFormProps {
  day: DayHours;
  parish: Parish;
  banner: ReactNode;
}

export function DayHoursForm({ day, parish, banner }: DayHoursFormProps) {
  const { t } = useTranslation();
  const form = useDayHoursForm(parish.id, day);
  const { mutation, entries, updateEntries } = form;
  const celebrationKind = day.properLiturgy?.kind ?? 'mass';
  const missingLiturgy = findMissingLiturgy(day, entries);

  return (
    <>
      <ScreenScroll isForm>
        {banner}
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
                errors={form.isSubmitted ? findEntryErrors(entry, entries) : undefined}
                onChange={(changedEntry) =>
                  updateEntries((current) =>
                    current.map((item) => (item.key === entry.key ? changedEntry : item)),
                  )
                }
                onRemove={() =>
                  updateEntries((current) => current.filter((item) => item.key !== entry.key))
                }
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
              onPress={() => updateEntries((current) => appendLiturgy(current, missingLiturgy))}
            />
          )}
          <LabeledButton
            variant="outlined"
            size="small"
            icon="plus"
            label={t('parishEditor.hours.add')}
            onPress={() =>
              updateEntries((current) => appendEntry(current, { kind: celebrationKind }))
            }
          />
        </ControlRow>
        <DayResetButtons
          day={day}
          mutation={mutation}
          onRestoreHours={form.restoreHours}
          onCancelMasses={form.cancelMasses}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('parishEditor.hours.effectHint')}
        </AppText>
      </ScreenScroll>
      <SaveFooter
        mutation={mutation}
        label={t('parishEditor.hours.save')}
        onPress={form.saveEntries}
      />
      <HoursConflictSheet
        day={day}
        parish={parish}
        mutation={mutation}
        overwriteLabel={form.isRestoring ? t('parishEditor.hours.restoreConfirm') : undefined}
        onOverwrite={form.overwriteHours}
      />
      <FormExitGuard isDirty={form.isDirty} isSaved={mutation.isSuccess} />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateStepper, ScreenScroll, TextField } from '@/components';
import { formatDate, formatTime } from '@/i18n/format';
import {
  createIntention,
  deleteIntention,
  updateIntention,
  type Intention,
  type IntentionValues,
} from '@/services/api/generated';

import { useParishMutation } from '../hooks/useParishMutation';
import { findTimeError, parseTimeInput } from '../timeInput';
import { ConfirmButton } from './ConfirmButton';
import { ConflictSheet } from './ConflictSheet';
import { FormExitGuard } from './FormExitGuard';
import { PublicNamesNote } from './PublicNamesNote';
import { SaveFooter } from './SaveFooter';
import { TimeField } from './TimeField';

const MAX_INTENTION_LENGTH = 1000;

function getValues({ date, time, text }: Intention): IntentionValues {
  return { date, time, text };
}

function describeIntention({ date, time, text }: Intention): string {
  return `${formatDate(date, 'dayMonth')}, ${formatTime(time)}\n${text}`;
}

interface IntentionFormProps {
  parishId: number;
  initialDate: string;
  /** Absent for a new or deleted intention. A refetch that changes it does not reset the form. */
  publishedIntention?: Intention;
}

export function IntentionForm({ parishId, initialDate, publishedIntention }: IntentionFormProps) {
  const { t } = useTranslation();
  const mutation = useParishMutation({ hasInlineError: true });
  const [intention] = useState(publishedIntention);
  const initialValues = {
    date: intention?.date ?? initialDate,
    time: formatTime(intention?.time ?? ''),
    text: intention?.text ?? '',
  };
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const timeError = findTimeError(values.time);
  const textError = values.text.trim() ? undefined : t('parishEditor.intentions.textRequired');

  const saveIntention = (replacedIntention?: Intention) => {
    setIsSubmitted(true);
    setIsDeleting(false);
    const time = parseTimeInput(values.time);
    if (!time || timeError || textError) return;
    mutation.mutate({
      request: (options) =>
        replacedIntention
          ? updateIntention(
              parishId,
              replacedIntention.id,
              { ...values, time, expectedValues: getValues(replacedIntention) },
              options,
            )
          : createIntention(parishId, { ...values, time }, options),
      successMessage: t('parishEditor.intentions.saved'),
    });
  };

  const removeIntention = (removedIntention: Intention) => {
    setIsDeleting(true);
    const expectedValues = getValues(removedIntention);
    mutation.mutate({
      request: (options) =>
        deleteIntention(parishId, removedIntention.id, { expectedValues }, options),
      successMessage: t('parishEditor.intentions.deleted'),
    });
  };

  const overwriteIntention = () => {
    if (isDeleting && intention) removeIntention(publishedIntention ?? intention);
    else saveIntention(publishedIntention);
  };

  return (
    <>
      <ScreenScroll isForm>
        <DateStepper date={values.date} onChange={(date) => setValues({ ...values, date })} />
        <TimeField
          label={t('parishEditor.time.label')}
          value={values.time}
          error={isSubmitted ? timeError : undefined}
          onChange={(time) => setValues({ ...values, time })}
        />
        <TextField
          label={t('parishEditor.intentions.text')}
          multiline
          maxLength={MAX_INTENTION_LENGTH}
          value={values.text}
          error={isSubmitted ? textError : undefined}
          onChangeText={(text) => setValues({ ...values, text })}
        />
        <PublicNamesNote />
        {intention && (
          <ConfirmButton
            variant="destructive"
            icon="trash"
            label={t('parishEditor.intentions.delete')}
            title={t('parishEditor.intentions.deleteTitle')}
            confirmLabel={t('parishEditor.intentions.deleteConfirm')}
            message={intention.text}
            disabled={mutation.isPending}
            onConfirm={() => removeIntention(intention)}
          />
        )}
      </ScreenScroll>
      <SaveFooter
        mutation={mutation}
        label={t('parishEditor.intentions.save')}
        onPress={() => saveIntention(intention)}
      />
      <ConflictSheet
        mutation={mutation}
        publishedText={publishedIntention && describeIntention(publishedIntention)}
        overwriteLabel={isDeleting ? t('parishEditor.intentions.deleteConfirm') : undefined}
        onOverwrite={overwriteIntention}
      />
      <FormExitGuard
        isDirty={JSON.stringify(values) !== JSON.stringify(initialValues)}
        isSaved={mutation.isSuccess}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, CheckboxRow, FilterChips, LabeledButton } from '@/components';
import type { Parish, ServiceKind } from '@/services/api/generated';
import { spacing } from '@/theme';
import { isCelebration } from '@/utils/massOccurrences';

import type { EntryErrors, TimeEntry } from '../timeEntries';
import { TimeField } from './TimeField';
import { TimeRow } from './TimeRow';
import { WrappingField } from './WrappingField';

const MAX_NOTE_LENGTH = 200;

interface TimeEntryRowProps {
  entry: TimeEntry;
  parish: Parish;
  kinds: ServiceKind[];
  errors?: EntryErrors;
  onChange: (entry: TimeEntry) => void;
  onRemove: () => void;
}

/** A summary that expands into its fields on a press, or when it is incomplete. */
export function TimeEntryRow({
  entry,
  parish,
  kinds,
  errors,
  onChange,
  onRemove,
}: TimeEntryRowProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(entry.time === '');
  const kindLabel = t(`parishEditor.hours.kind.${entry.kind}`);

  if (!isExpanded && !errors) {
    const churchName = parish.churches.find((church) => church.id === entry.churchId)?.name;
    const details = [
      entry.endTime && t('parishEditor.time.until', { time: entry.endTime }),
      churchName,
      entry.note,
    ]
      .filter(Boolean)
      .join(' · ');
    return (
      <TimeRow timeLabel={entry.time} onEdit={() => setIsExpanded(true)}>
        <AppText variant="listLabel">{kindLabel}</AppText>
        {details ? (
          <AppText variant="bodySmall" color="textSecondary">
            {details}
          </AppText>
        ) : null}
      </TimeRow>
    );
  }

  const changeFields = (fields: Partial<TimeEntry>) => {
    setIsExpanded(true);
    onChange({ ...entry, ...fields });
  };

  return (
    <View style={styles.fields}>
      <FilterChips
        label={t('parishEditor.hours.kindLabel')}
        options={kinds.map((value) => ({ value, label: t(`parishEditor.hours.kind.${value}`) }))}
        value={entry.kind}
        onChange={(kind) => changeFields({ kind })}
      />
      <TimeField
        label={t('parishEditor.time.label')}
        value={entry.time}
        error={errors?.time}
        onChange={(time) => changeFields({ time })}
      />
      {(!isCelebration(entry) || entry.endTime !== '') && (
        <TimeField
          label={t('parishEditor.time.end')}
          value={entry.endTime}
          error={errors?.endTime}
          onChange={(endTime) => changeFields({ endTime })}
        />
      )}
      <WrappingField
        label={t('parishEditor.hours.note')}
        maxLength={MAX_NOTE_LENGTH}
        value={entry.note}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(text) => changeFields({ note: text.replace(/[\r\n]+/g, ' ') })}
      />
      {parish.churches.length > 0 && (
        <FilterChips
          label={t('parishEditor.hours.church')}
          options={[
            { value: null, label: t('parishEditor.hours.parishChurch') },
            ...parish.churches.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={entry.churchId}
          onChange={(churchId) => changeFields({ churchId })}
        />
      )}
      {parish.streamUrl !== null && (isCelebration(entry) || entry.isStreamed) && (
        <CheckboxRow
          label={t('parishes.schedule.stream')}
          isChecked={entry.isStreamed}
          onToggle={() => changeFields({ isStreamed: !entry.isStreamed })}
        />
      )}
      <LabeledButton
        variant="outlined"
        size="small"
        icon="trash"
        label={t('parishEditor.remove')}
        aria-label={`${t('parishEditor.remove')}: ${kindLabel} ${entry.time}`}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, paddingVertical: spacing.lg } });

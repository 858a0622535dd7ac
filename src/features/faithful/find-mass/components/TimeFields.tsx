import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, SectionHeader, SegmentedControl, Stepper } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { formatTime } from '@/i18n/format';
import { spacing } from '@/theme';
import { toMinuteOfDay, toTimeOfDay } from '@/utils/massOccurrences';

import { isSameWindow, setFromTime, setToTime, WHOLE_DAY, type TimeWindow } from '../massFilter';

const STEP_MINUTES = 15;
const PRESETS = [
  { name: 'wholeDay', value: WHOLE_DAY },
  { name: 'morning', value: { fromTime: '05:00', toTime: '10:00' } },
  { name: 'midday', value: { fromTime: '10:00', toTime: '14:00' } },
  { name: 'evening', value: { fromTime: '16:00', toTime: '22:00' } },
] as const;

interface TimeStepperProps {
  label: string;
  time: string;
  onChange: (time: string) => void;
}

function TimeStepper({ label, time, onChange }: TimeStepperProps) {
  const { isCompact } = useLayout();

  return (
    <View style={[styles.field, !isCompact && styles.halfField]}>
      <AppText variant="bodySmall" color="textSecondary">
        {label}
      </AppText>
      <Stepper
        label={label}
        value={toMinuteOfDay(time)}
        min={toMinuteOfDay(WHOLE_DAY.fromTime)}
        max={toMinuteOfDay(WHOLE_DAY.toTime)}
        step={STEP_MINUTES}
        formatValue={(minuteOfDay) => formatTime(toTimeOfDay(minuteOfDay))}
        onChange={(minuteOfDay) => onChange(toTimeOfDay(minuteOfDay))}
      />
    </View>
  );
}

interface TimeFieldsProps {
  timeWindow: TimeWindow;
  onChange: (timeWindow: TimeWindow) => void;
}

export function TimeFields({ timeWindow, onChange }: TimeFieldsProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();

  return (
    <>
      <SectionHeader
        variant="overline"
        title={t('parishes.filters.hours')}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {t('parishes.filters.step')}
          </AppText>
        }
      />
      <SegmentedControl
        label={t('parishes.filters.hours')}
        options={PRESETS.map(({ name }, index) => ({
          value: index,
          label: t(`parishes.filters.preset.${name}`),
        }))}
        value={PRESETS.findIndex(({ value }) => isSameWindow(value, timeWindow))}
        onChange={(index) => onChange(PRESETS[index]?.value ?? timeWindow)}
      />
      <View style={[styles.fields, !isCompact && styles.row]}>
        <TimeStepper
          label={t('parishes.filters.from')}
          time={timeWindow.fromTime}
          onChange={(time) => onChange(setFromTime(timeWindow, time))}
        />
        <TimeStepper
          label={t('parishes.filters.to')}
          time={timeWindow.toTime}
          onChange={(time) => onChange(setToTime(timeWindow, time))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.cardGap },
  row: { flexDirection: 'row' },
  field: { gap: spacing.xs },
  halfField: { flex: 1 },
});

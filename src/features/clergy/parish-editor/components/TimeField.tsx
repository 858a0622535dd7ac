import { useTranslation } from 'react-i18next';

import { Icon, TextField } from '@/components';
import { formatTime } from '@/i18n/format';

import { parseTimeInput, type TimeError } from '../timeInput';

interface TimeFieldProps {
  label: string;
  value: string;
  error?: TimeError;
  onChange: (text: string) => void;
}

export function TimeField({ label, value, error, onChange }: TimeFieldProps) {
  const { t } = useTranslation();
  const time = parseTimeInput(value);

  return (
    <TextField
      label={label}
      value={value}
      error={error && t(`parishEditor.time.errors.${error}`)}
      placeholder={t('parishEditor.time.placeholder')}
      leading={<Icon name="clock" size={22} color="textSecondary" />}
      inputMode="decimal"
      maxLength={5}
      selectTextOnFocus
      onChangeText={onChange}
      onBlur={() => time && onChange(formatTime(time))}
    />
  );
}

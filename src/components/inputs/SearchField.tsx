import { useTranslation } from 'react-i18next';

import { useLayout } from '@/hooks/useLayout';

import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();

  return (
    <TextField
      label={label}
      // A placeholder cannot wrap, so large text shows the label instead.
      isLabelHidden={!isLargeText}
      placeholder={isLargeText ? undefined : label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon name="magnifying-glass" color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="x"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

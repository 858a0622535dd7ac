import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useSettingsStore } from '@/services/settings/settingsStore';
import { createStyles, radius, sizes, spacing, typography, useTheme } from '@/theme';

import { AppText } from '../text/AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the border without a message, when a banner explains the error. */
  isInvalid?: boolean;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = Boolean(error),
  hint,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const fontSize = typography.body.fontSize * useSettingsStore((settings) => settings.textScale);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, isInvalid && styles.invalidBox]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            inputProps.multiline && [styles.multiline, isLargeText && styles.tall],
            { fontSize },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <AppText role="alert" variant="bodySmall" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 3,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 240 },
  multiline: { minHeight: 160, paddingRight: spacing.md, textAlignVertical: 'top' },
}));

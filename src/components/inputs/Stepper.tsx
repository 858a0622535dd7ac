import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step = 1, formatValue, onChange }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeValue = (nextValue: number) => {
    onChange(nextValue);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  };

  return (
    <View style={styles.track}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <AppText variant="title" align="center" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  value: { flexGrow: 1, flexShrink: 1 },
}));

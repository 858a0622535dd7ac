import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { radius, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { TONES, type Tone } from './tones';

interface StatusLabelProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusLabel({ label, tone, icon }: StatusLabelProps) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && !isLargeText && <Icon name={icon} size={16} color={foreground} isFilled />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.badge,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});

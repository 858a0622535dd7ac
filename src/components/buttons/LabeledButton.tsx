import { ActivityIndicator } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, sizes, spacing, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { AppPressable } from './AppPressable';

const LABEL_COLORS = {
  gold: 'onAccent',
  navy: 'onBrand',
  surface: 'textPrimary',
  outlined: 'textPrimary',
  destructive: 'danger',
} satisfies Record<string, ColorName>;

export interface LabeledButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  /** `small` suits cards, and `pill` suits headers. */
  size?: 'regular' | 'small' | 'pill';
  icon?: IconName;
  isIconFilled?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function LabeledButton({
  label,
  variant = 'gold',
  size = 'regular',
  icon,
  isIconFilled,
  isLoading,
  disabled,
  ...pressableProps
}: LabeledButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const color = LABEL_COLORS[variant];

  return (
    <AppPressable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], styles[size], isLargeText && styles.largeText]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={22} color={color} isFilled={isIconFilled} />
      )}
      <AppText
        variant={size === 'pill' ? 'label' : 'button'}
        color={color}
        align="center"
        maxScale={1.75}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: sizes.button },
  small: { minHeight: sizes.minTouchTarget },
  pill: { minHeight: sizes.minTouchTarget, paddingHorizontal: 14, borderRadius: radius.sheet },
  largeText: { paddingHorizontal: spacing.md },
  gold: { backgroundColor: colors.accent },
  navy: { backgroundColor: colors.brandSurface, boxShadow: shadows.card },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  outlined: { borderWidth: 1.5, borderColor: colors.borderStrong },
  destructive: { backgroundColor: colors.dangerContainer },
}));

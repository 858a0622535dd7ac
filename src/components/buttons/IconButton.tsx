import { createStyles, radius, sizes, type ColorName } from '@/theme';

import { Icon, type IconName } from '../icons/Icon';
import { AppPressable } from './AppPressable';

const ICON_COLORS = {
  surface: 'textPrimary',
  muted: 'textPrimary',
  accent: 'textPrimary',
  plain: 'textPrimary',
  gold: 'onAccent',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = sizes.minTouchTarget,
  isFilled,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={label}
      style={[styles.circle, styles[variant], { width: size, height: size }]}
      {...pressableProps}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} isFilled={isFilled} />
    </AppPressable>
  );
}

const useStyles = createStyles(({ scheme, colors, shadows }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  muted: { backgroundColor: scheme === 'dark' ? colors.surfaceMuted : colors.background },
  accent: { backgroundColor: colors.accentContainer },
  plain: {},
  gold: { backgroundColor: colors.accent },
}));

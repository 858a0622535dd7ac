import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { AppPressable } from '../buttons/AppPressable';

interface SurfaceCardProps extends Pick<ViewProps, 'style' | 'children' | 'aria-label' | 'testID'> {
  isRaised?: boolean;
  onPress?: () => void;
}

export function SurfaceCard({ isRaised, onPress, style, ...viewProps }: SurfaceCardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isRaised && styles.raised, style];

  if (onPress) return <AppPressable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.cardPadding,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  raised: { boxShadow: shadows.raised },
}));

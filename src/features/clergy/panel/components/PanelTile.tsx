import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ArchTile, Icon, SkeletonBlock, SurfaceCard } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, spacing } from '@/theme';

import type { TileBadge } from '../hooks/useTileBadges';
import type { PARISH_EDITOR_TILE, Tile } from '../tiles';

interface PanelTileProps {
  tile: Tile | typeof PARISH_EDITOR_TILE;
  subtitle?: string;
  badge?: TileBadge;
  /** A full-width tile puts its label beside the arch. */
  isFullWidth: boolean;
  onPress: () => void;
}

export function PanelTile({ tile, subtitle, badge, isFullWidth, onPress }: PanelTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const label = t(tile.labelKey);
  const hasBadge = badge !== undefined && badge.count > 0;

  return (
    <SurfaceCard
      aria-label={[label, subtitle, hasBadge && badge.description].filter(Boolean).join(', ')}
      onPress={onPress}
      style={isFullWidth ? styles.fullWidthTile : styles.tile}
    >
      {!(isLargeText && isFullWidth) && (
        <ArchTile icon={tile.icon} palette={tile.palette} width={isFullWidth ? 44 : 60} />
      )}
      <View style={isFullWidth ? styles.fullWidthLabel : styles.label}>
        <AppText variant={subtitle ? 'cardTitle' : 'badge'} align={isFullWidth ? 'left' : 'center'}>
          {label}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasBadge && (
        <View style={[styles.badge, !isFullWidth && styles.cornerBadge]}>
          <AppText variant="badge" color="onAccent" align="center">
            {badge.count}
          </AppText>
        </View>
      )}
      {isFullWidth && <Icon name="caret-right" size={20} color="textSecondary" />}
    </SurfaceCard>
  );
}

export function PanelTileSkeleton({ isFullWidth }: Pick<PanelTileProps, 'isFullWidth'>) {
  const styles = useStyles();

  return (
    <SurfaceCard style={isFullWidth ? styles.fullWidthTile : [styles.tile, styles.skeleton]}>
      {!isFullWidth && <SkeletonBlock width={60} height={72} />}
      <SkeletonBlock width="70%" height={isFullWidth ? 36 : 14} />
    </SurfaceCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 138,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingTop: 14,
    paddingBottom: spacing.sm,
  },
  fullWidthTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  skeleton: { gap: spacing.lg },
  label: { flexGrow: 1, justifyContent: 'center' },
  fullWidthLabel: { flex: 1 },
  badge: {
    minWidth: 24,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  cornerBadge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));

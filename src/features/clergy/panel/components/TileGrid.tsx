import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

import { PANEL_TILES, type Tile } from '../tiles';

const MAX_COLUMN_COUNT = 3;
// The longest one-word label, "Zaświadczenia", with the gutter, at font scale 1.
const MIN_COLUMN_WIDTH = 114;

export function TileGrid({
  renderTile,
}: {
  renderTile: (tile: Tile, isFullWidth: boolean) => ReactNode;
}) {
  const { width, fontScale } = useLayout();
  const gridWidth = width - 2 * (spacing.screenPadding - spacing.xs);
  const fittingCount = Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));

  return (
    <View style={styles.grid}>
      {PANEL_TILES.map((tile) => (
        <View
          key={tile.route}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          {renderTile(tile, columnCount === 1)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, padding: spacing.xs },
});

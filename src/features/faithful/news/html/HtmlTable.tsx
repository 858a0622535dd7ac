import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, spacing } from '@/theme';

import { ArticleContext } from './ArticleContext';
import { findBlocks, type HtmlBlock } from './parseHtml';
import { layOutTable } from './tableLayout';

const MIN_COLUMN_WIDTH = 116;

interface HtmlTableProps {
  block: HtmlBlock;
  renderBlock: (block: HtmlBlock) => ReactNode;
}

/** Scrolls sideways when its columns would be too narrow for the text size. */
export function HtmlTable({ block, renderBlock }: HtmlTableProps) {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { contentWidth } = use(ArticleContext);
  const rows = findBlocks(block.children, 'tr');
  const { slotRows, columnCount } = layOutTable(rows.map((row) => row.children));
  const columnWidth = Math.max(contentWidth / columnCount, MIN_COLUMN_WIDTH * fontScale);
  const caption = block.children.find((child) => child.tagName === 'caption');

  return (
    <View style={styles.table}>
      {caption && renderBlock(caption)}
      <ScrollView horizontal persistentScrollbar testID="horizontal-scroll" style={styles.scroll}>
        <View>
          {slotRows.map((slots, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {slots.map((slot, slotIndex) => (
                <View
                  key={slotIndex}
                  style={[
                    styles.cell,
                    slot.cell?.tagName === 'th' && styles.headerCell,
                    { width: slot.columnCount * columnWidth },
                  ]}
                >
                  {slot.cell && renderBlock(slot.cell)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { gap: spacing.sm, marginBottom: spacing.md },
  scroll: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  cell: { padding: 10 },
  headerCell: { backgroundColor: colors.surfaceMuted },
}));

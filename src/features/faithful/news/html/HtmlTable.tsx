import {
  TNodeChildrenRenderer,
  useContentWidth,
  type CustomBlockRenderer,
  type TNode,
} from '@native-html/render';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, spacing } from '@/theme';

import { layOutTable } from './tableLayout';

const MIN_COLUMN_WIDTH = 116;

function listRows(node: TNode): TNode[] {
  return node.tagName === 'tr' ? [node] : node.children.flatMap(listRows);
}

/** Scrolls sideways when its columns would be too narrow for the text size. */
export const HtmlTable: CustomBlockRenderer = ({ tnode }) => {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { slotRows, columnCount } = layOutTable(listRows(tnode).map((row) => row.children));
  const columnWidth = Math.max(useContentWidth() / columnCount, MIN_COLUMN_WIDTH * fontScale);
  const caption = tnode.children.find((child) => child.tagName === 'caption');

  return (
    <View style={styles.table}>
      {caption && <TNodeChildrenRenderer tnode={caption} />}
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
                  {slot.cell && <TNodeChildrenRenderer tnode={slot.cell} />}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  table: { gap: spacing.sm, marginBottom: spacing.md },
  scroll: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  cell: { padding: 10 },
  headerCell: { backgroundColor: colors.surfaceMuted },
}));

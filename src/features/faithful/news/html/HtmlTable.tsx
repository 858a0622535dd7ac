import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText, Icon } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, spacing } from '@/theme';

import { ArticleContext } from './ArticleContext';
import { CELL_PADDING, computeColumnWidths, sumValues } from './columnWidths';
import { findBlocks, type HtmlBlock } from './parseHtml';
import { layOutTable } from './tableLayout';

interface HtmlTableProps {
  block: HtmlBlock;
  renderBlock: (block: HtmlBlock) => ReactNode;
}

/** Scrolls sideways when the longest words of its columns do not fit side by side. */
export function HtmlTable({ block, renderBlock }: HtmlTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { contentWidth } = use(ArticleContext);
  const rows = findBlocks(block.children, 'tr');
  const { slotRows, columnCount } = layOutTable(rows.map((row) => row.children));
  const { widths, isOverflowing } = computeColumnWidths(slotRows.flat(), {
    columnCount,
    contentWidth,
    fontScale,
  });
  const caption = block.children.find((child) => child.tagName === 'caption');

  return (
    <View style={styles.table}>
      {caption && renderBlock(caption)}
      {isOverflowing && (
        <View style={styles.hint}>
          <Icon name="arrows-left-right" size={20} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.hintText}>
            {t('news.scrollTable')}
          </AppText>
        </View>
      )}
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
                    {
                      width: sumValues(
                        widths.slice(slot.columnIndex, slot.columnIndex + slot.columnCount),
                      ),
                    },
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
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hintText: { flex: 1 },
  scroll: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  cell: { padding: CELL_PADDING },
  headerCell: { backgroundColor: colors.surfaceMuted },
}));

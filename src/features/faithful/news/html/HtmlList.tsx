import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { spacing, typography } from '@/theme';

import type { HtmlBlock } from './parseHtml';

interface HtmlListProps {
  block: HtmlBlock;
  renderBlock: (block: HtmlBlock) => ReactNode;
}

export function HtmlList({ block, renderBlock }: HtmlListProps) {
  const firstNumber = Number(block.attributes.start) || 1;
  const items = block.children.filter((child) => child.tagName === 'li');

  return (
    <View style={styles.list}>
      {block.children.map((child, index) => (
        <View key={index} style={styles.item}>
          {child.tagName === 'li' ? (
            <AppText color="textAccent" style={styles.marker}>
              {block.tagName === 'ol' ? `${firstNumber + items.indexOf(child)}.` : '•'}
            </AppText>
          ) : (
            // Word puts a sublist between the items, not inside one.
            <View style={styles.indent} />
          )}
          <View style={styles.content}>{renderBlock(child)}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginBottom: spacing.md },
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: { fontFamily: typography.label.fontFamily, fontVariant: ['tabular-nums'] },
  indent: { width: spacing.md },
  content: { flex: 1 },
});

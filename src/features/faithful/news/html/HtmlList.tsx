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

  return (
    <View style={styles.list}>
      {block.children.map((item, index) => (
        <View key={index} style={styles.item}>
          <AppText color="textAccent" style={styles.marker}>
            {block.tagName === 'ol' ? `${firstNumber + index}.` : '•'}
          </AppText>
          <View style={styles.content}>{renderBlock(item)}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginBottom: spacing.md },
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: { fontFamily: typography.label.fontFamily, fontVariant: ['tabular-nums'] },
  content: { flex: 1 },
});

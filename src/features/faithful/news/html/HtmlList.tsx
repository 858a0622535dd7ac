import { TNodeRenderer, type CustomBlockRenderer } from '@native-html/render';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { spacing, typography } from '@/theme';

/** The library's own markers have a fixed width, which clips them at a large system font scale. */
export const HtmlList: CustomBlockRenderer = ({ tnode }) => {
  const firstNumber = Number(tnode.attributes.start) || 1;

  return (
    <View style={styles.list}>
      {tnode.children.map((item, index) => (
        <View key={index} style={styles.item}>
          <AppText color="textAccent" style={styles.marker}>
            {tnode.tagName === 'ol' ? `${firstNumber + index}.` : '•'}
          </AppText>
          <View style={styles.content}>
            <TNodeRenderer tnode={item} renderIndex={index} renderLength={tnode.children.length} />
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginBottom: spacing.md },
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: { fontFamily: typography.label.fontFamily, fontVariant: ['tabular-nums'] },
  content: { flex: 1 },
});

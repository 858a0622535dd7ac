import type { ReactElement, ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useBottomInset } from '../layout/useBottomInset';
import { useRefreshControl } from '../layout/useRefreshControl';
import { CachedBanner } from './CachedBanner';
import { useQueryContent, type QueryStateProps } from './QueryView';
import { ListSkeleton } from './Skeleton';
import { StateView, type StateViewProps } from './StateView';

interface QueryListProps<Item> extends QueryStateProps<unknown> {
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string | number;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: StateViewProps;
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** A virtualized list with pull-to-refresh and the loading, empty, error and cached states. */
export function QueryList<Item>({
  items,
  getKey,
  renderItem,
  empty,
  header,
  footer,
  onEndReached,
  query,
  skeleton = <ListSkeleton />,
  requiresConnection,
}: QueryListProps<Item>) {
  const { data, fallback } = useQueryContent({ query, skeleton, requiresConnection });
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomInset() + spacing.xs;
  const hasData = data !== undefined;

  return (
    <FlatList
      data={hasData ? items : []}
      keyExtractor={(item) => String(getKey(item))}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasData && <CachedBanner query={query} />}
          {header}
          {/* The parent's gap then also follows the last visible child. */}
          <View />
        </View>
      }
      ListEmptyComponent={<>{fallback ?? <StateView {...empty} />}</>}
      ListFooterComponent={<>{hasData && footer}</>}
      onEndReached={onEndReached}
      // In screens. The default waits until the end is 2 points away.
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      // A search keystroke re-renders every mounted row, which by default is 21 screens of them.
      windowSize={5}
      // Android's clipping detaches the header, and its search field then loses the focus.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      // Android draws edge to edge, so an open keyboard would cover the last rows.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenPadding },
  header: { gap: spacing.cardGap, paddingTop: spacing.xs },
  item: { paddingBottom: spacing.cardGap },
});

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING, SPACING } from '../constants/layout';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { FadeOnChange } from './FadeOnChange';
import { Spinner } from './Spinner';

/** Half of the gap between two items. */
const CELL_PADDING = SPACING.medium / 2;
/** By default FlashList keeps the first visible item still, which would hide an item inserted above it. */
const CONTENT_POSITION = { disabled: true };
/** A change among this many first items fades the list. It is below the page size, so a further page does not. */
const LEADING_ITEM_COUNT = 12;

type PagedListProps<Item> = Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'numColumns' | 'ListHeaderComponent' | 'ListEmptyComponent'
> & {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** Set to false for rows that span the list's width without gaps. */
  isPadded?: boolean;
  hasNextPage?: boolean;
  isLoadingNextPage?: boolean;
  onLoadNextPage?: () => void;
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
};

export function PagedList<Item>({
  items,
  renderItem,
  isPadded = true,
  hasNextPage,
  isLoadingNextPage,
  onLoadNextPage,
  onRefresh,
  ...listProps
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const { isRefreshing, startRefresh } = usePullToRefresh(onRefresh);
  const leadingKeys = items.slice(0, LEADING_ITEM_COUNT).map((item, index) => listProps.keyExtractor?.(item, index));
  return (
    <FadeOnChange contentKey={leadingKeys.join()} style={styles.list}>
      <FlashList
        // FlashList keeps a grid's row heights when numColumns drops to 1. A new key discards them.
        key={listProps.numColumns}
        {...listProps}
        data={items}
        renderItem={({ item, index }) => <View style={isPadded && styles.cell}>{renderItem(item, index)}</View>}
        refreshing={isRefreshing}
        onRefresh={onRefresh && startRefresh}
        onEndReached={hasNextPage && !isLoadingNextPage ? onLoadNextPage : undefined}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Until a sheet is measured its height follows its content, where a list in the flow would grow to mount every row.
        style={StyleSheet.absoluteFill}
        contentContainerStyle={isPadded ? styles.content : undefined}
        ListFooterComponent={
          <View style={[styles.footer, { marginBottom: insets.bottom }]}>{isLoadingNextPage && <Spinner />}</View>
        }
      />
    </FadeOnChange>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SCREEN_PADDING - CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  footer: { padding: SPACING.small },
});

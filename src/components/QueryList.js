import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useBottomClearance } from '../navigation/useBottomClearance';
import { spacing, useAppTheme } from '../theme';
import { QueryFallback } from './QueryFallback';

const getItemKey = item => item.key;
const getItemType = item => item.type;
// A section that appears at the top must be seen, not scrolled past.
const SCROLL_ANCHORING = { disabled: true };
// Without a limit, a fast scroll leaves off-screen rows mounted and subscribed to the store.
const MAX_SPARE_ROW_COUNT = 8;

/**
 * A virtualized list with pull to refresh and the loading, failed, offline and empty states.
 * `query` is the result of `useQuery`; each of `items` has a `key` and a `type`.
 */
export function QueryList({
  ref,
  query,
  items,
  emptyState,
  placeholderShape,
  ...listProps
}) {
  const { colors } = useAppTheme();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useImperativeHandle(ref, () => listRef.current);
  const padding = {
    paddingTop: spacing.xs,
    paddingBottom: useBottomClearance(),
  };
  const refreshControl = (
    <RefreshControl
      refreshing={query.isRefreshing && query.data !== null}
      onRefresh={query.refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceFloating}
    />
  );

  if (!query.data || items.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.message, padding]}
      >
        {query.data ? (
          emptyState
        ) : (
          <QueryFallback query={query} placeholderShape={placeholderShape} />
        )}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 1 } });

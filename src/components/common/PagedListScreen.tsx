import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../store';
import { spacing } from '../../theme';
import { QueryPlaceholder } from './QueryPlaceholder';
import { usePullToRefresh } from './hooks/usePullToRefresh';
import { RefreshError } from './RefreshError';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { ShimmerCards } from './Shimmer';

const CARD_HEIGHT = 112;

interface PagedListScreenProps<Item> extends ScreenHeaderProps {
  /** The result of an RTK Query infinite query hook. */
  query: {
    currentData?: { pages: { items: Item[] }[] };
    error?: unknown;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    hasNextPage: boolean;
    fulfilledTimeStamp?: number;
    fetchNextPage: () => unknown;
    refetch: () => PromiseLike<unknown>;
  };
  renderItem: (item: Item) => ReactElement;
  /** The pages' items by default. */
  items?: Item[];
  emptyState: ReactElement;
  listHeader?: ReactNode;
  footer?: ReactNode;
}

/** A screen of one paged list, with its loading, empty, error and offline states. */
export function PagedListScreen<Item extends { id: string }>({
  query,
  items = query.currentData?.pages.flatMap((page) => page.items),
  renderItem,
  emptyState,
  listHeader,
  ...screenProps
}: PagedListScreenProps<Item>) {
  const { currentData: data, error, isFetching, refetch } = query;
  const isOffline = useIsOffline();
  const refreshControl = usePullToRefresh(refetch);

  function loadNextPage() {
    if (query.hasNextPage && !isFetching && !isOffline) {
      query.fetchNextPage();
    }
  }

  const placeholder = (
    <QueryPlaceholder
      error={error}
      onRetry={refetch}
      isRetrying={isFetching}
      cardHeights={[CARD_HEIGHT, CARD_HEIGHT, CARD_HEIGHT]}
    />
  );

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      cachedAtMs={data && query.fulfilledTimeStamp}
    >
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={styles.item}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          <View style={[styles.item, styles.header]}>
            {listHeader}
            {data && <RefreshError error={error} onRetry={refetch} />}
          </View>
        }
        ListEmptyComponent={data ? emptyState : placeholder}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ShimmerCards heights={[CARD_HEIGHT]} />
          ) : null
        }
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        // By default a new item would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[
          styles.list,
          !items?.length && styles.emptyList,
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
  emptyList: { flexGrow: 1 },
  item: { paddingBottom: spacing.md },
  header: { gap: spacing.md },
});

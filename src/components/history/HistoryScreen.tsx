import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileDown from 'lucide-react-native/icons/file-down';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/stack';
import { spacing } from '../../theme';
import {
  EmptyState,
  ErrorState,
  IconButton,
  LinkButton,
  QueryPlaceholder,
  RefreshError,
  Screen,
  ShimmerRows,
  useAnnouncement,
  useErrorMessage,
  usePullToRefresh,
} from '../common';
import { SavedReceiptsLink } from '../documents';
import { FilterChips } from './components/FilterChips';
import { HistoryList } from './components/HistoryList';
import { NoTransactions } from './components/NoTransactions';
import { SearchField } from './components/SearchField';
import { useHistoryFilter } from './hooks/useHistoryFilter';
import { useTransactionPages } from './hooks/useTransactionPages';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const getErrorMessage = useErrorMessage();
  const filters = useHistoryFilter();
  const query = useTransactionPages(filters.query);
  const refreshControl = usePullToRefresh(() =>
    query.refetch({ refetchCachedPages: true })
  );
  const pages = query.currentData?.pages ?? [];
  const hasRows = pages.some((page) => page.items.length > 0);
  const hasNoMatch = filters.query && query.currentData && !hasRows;
  useAnnouncement(hasNoMatch ? t('history.noMatchTitle') : undefined);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  // An empty result offers Clear filters itself.
  const canClear = filters.query && !hasNoMatch;

  const listHeader = (
    <>
      <View style={styles.link}>
        {!filters.query && <SavedReceiptsLink />}
        {canClear && (
          <LinkButton
            icon={X}
            label={t('history.filters.clear')}
            onPress={filters.clearFilters}
          />
        )}
      </View>
      <RefreshError
        error={query.currentData && !query.isFetchNextPageError && query.error}
        onRetry={query.refetch}
      />
    </>
  );

  function renderWithoutRows() {
    if (!query.currentData) {
      return (
        <QueryPlaceholder
          error={query.error}
          onRetry={query.refetch}
          isRetrying={query.isFetching}
          rowCount={8}
        />
      );
    }
    return filters.query ? (
      <EmptyState
        icon={SearchX}
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage')}
        action={{
          label: t('history.filters.clear'),
          onPress: filters.clearFilters,
        }}
      />
    ) : (
      <NoTransactions
        action={{
          label: t('home.addMoney'),
          onPress: () => navigation.navigate('AddMoney'),
        }}
      />
    );
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <ShimmerRows rowCount={2} />;
    }
    if (query.isFetchNextPageError) {
      return (
        <ErrorState
          message={getErrorMessage(query.error)}
          onRetry={loadNextPage}
        />
      );
    }
    // The end can be reached during a refetch, when no page can be requested.
    return query.hasNextPage ? (
      <LinkButton label={t('history.showMore')} onPress={loadNextPage} />
    ) : null;
  }

  return (
    <Screen
      isTab
      title={t('common.tabs.history')}
      isScrollable={false}
      cachedAtMs={query.currentData && query.fulfilledTimeStamp}
      headerAction={
        <View style={styles.actions}>
          <IconButton
            icon={ChartColumn}
            label={t('history.summary.title')}
            onPress={() => navigation.navigate('MonthlySummary')}
          />
          <IconButton
            icon={FileDown}
            label={t('documents.statement.title')}
            onPress={() => navigation.navigate('Statement')}
          />
        </View>
      }
    >
      <SearchField text={filters.searchText} onChange={filters.setSearchText} />
      <FilterChips filter={filters.filter} onChange={filters.setFilter} />
      {hasRows ? (
        <HistoryList
          // Another filter starts at the top of its list.
          key={JSON.stringify(filters.query)}
          pages={pages}
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          ListHeaderComponent={listHeader}
          ListFooterComponent={renderFooter()}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {listHeader}
          {renderWithoutRows()}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  link: { alignItems: 'flex-start' },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
});

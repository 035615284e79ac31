import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/stack';
import {
  ErrorState,
  LinkButton,
  RefreshError,
  Screen,
  ShimmerRows,
  useErrorMessage,
  usePullToRefresh,
} from '../common';
import { HistoryList } from './components/HistoryList';
import { NoTransactions } from './components/NoTransactions';
import { useTransactionPages } from './hooks/useTransactionPages';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const getErrorMessage = useErrorMessage();
  const query = useTransactionPages();
  const refreshControl = usePullToRefresh(query.refetch);
  const pages = query.data?.pages ?? [];
  const hasRows = pages.some((page) => page.items.length > 0);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  function renderContent() {
    if (!query.data) {
      return query.error ? (
        <ErrorState
          message={getErrorMessage(query.error)}
          onRetry={query.refetch}
          isRetrying={query.isFetching}
        />
      ) : (
        <ShimmerRows rowCount={8} />
      );
    }
    const refreshError = (
      <RefreshError
        error={!query.isFetchNextPageError && query.error}
        onRetry={query.refetch}
      />
    );
    if (!hasRows) {
      return (
        <>
          {refreshError}
          <NoTransactions
            action={{
              label: t('home.addMoney'),
              onPress: () => navigation.navigate('AddMoney'),
            }}
          />
        </>
      );
    }
    return (
      <HistoryList
        pages={pages}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        ListHeaderComponent={refreshError}
        ListFooterComponent={renderFooter()}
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
      isScrollable={!hasRows}
      cachedAtMs={query.data && query.fulfilledTimeStamp}
      refreshControl={refreshControl}
    >
      {renderContent()}
    </Screen>
  );
}

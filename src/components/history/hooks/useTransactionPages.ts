import { skipToken } from '@reduxjs/toolkit/query';
import { api, definePages, type TransactionPage } from '../../../api';
import { mergePages } from '../utils/mergePages';
import type { HistoryQuery } from './useHistoryFilter';

const FILTERED_CACHE_SECONDS = 60;

type Cursor = string | null;

const transactionPages = definePages('/v1/transactions', 'Wallet');

const pagedQuery = {
  ...transactionPages,
  infiniteQueryOptions: {
    ...transactionPages.infiniteQueryOptions,
    // A refetch costs one request, however many pages were loaded.
    refetchCachedPages: false,
  },
  // RTK Query calls `merge` for an infinite query too, but does not declare it.
  merge: mergePages,
};

const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTransactionPages: build.infiniteQuery<
      TransactionPage,
      HistoryQuery | void,
      Cursor
    >(pagedQuery),
    // Only the whole history stays for offline use; searches would fill the cache.
    listFilteredPages: build.infiniteQuery<
      TransactionPage,
      HistoryQuery | void,
      Cursor
    >({ ...pagedQuery, keepUnusedDataFor: FILTERED_CACHE_SECONDS }),
  }),
});

/** Pages the transactions that match `query`, or all of them without one. */
export function useTransactionPages(query?: HistoryQuery) {
  const allPages = historyApi.useListTransactionPagesInfiniteQuery();
  const filteredPages = historyApi.useListFilteredPagesInfiniteQuery(
    query ?? skipToken
  );
  return query ? filteredPages : allPages;
}

import { skipToken } from '@reduxjs/toolkit/query';
import { api, type TransactionPage } from '../../../api';
import { mergePages } from '../utils/mergePages';
import type { HistoryQuery } from './useHistoryFilter';

const FILTERED_CACHE_SECONDS = 60;

type Cursor = string | null;

// The generator emits no infinite queries; these page listTransactions.
const pagedQuery = {
  query: (request: { queryArg: HistoryQuery | void; pageParam: Cursor }) => ({
    url: '/v1/transactions',
    params: { ...request.queryArg, cursor: request.pageParam ?? undefined },
  }),
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (lastPage: TransactionPage) => lastPage.nextCursor,
    // A refetch costs one request, however many pages were loaded.
    refetchCachedPages: false,
  },
  // RTK Query calls `merge` for an infinite query too, but does not declare it.
  merge: mergePages,
  providesTags: ['Wallet' as const],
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

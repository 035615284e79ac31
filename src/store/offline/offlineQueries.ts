import type { Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { api } from '../../api';

export type ApiState = ReturnType<typeof api.reducer>;
export type CachedQueries = ApiState['queries'];
type CachedQuery = CachedQueries[string];

/**
 * The endpoints whose responses open offline, with the number of responses that
 * is stored for each. No other response reaches the device's storage.
 */
const MAX_RESPONSE_COUNTS: Partial<Record<string, number>> = {
  getCatalog: 1,
  getFeesAndLimits: 1,
  getHome: 1,
  getLoan: 10,
  getLoanOverview: 1,
  getMonthlySummary: 1,
  getPartnerDashboard: 1,
  getTransaction: 50,
  listBundles: 1,
  listNotificationPages: 1,
  listPaymentRequestPages: 2,
  listSavedRecipients: 1,
  listTransactionPages: 1,
};

export const MAX_STORED_ROW_COUNT = 300;

interface PagedData {
  pages: { items: unknown[] }[];
  pageParams: unknown[];
}

function getMaxResponseCount(query: CachedQuery): number {
  return MAX_RESPONSE_COUNTS[query?.endpointName ?? ''] ?? 0;
}

function isOfflineResponse(query: CachedQuery): boolean {
  return query?.data !== undefined && getMaxResponseCount(query) > 0;
}

function isPagedData(data: unknown): data is PagedData {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps whole pages, so that the last one's cursor continues the list. */
function truncatePages({ pages, pageParams }: PagedData): PagedData {
  let rowCount = 0;
  const storedPages = pages.filter(
    (page) => (rowCount += page.items.length) <= MAX_STORED_ROW_COUNT
  );
  return {
    pages: storedPages,
    pageParams: pageParams.slice(0, storedPages.length),
  };
}

/** Selects the newest responses of each endpoint, also after a failed refetch. */
export function selectStorableQueries(queries: CachedQueries): CachedQueries {
  const newestFirst = Object.entries(queries)
    .filter(([, query]) => isOfflineResponse(query))
    .sort(
      ([, left], [, right]) =>
        (right?.fulfilledTimeStamp ?? 0) - (left?.fulfilledTimeStamp ?? 0)
    );
  const responseCounts = new Map<string | undefined, number>();
  const storableQueries: CachedQueries = {};

  for (const [cacheKey, query] of newestFirst) {
    const responseCount = responseCounts.get(query?.endpointName) ?? 0;
    if (query && responseCount < getMaxResponseCount(query)) {
      responseCounts.set(query.endpointName, responseCount + 1);
      storableQueries[cacheKey] = {
        ...query,
        data: isPagedData(query.data) ? truncatePages(query.data) : query.data,
        status: QueryStatus.fulfilled,
        error: undefined,
      } as CachedQuery;
    }
  }
  return storableQueries;
}

export function hasNewOfflineResponse(
  queries: CachedQueries,
  previousQueries: CachedQueries
): boolean {
  return (
    queries !== previousQueries &&
    Object.entries(queries).some(([cacheKey, query]) => {
      const previous = previousQueries[cacheKey];
      return (
        isOfflineResponse(query) &&
        (query?.data !== previous?.data ||
          query?.fulfilledTimeStamp !== previous?.fulfilledTimeStamp)
      );
    })
  );
}

/**
 * RTK Query removes a response without subscribers when its tag is invalidated
 * and when the app regains focus, and has no option to keep it. An offline
 * response stays instead, and is refetched when its screen next mounts.
 */
export const retainOfflineResponses: Middleware<object, { api: ApiState }> =
  (store) => (next) => (action) => {
    const isOfflineRemoval =
      api.internalActions.removeQueryResult.match(action) &&
      isOfflineResponse(
        store.getState().api.queries[action.payload.queryCacheKey]
      );
    return isOfflineRemoval ? action : next(action);
  };

import { api, type TransactionPage } from '../../../api';

// The generator emits no infinite queries; this one pages listTransactions.
const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTransactionPages: build.infiniteQuery<
      TransactionPage,
      void,
      string | null
    >({
      query: ({ pageParam }) => ({
        url: '/v1/transactions',
        params: { cursor: pageParam ?? undefined },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
        // A refetch costs one request, however many pages were loaded.
        refetchCachedPages: false,
      },
      providesTags: ['Wallet'],
    }),
  }),
});

export const useTransactionPages =
  historyApi.useListTransactionPagesInfiniteQuery;

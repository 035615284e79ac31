import {
  api,
  type PaymentRequestPage,
  type PaymentRequestRole,
} from '../../../api';

// The generator emits no infinite queries; this one pages listPaymentRequests.
const requestsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPaymentRequestPages: build.infiniteQuery<
      PaymentRequestPage,
      PaymentRequestRole,
      string | null
    >({
      query: ({ queryArg: role, pageParam }) => ({
        url: '/v1/requests',
        params: { role, cursor: pageParam ?? undefined },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      providesTags: ['Wallet'],
    }),
  }),
});

export const useRequestPages =
  requestsApi.useListPaymentRequestPagesInfiniteQuery;

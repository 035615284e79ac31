import {
  api,
  definePages,
  type PaymentRequestPage,
  type PaymentRequestRole,
} from '../../../api';

const requestsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPaymentRequestPages: build.infiniteQuery<
      PaymentRequestPage,
      { role: PaymentRequestRole },
      string | null
    >(definePages('/v1/requests', 'Wallet')),
  }),
});

export const useRequestPages =
  requestsApi.useListPaymentRequestPagesInfiniteQuery;

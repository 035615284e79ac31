import { api } from '../../../api';

/** Reads the balance that Home keeps current, without a request. */
export function useCachedBalance(): number | undefined {
  return api.endpoints.getHome.useQueryState().data?.wallet.balance;
}

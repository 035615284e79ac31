import {
  api,
  isRefusal,
  toApiError,
  type ApiError,
  type PaymentSubmission,
  type Transaction,
} from '../../../api';
import type { AppThunk } from '../../../store';

export type PaymentOutcome =
  | { status: 'posted'; transaction: Transaction }
  | { status: 'refused'; error: ApiError }
  | { status: 'voided' }
  | { status: 'unknown' };

/** Caches the transaction, so that Result draws it without a request. */
function recordPosted(transaction: Transaction): AppThunk<PaymentOutcome> {
  return (dispatch) => {
    dispatch(
      api.util.upsertQueryEntries([
        {
          endpointName: 'getTransaction',
          arg: { id: transaction.id },
          value: transaction,
        },
      ])
    );
    return { status: 'posted', transaction };
  };
}

export function postPayment(
  key: string,
  paymentSubmission: PaymentSubmission
): AppThunk<Promise<PaymentOutcome>> {
  return async (dispatch) => {
    const response = await dispatch(
      api.endpoints.createPayment.initiate(
        { 'Idempotency-Key': key, paymentSubmission },
        { track: false }
      )
    );
    if (response.data?.id) {
      return dispatch(recordPosted(response.data));
    }
    const error = toApiError(response.error);
    if (error.code === 'idempotency_key_voided') {
      return { status: 'voided' };
    }
    // A reused key has a transaction, which resolvePaymentKey returns.
    return isRefusal(error) && error.code !== 'idempotency_key_reused'
      ? { status: 'refused', error }
      : { status: 'unknown' };
  };
}

export function resolvePaymentKey(
  key: string
): AppThunk<Promise<PaymentOutcome>> {
  return async (dispatch) => {
    const { data } = await dispatch(
      api.endpoints.getPaymentOrVoidKey.initiate(
        { 'Idempotency-Key': key },
        { track: false }
      )
    );
    // A proxy's HTML page or a truncated body has status 200 but is a string.
    if (typeof data !== 'object' || data === null) {
      return { status: 'unknown' };
    }
    return data.transaction
      ? dispatch(recordPosted(data.transaction))
      : { status: 'voided' };
  };
}

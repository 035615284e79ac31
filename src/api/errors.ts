import type { AxiosResponse } from 'axios';
import type { Error as ErrorBody, ErrorCode } from './generated';

/** The server's codes, plus two that only the app produces. */
export type ApiErrorCode = ErrorCode | 'api_unreachable' | 'unknown_error';

export interface ApiError {
  code: ApiErrorCode;
  params: Record<string, unknown>;
  /** Absent when no response arrived. */
  httpStatus?: number;
}

export const UNREACHABLE_ERROR: ApiError = {
  code: 'api_unreachable',
  params: {},
};

const GATEWAY_FAILURE_STATUSES = [502, 503, 504];

function hasCodeAndParams(value: unknown): value is ErrorBody {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    'params' in value
  );
}

/** Normalizes a hook's `error`, an `unwrap()` rejection or a quote's refusal. */
export function toApiError(error: unknown): ApiError {
  return hasCodeAndParams(error)
    ? error
    : { code: 'unknown_error', params: {} };
}

export function parseErrorResponse({ status, data }: AxiosResponse): ApiError {
  // A proxy answers with these statuses, and its own body, when the API is down.
  if (GATEWAY_FAILURE_STATUSES.includes(status) && !hasCodeAndParams(data)) {
    return { ...UNREACHABLE_ERROR, httpStatus: status };
  }
  const { code, params } = toApiError(data);
  return { code, params: params ?? {}, httpStatus: status };
}

/**
 * Whether the server definitely rejected the request. After any other error,
 * the request may have taken effect.
 */
export function isRefusal({ code, httpStatus }: ApiError): boolean {
  return (
    code !== 'unknown_error' && httpStatus !== undefined && httpStatus < 500
  );
}

import { createAction } from '@reduxjs/toolkit';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { type ApiError, parseErrorResponse, UNREACHABLE_ERROR } from './errors';
import { createAuthorizationHeader } from './httpClient';

/** The part of the store's thunk argument that requests use. */
export interface ApiContext {
  httpClient: AxiosInstance;
  sessionTokens: { getToken(): string | null };
}

interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'timeout' | 'onDownloadProgress'
> {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
}

type ApiResult = { data: unknown; error?: never } | { error: ApiError };

/** A request ended; the payload says whether the API answered it. */
export const apiReachabilityObserved = createAction<boolean>(
  'request/reachabilityObserved'
);

/** The server rejected the current session token. */
export const sessionRejected = createAction('request/sessionRejected');

async function sendRequest(
  httpClient: AxiosInstance,
  { body, headers, ...request }: ApiRequest,
  sessionToken: string | null,
  signal: AbortSignal
): Promise<ApiResult> {
  try {
    const response = await httpClient.request({
      ...request,
      data: body,
      headers: { ...headers, ...createAuthorizationHeader(sessionToken) },
      signal,
    });
    return response.status < 300
      ? { data: response.data }
      : { error: parseErrorResponse(response) };
  } catch {
    return { error: UNREACHABLE_ERROR };
  }
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { dispatch, extra, signal }
) => {
  const { httpClient, sessionTokens } = extra as ApiContext;
  const sessionToken = sessionTokens.getToken();
  const result = await sendRequest(httpClient, request, sessionToken, signal);

  if (!signal.aborted) {
    dispatch(apiReachabilityObserved(result.error?.code !== 'api_unreachable'));
  }
  // A late response for an earlier session must not end the current one.
  const isCurrentSession =
    sessionToken !== null && sessionToken === sessionTokens.getToken();
  if (result.error?.code === 'session_expired' && isCurrentSession) {
    dispatch(sessionRejected());
  }
  return result;
};

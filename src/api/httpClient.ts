import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

/** Creates a client that rejects only when no response arrives. */
export function createHttpClient(
  apiUrl: string,
  adapter: AxiosAdapter
): AxiosInstance {
  return axios.create({
    adapter,
    baseURL: apiUrl,
    // Android's HTTP client would keep responses on disk after sign-out.
    headers: { 'Cache-Control': 'no-store' },
    paramsSerializer: { indexes: null },
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
}

export function createAuthorizationHeader(sessionToken: string | null) {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

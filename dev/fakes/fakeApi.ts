import { type AxiosAdapter, AxiosError } from 'axios';
import type { ErrorCode } from '../../src/api';

/** A method and a path, such as `GET /v1/home`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface FakeRequest {
  route: string;
  body: unknown;
  params: unknown;
  headers: Record<string, unknown>;
}

interface FakeResponse {
  status: number;
  data: unknown;
}

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

/**
 * An in-memory HTTP adapter for Jest. A route without a handler answers
 * `not_found`, and a handler that throws is a request without a response.
 */
export function createFakeApi() {
  const handlers = new Map<string, Handler>();
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const handler = handlers.get(request.route);
    const response = handler
      ? await handler(request)
      : createErrorResponse('not_found', {}, 404);
    return { ...response, config, headers: {}, statusText: '' };
  };

  function setHandler(route: Route, handler: Handler) {
    handlers.set(route, handler);
  }

  return {
    adapter,
    setHandler,
    getRequests: (route: Route) =>
      requests.filter((request) => request.route === route),
    setResponse(route: Route, data: unknown = '') {
      setHandler(route, () => ({ status: 200, data }));
    },
    setError(route: Route, code: ErrorCode, params = {}, status = 422) {
      setHandler(route, () => createErrorResponse(code, params, status));
    },
    setTimedOut(route: Route) {
      setHandler(route, () => {
        throw new AxiosError(`${route} timed out`, AxiosError.ECONNABORTED);
      });
    },
  };
}

function createErrorResponse(code: ErrorCode, params: object, status: number) {
  return { status, data: { code, message: code, params } };
}

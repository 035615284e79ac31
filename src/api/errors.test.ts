import { renderHookWithProviders } from '../../dev/testing';
import { api, isRefusal, toApiError } from '.';

async function requestHome(status: number, data: unknown) {
  const { services, store, unmount } = await renderHookWithProviders(
    () => null
  );
  unmount();
  services.fakeApi.setHandler('GET /v1/home', () => ({ status, data }));
  const { error } = await store.dispatch(api.endpoints.getHome.initiate());
  return toApiError(error);
}

function createErrorBody(code: string) {
  return { code, message: code, params: { retryAfterSeconds: 60 } };
}

it("keeps the server's code and params", async () => {
  expect(await requestHome(429, createErrorBody('rate_limited'))).toEqual({
    code: 'rate_limited',
    params: { retryAfterSeconds: 60 },
    httpStatus: 429,
  });
});

it.each([
  [422, createErrorBody('wallet_frozen'), 'wallet_frozen', true],
  [500, createErrorBody('internal_error'), 'internal_error', false],
  [503, createErrorBody('sms_unavailable'), 'sms_unavailable', false],
  [502, '<h1>Bad Gateway</h1>', 'api_unreachable', false],
  [408, '<h1>Request Timeout</h1>', 'unknown_error', false],
])(
  'status %d with %j gives %s (refusal: %s)',
  async (status, body, code, refusal) => {
    const error = await requestHome(status, body);

    expect({ code: error.code, refusal: isRefusal(error) }).toEqual({
      code,
      refusal,
    });
  }
);

it('maps a thrown exception to unknown_error', () => {
  expect(toApiError(new TypeError('undefined')).code).toBe('unknown_error');
});

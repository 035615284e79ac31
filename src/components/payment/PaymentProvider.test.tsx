import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  createHome,
  pressButton,
  testUser,
  type FakeServices,
} from '../../../dev/testing';
import {
  airtimePurchase,
  createPaymentServices,
  KEY_RESOLUTIONS,
  openAirtimeConfirm,
  PAYMENTS,
  renderApp,
  submitPin,
  typeOnKeypad,
} from '../../../dev/testing/payment';
import { signOut } from '../../store';

const CHECKING = 'Checking your payment. Don’t pay again.';
const KEY_ITEM = `unresolvedPaymentKey:${testUser.id}`;

jest.useFakeTimers();

let services: FakeServices;

beforeEach(() => {
  services = createPaymentServices();
});

afterEach(() => jest.restoreAllMocks());

function getSentKeys(route: typeof PAYMENTS | typeof KEY_RESOLUTIONS) {
  return services.fakeApi
    .getRequests(route)
    .map((request) => request.headers['Idempotency-Key']);
}

async function payAirtime() {
  const app = await renderApp(services);
  await openAirtimeConfirm();
  await submitPin();
  return app;
}

async function leavePaymentUnresolved() {
  services.fakeApi.setError(PAYMENTS, 'internal_error', {}, 500);
  services.fakeApi.setError(KEY_RESOLUTIONS, 'internal_error', {}, 500);
  const app = await payAirtime();
  await screen.findByText(CHECKING);
  return app;
}

/** Delays the payment's response until the returned function is called. */
function deferPaymentResponse() {
  let respond = (_status: number, _data: unknown) => {};
  services.fakeApi.setHandler(
    PAYMENTS,
    () =>
      new Promise((resolve) => {
        respond = (status, data) => resolve({ status, data });
      })
  );
  return (status: number, data: unknown) =>
    act(async () => respond(status, data));
}

test('stores the key before it sends the payment', async () => {
  let keyAtRequest: string | undefined;
  services.fakeApi.setHandler(PAYMENTS, () => {
    keyAtRequest = services.storage.items.get(KEY_ITEM);
    return { status: 201, data: airtimePurchase };
  });

  await payAirtime();
  await screen.findByText('Airtime sent');

  expect(getSentKeys(PAYMENTS)).toEqual([keyAtRequest]);
  expect(services.storage.items.has(KEY_ITEM)).toBe(false);
});

test('sends nothing when the key cannot be stored', async () => {
  const { setItem } = services.storage;
  services.storage.setItem = (name, value) =>
    name === KEY_ITEM
      ? Promise.reject(new Error('disk full'))
      : setItem(name, value);

  await payAirtime();

  expect(await screen.findByText(/nothing was sent/)).toBeVisible();
  expect(getSentKeys(PAYMENTS)).toEqual([]);
});

test('keeps one key for a Confirm after a wrong PIN', async () => {
  services.fakeApi.setError(PAYMENTS, 'pin_incorrect', { attemptsLeft: 4 });
  await payAirtime();
  await screen.findByText('Wrong PIN. 4 attempts left.');
  services.fakeApi.setResponse(PAYMENTS, airtimePurchase);

  await typeOnKeypad('78902');
  await screen.findByText('Airtime sent');

  const [firstKey] = getSentKeys(PAYMENTS);
  expect(getSentKeys(PAYMENTS)).toEqual([firstKey, firstKey]);
});

test('shows the result of a payment whose response was lost', async () => {
  services.fakeApi.setTimedOut(PAYMENTS);
  services.fakeApi.setResponse(KEY_RESOLUTIONS, {
    transaction: airtimePurchase,
  });

  await payAirtime();

  expect(await screen.findByText('Airtime sent')).toBeVisible();
  expect(getSentKeys(PAYMENTS)).toEqual(getSentKeys(KEY_RESOLUTIONS));
});

test('retries the resolution until the server voids the key', async () => {
  await leavePaymentUnresolved();

  services.fakeApi.setResponse(KEY_RESOLUTIONS, {});

  expect(await screen.findByText('No money moved')).toBeVisible();
  expect(services.storage.items.has(KEY_ITEM)).toBe(false);
});

test('does not take a proxy page for a voided key', async () => {
  await leavePaymentUnresolved();
  services.fakeApi.setResponse(KEY_RESOLUTIONS, '<html>Buy data</html>');
  const requestCount = getSentKeys(KEY_RESOLUTIONS).length;

  await waitFor(() =>
    expect(getSentKeys(KEY_RESOLUTIONS).length).toBeGreaterThan(
      requestCount + 1
    )
  );

  expect(screen.getByText(CHECKING)).toBeVisible();
});

test('blocks a new payment while a key is unresolved', async () => {
  await leavePaymentUnresolved();

  await pressButton('Back to Home');
  await openAirtimeConfirm();

  expect(
    await screen.findByRole('button', { name: /^Pay 1,000/ })
  ).toBeDisabled();
  expect(screen.getByText(/still checking your last payment/)).toBeVisible();
});

test('resolves the key after a sign-out and a restart', async () => {
  const { store, unmount } = await leavePaymentUnresolved();
  await act(() => store.dispatch(signOut()));
  unmount();
  services.fakeApi.setResponse(KEY_RESOLUTIONS, {
    transaction: airtimePurchase,
  });

  await renderApp(services);

  expect(await screen.findByText('Airtime sent')).toBeVisible();
  expect(getSentKeys(PAYMENTS)).toHaveLength(1);
});

test('leaves another user’s key untouched', async () => {
  const otherUser = { ...testUser, id: 'other-user' };
  services.fakeApi.setResponse('GET /v1/home', {
    ...createHome(5_000),
    user: otherUser,
  });
  services.storage.items.set(KEY_ITEM, 'unresolved-key');

  await renderApp(services, otherUser);
  await openAirtimeConfirm();
  await submitPin();
  await screen.findByText('Airtime sent');

  expect(getSentKeys(KEY_RESOLUTIONS)).toEqual([]);
  expect(services.storage.items.get(KEY_ITEM)).toBe('unresolved-key');
});

describe('Android Back', () => {
  let listeners: (() => boolean | null | undefined)[];

  beforeEach(() => {
    listeners = [];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_name, handler) => {
        const listener = handler as () => boolean;
        listeners.unshift(listener);
        return {
          remove: () => {
            listeners = listeners.filter((other) => other !== listener);
          },
        };
      });
  });

  function pressBack() {
    return act(async () => listeners.some((listener) => listener()));
  }

  async function goBackDuringRequest() {
    const respond = deferPaymentResponse();
    await payAirtime();
    await waitFor(() => expect(getSentKeys(PAYMENTS)).toHaveLength(1));
    await pressBack();
    return respond;
  }

  test('goes Home from the receipt', async () => {
    await payAirtime();
    await screen.findByText('Airtime sent');

    await pressBack();

    expect(screen.getByText('Wallet balance')).toBeVisible();
    expect(getSentKeys(PAYMENTS)).toHaveLength(1);
  });

  test('goes Home during the request, and the result still appears', async () => {
    const respond = await goBackDuringRequest();
    expect(screen.getByText('Wallet balance')).toBeVisible();

    await respond(201, airtimePurchase);

    expect(await screen.findByText('Airtime sent')).toBeVisible();
    expect(getSentKeys(PAYMENTS)).toHaveLength(1);
  });

  test('does not hide a refusal that arrives afterwards', async () => {
    const respond = await goBackDuringRequest();

    await respond(422, { code: 'pin_incorrect', params: { attemptsLeft: 4 } });

    expect(await screen.findByText('No money moved')).toBeVisible();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  renderWithProviders,
  type FakeServices,
} from '../../../dev/testing';
import { createPaymentServices } from '../../../dev/testing/payment';
import { RootNavigator } from '../../navigation';
import {
  createPurchaseStore,
  type StoredPurchase,
} from './utils/purchaseStore';

const PURCHASES = 'POST /v1/guest/purchase';

async function openGuestConfirm(services: FakeServices) {
  services.fakeApi.setResponse('POST /v1/guest/quotes', {
    recipient: { account: '+250780000123' },
    amount: 500,
    fee: 0,
    total: 500,
  });
  await renderWithProviders(<RootNavigator />, { services });
  await pressButton('Buy without account');
  await pressButton(/^Airtime/);
  await fireEvent.changeText(
    screen.getByLabelText('Phone number'),
    '0780000123'
  );
  await pressButton('Continue');
  await pressButton('500');
  await pressButton('Continue');
  await screen.findByText('Who pays?');
  await pressButton('Continue');
  await screen.findByRole('button', { name: /^Pay 500/ });
}

async function payForAirtime(services: FakeServices) {
  await openGuestConfirm(services);
  await pressButton(/^Pay 500/);
}

function storePurchase(
  services: FakeServices,
  fields: Partial<StoredPurchase> = {}
) {
  return createPurchaseStore(services.storage).addPurchase({
    key: 'earlier-key',
    type: 'airtime',
    account: '+250780000123',
    amount: 500,
    createdAt: new Date().toISOString(),
    isDismissed: true,
    ...fields,
  });
}

test('sends nothing if the key cannot be stored', async () => {
  const services = createPaymentServices();
  const { setItem } = services.storage;
  services.storage.setItem = (name, value) =>
    name === 'guestPurchases'
      ? Promise.reject(new Error('storage is full'))
      : setItem(name, value);

  await payForAirtime(services);

  expect(await screen.findByText(/couldn’t save this payment/)).toBeVisible();
  expect(services.fakeApi.getRequests(PURCHASES)).toHaveLength(0);
});

test('shows a refusal on Confirm and keeps no key', async () => {
  const services = createPaymentServices();
  services.fakeApi.setError(
    PURCHASES,
    'rate_limited',
    { retryAfterSeconds: 300 },
    429
  );

  await payForAirtime(services);

  expect(await screen.findByText(/5 minutes/)).toBeVisible();
  expect(await createPurchaseStore(services.storage).listPurchases()).toEqual(
    []
  );
});

test('warns about the same purchase within five minutes', async () => {
  const services = createPaymentServices();
  await storePurchase(services);

  await openGuestConfirm(services);

  expect(screen.getByText(/Continue only to pay twice/)).toBeVisible();
});

test('does not warn about a purchase that failed', async () => {
  const services = createPaymentServices();
  await storePurchase(services, { hasFailed: true });

  await openGuestConfirm(services);

  expect(screen.queryByText(/Continue only to pay twice/)).toBeNull();
});

test('a restart reopens an unresolved purchase that is not the newest', async () => {
  const services = createPaymentServices();
  await storePurchase(services, { isDismissed: false });
  await storePurchase(services, { key: 'newer-key' });

  await renderWithProviders(<RootNavigator />, { services });

  expect(await screen.findByText(/Checking your payment/)).toBeVisible();
});

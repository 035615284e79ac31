import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders, type FakeServices } from '../../../dev/testing';
import {
  createPaymentServices,
  pressButton,
} from '../../../dev/testing/payment';
import { RootNavigator } from '../../navigation';
import { createPurchaseStore } from './utils/purchaseStore';

const PURCHASES = 'POST /v1/guest/purchase';

async function payForAirtime(services: FakeServices) {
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
  await pressButton(/^Pay 500/);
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

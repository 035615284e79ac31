import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing';
import type { FakeServices } from '../../../dev/testing';
import {
  createPaymentServices,
  createQuote,
  openAirtimeConfirm,
  PAYMENTS,
  QUOTES,
  renderApp,
  submitPin,
} from '../../../dev/testing/payment';
import type { Notification, PaymentDetails, Quote } from '../../api';

jest.useFakeTimers();

let services: FakeServices;

beforeEach(() => {
  services = createPaymentServices();
});

function setQuote(fee: number, refusal?: Quote['refusal']) {
  services.fakeApi.setHandler(QUOTES, ({ body }) => ({
    status: 200,
    data: { ...createQuote(body as PaymentDetails, fee), refusal },
  }));
}

async function renderConfirm() {
  await renderApp(services);
  await openAirtimeConfirm();
}

test('shows the total and the balance after it from one quote', async () => {
  setQuote(20);

  await renderConfirm();

  expect(
    await screen.findByRole('button', { name: 'Pay 1,020 RWF' })
  ).toBeEnabled();
  expect(screen.getByText('Balance after: 3,980 RWF')).toBeVisible();
  expect(services.fakeApi.getRequests(QUOTES)).toHaveLength(1);
});

test('blocks a refused payment before the PIN', async () => {
  setQuote(0, { code: 'wallet_frozen', message: '', params: {} });

  await renderConfirm();

  expect(await screen.findByText(/Your wallet is frozen/)).toBeVisible();
  expect(screen.getByRole('button', { name: /^Pay/ })).toBeDisabled();
});

test('offers at least the minimum top-up for a short balance', async () => {
  setQuote(0, {
    code: 'insufficient_balance',
    message: '',
    params: { missingAmount: 30 },
  });
  await renderConfirm();
  await screen.findByText(/Add 30 RWF to make this payment/);

  await pressButton('Add money');

  expect(await screen.findByTestId('entered-amount')).toHaveTextContent(
    '100 RWF'
  );
});

test('quotes again when the total changed', async () => {
  await renderConfirm();
  await screen.findByRole('button', { name: 'Pay 1,000 RWF' });
  setQuote(20);
  services.fakeApi.setError(PAYMENTS, 'total_changed', { totalAmount: 1_020 });

  await submitPin();

  expect(
    await screen.findByRole('button', { name: 'Pay 1,020 RWF' })
  ).toBeEnabled();
  expect(screen.getByText(/The total is now 1,020 RWF/)).toBeVisible();
});

test('recovers from a failed quote with Try again', async () => {
  services.fakeApi.setError(QUOTES, 'internal_error', {}, 500);
  await renderConfirm();
  await screen.findByText(/Something went wrong on our side/);
  setQuote(0);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /^Pay/ })).toBeEnabled();
});

test('disables the payment offline', async () => {
  await renderConfirm();
  const button = await screen.findByRole('button', { name: /^Pay/ });

  act(() => services.network.setValue(false));

  expect(button).toBeDisabled();
});

test('keeps the duplicate warning beside the refusal of an attempt', async () => {
  services.fakeApi.setHandler(QUOTES, ({ body }) => ({
    status: 200,
    data: { ...createQuote(body as PaymentDetails), isPossibleDuplicate: true },
  }));
  services.fakeApi.setError(PAYMENTS, 'total_changed', { totalAmount: 1_020 });
  await renderConfirm();

  await submitPin();

  await screen.findByText(/The total is now/);
  expect(await screen.findByText(/Continue only to pay twice/)).toBeVisible();
});

test('closes the PIN sheet when a notification opens another screen', async () => {
  await renderConfirm();
  await pressButton(/^Pay/);
  await screen.findByText(/Enter your PIN to pay/);

  await act(async () => services.notificationDisplay.press({} as Notification));

  await waitFor(() =>
    expect(screen.queryByText(/Enter your PIN to pay/)).toBeNull()
  );
});

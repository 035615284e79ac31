import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createHome,
  pressButton,
  testUser,
  type FakeServices,
} from '../../../dev/testing';
import {
  airtimePurchase,
  createPaymentServices,
  renderApp,
} from '../../../dev/testing/payment';
import type { Transaction } from '../../api';

const TRANSACTION = `GET /v1/transactions/${airtimePurchase.id}` as const;
const TOKEN = '58241093774620813569';

jest.useFakeTimers();

let services: FakeServices;

beforeEach(() => {
  services = createPaymentServices();
  // Unanswered, so that the screen can only draw Home's cached row.
  services.fakeApi.setHandler(TRANSACTION, () => new Promise(() => {}));
});

async function openFromHome(fields: Partial<Transaction>) {
  services.fakeApi.setResponse('GET /v1/home', {
    ...createHome(5_000),
    recentTransactions: [{ ...airtimePurchase, ...fields }],
  });
  await renderApp(services);
  const row = await screen.findByTestId('transaction-row');
  await act(async () => fireEvent.press(row));
}

function openElectricityReceipt(tokens: string[], resendsLeft = 3) {
  return openFromHome({
    type: 'electricity',
    electricity: {
      tokens,
      units: '19.0',
      smsPhone: testUser.phone,
      resendsLeft,
    },
  });
}

test('opens from the cached row, with the time in Kigali', async () => {
  await openFromHome({});

  expect(screen.getByText('10 Jan 2027, 19:00')).toBeVisible();
});

test('says why a payment failed and where the money is', async () => {
  await openFromHome({
    status: 'failed',
    failureReason: 'account_not_found',
    fee: 20,
  });

  expect(
    screen.getByText(
      'The provider doesn’t know this number. Your 1,020 RWF is back in your wallet.'
    )
  ).toBeVisible();
});

test('says where the money of a reversed payment is', async () => {
  await openFromHome({ status: 'reversed' });

  expect(screen.getByText(/cancelled, and the money is back/)).toBeVisible();
});

test('polls a pending payment until it settles', async () => {
  const responses = [{ ...airtimePurchase, status: 'pending' }];
  services.fakeApi.setHandler(TRANSACTION, () => ({
    status: 200,
    data: responses.shift() ?? airtimePurchase,
  }));

  await openFromHome({ status: 'pending' });

  expect(screen.getByText('Processing your payment')).toBeVisible();
  expect(await screen.findByText('Airtime sent')).toBeVisible();
});

test('numbers three tokens in entry order', async () => {
  await openElectricityReceipt(['1'.repeat(20), '2'.repeat(20), TOKEN]);

  expect(screen.getByText('Token 3 of 3')).toBeVisible();
  expect(screen.getAllByTestId('electricity-token')[2]).toHaveTextContent(
    '5824 1093 7746 2081 3569'
  );
});

test('copies the token without spaces', async () => {
  await openElectricityReceipt([TOKEN]);

  await pressButton('Copy');

  expect(await services.clipboard.readText()).toBe(TOKEN);
});

test('offers no Resend when none is left', async () => {
  await openElectricityReceipt([TOKEN], 0);

  expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull();
});

test('offers a new code for an expired cash-out', async () => {
  await openFromHome({
    type: 'cashout',
    status: 'failed',
    failureReason: 'cashout_expired',
  });

  expect(screen.getByRole('button', { name: 'Get a new code' })).toBeEnabled();
});

import type { Catalog, PaymentDetails, Quote, User } from '../../src/api';
import { RootNavigator } from '../../src/navigation';
import {
  createFakeServices,
  createHome,
  pressButton,
  renderWithProviders,
  testUser,
  type FakeServices,
} from '.';
import { createTransaction } from './createTransaction';

export const PAYMENTS = 'POST /v1/payments';
export const QUOTES = 'POST /v1/quotes';
export const KEY_RESOLUTIONS = 'POST /v1/payment-key-resolutions';

const BALANCE = 5_000;

const catalog: Catalog = {
  networks: [
    { code: 'netA', label: 'Network A', prefixes: ['078', '079'] },
    { code: 'netB', label: 'Network B', prefixes: ['072', '073'] },
  ],
  amountRanges: [
    { type: 'topup', minAmount: 100, maxAmount: 2_000_000 },
    { type: 'airtime', minAmount: 100, maxAmount: 100_000 },
    { type: 'electricity', minAmount: 500, maxAmount: 10_000_000 },
  ],
  support: { phone: '+250780000000', email: 'support@agaseke.example' },
};

export const airtimePurchase = createTransaction({
  network: 'netA',
  createdAt: '2027-01-10T17:00:00Z',
});

export function createQuote(
  { target, amount }: PaymentDetails,
  fee = 0
): Quote {
  const isCredit = target.type === 'topup';
  const total = amount + fee;
  return {
    recipient: { account: target.account, network: target.network },
    direction: isCredit ? 'in' : 'out',
    amount,
    fee,
    total,
    balance: BALANCE,
    balanceAfter: isCredit ? BALANCE + amount : BALANCE - total,
  };
}

/** Services whose API quotes any payment and answers it with `airtimePurchase`. */
export function createPaymentServices(): FakeServices {
  const services = createFakeServices();
  const { fakeApi } = services;
  fakeApi.setResponse('GET /v1/health');
  fakeApi.setResponse('GET /v1/home', createHome(BALANCE));
  fakeApi.setResponse('GET /v1/catalog', catalog);
  fakeApi.setHandler(QUOTES, ({ body }) => ({
    status: 200,
    data: createQuote(body as PaymentDetails),
  }));
  fakeApi.setResponse(PAYMENTS, airtimePurchase);
  fakeApi.setResponse(
    `GET /v1/transactions/${airtimePurchase.id}`,
    airtimePurchase
  );
  return services;
}

export function renderApp(services: FakeServices, user: User = testUser) {
  return renderWithProviders(<RootNavigator />, { services, user });
}

export async function typeOnKeypad(digits: string) {
  for (const digit of digits) {
    await pressButton(digit);
  }
}

/** Goes from Home to the Confirm of 1,000 RWF of own airtime. */
export async function openAirtimeConfirm() {
  await pressButton('Airtime');
  await pressButton('1,000');
  await pressButton('Continue');
}

export async function submitPin() {
  await pressButton(/^(Pay|Add) \d/);
  await typeOnKeypad('78901');
}

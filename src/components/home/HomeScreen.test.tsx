import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeServices, createHome } from '../../../dev/testing';
import { renderTabScreen } from '../../../dev/testing/renderTabScreen';
import { createTransaction } from '../../../dev/testing/createTransaction';
import type { Home } from '../../api';
import { HomeScreen } from './HomeScreen';

async function renderHome(overrides: Partial<Home> = {}) {
  const services = createFakeServices();
  services.fakeApi.setResponse('GET /v1/home', {
    ...createHome(5000),
    ...overrides,
  });
  const app = await renderTabScreen(HomeScreen, services);
  await screen.findByTestId('wallet-balance');
  return app;
}

async function renderFailedHome() {
  const services = createFakeServices();
  services.fakeApi.setError('GET /v1/home', 'internal_error', {}, 500);
  await renderTabScreen(HomeScreen, services);
  await screen.findByText(/went wrong on our side/);
  return services;
}

test('a new wallet shows 0 RWF and the empty message', async () => {
  await renderHome({ wallet: { balance: 0, status: 'active' } });

  expect(screen.getByTestId('wallet-balance')).toHaveTextContent('0 RWF');
  expect(screen.getByText('No transactions yet')).toBeOnTheScreen();
});

test('an unknown balance is not shown as 0', async () => {
  await renderFailedHome();

  expect(screen.getByText('Balance unavailable')).toBeOnTheScreen();
  expect(screen.queryByTestId('wallet-balance')).toBeNull();
});

test('Try again loads the balance after an error', async () => {
  const services = await renderFailedHome();
  services.fakeApi.setResponse('GET /v1/home', createHome(5000));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('5,000 RWF')).toBeOnTheScreen();
});

test('hiding the balance hides the row amounts too', async () => {
  await renderHome({ recentTransactions: [createTransaction()] });

  fireEvent.press(screen.getByRole('button', { name: 'Hide balance' }));

  expect(screen.queryByText(/5,000|1,000/)).toBeNull();
  expect(screen.getAllByLabelText('Amount hidden')).toHaveLength(2);
});

test.each([
  [{ fee: 20 }, '−1,020'],
  [{ type: 'topup', direction: 'in' }, '+1,000'],
  [{ status: 'failed' }, '1,000'],
] as const)('a row with %j shows %s', async (overrides, expected) => {
  await renderHome({ recentTransactions: [createTransaction(overrides)] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the last electricity token opens with one tap', async () => {
  const { navigation } = await renderHome({
    lastElectricityPurchase: createTransaction({
      id: 'purchase',
      type: 'electricity',
    }),
  });

  fireEvent.press(screen.getByText('Last electricity token'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Result',
    params: { transactionId: 'purchase' },
  });
});

test('a frozen wallet shows a notice', async () => {
  await renderHome({ wallet: { balance: 0, status: 'frozen' } });

  expect(screen.getByText(/Your wallet is frozen/)).toBeOnTheScreen();
});

test('a capped wallet shows the limit and its end', async () => {
  const pinResetCap = { limitAmount: 20000, endsAt: '2027-01-11T06:12:00Z' };
  await renderHome({ wallet: { balance: 0, status: 'active', pinResetCap } });

  expect(
    screen.getByText(/20,000 RWF a day until 11 Jan 2027, 08:12/)
  ).toBeOnTheScreen();
});

test('a refresh that times out keeps the balance, under the offline banner', async () => {
  const { services } = await renderHome();
  services.fakeApi.setTimedOut('GET /v1/home');
  services.fakeApi.setTimedOut('GET /v1/health');

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(
    await screen.findByText(/offline.*saved at \d\d:\d\d/)
  ).toBeOnTheScreen();
  expect(screen.getByText('5,000 RWF')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createHome, pressButton } from '../../../dev/testing';
import { createTransaction } from '../../../dev/testing/createTransaction';
import { createPaymentServices, renderApp } from '../../../dev/testing/payment';
import type { Transaction } from '../../api';

const NOTICE = /^1,000\sRWF received from Eric Mugisha/;

const transfer = createTransaction({
  type: 'transfer',
  direction: 'in',
  counterpartyName: 'Eric Mugisha',
});

jest.useFakeTimers();

async function openReceive(initialTransactions: Transaction[]) {
  const services = createPaymentServices();
  const setTransactions = (recentTransactions: Transaction[]) =>
    services.fakeApi.setResponse('GET /v1/home', {
      ...createHome(5_000),
      recentTransactions,
    });
  setTransactions(initialTransactions);
  await renderApp(services);
  await screen.findByText(/^5,000/);
  await pressButton('Receive');

  /** Delivers `transactions` by a live update. */
  async function deliverTransactions(transactions: Transaction[]) {
    setTransactions(transactions);
    await act(async () => {
      services.push.emitEvent({ changedTags: ['Wallet'] });
      await jest.advanceTimersByTimeAsync(1_000);
    });
  }

  return { setTransactions, deliverTransactions };
}

test('names a transfer that arrives while the code is shown', async () => {
  const { deliverTransactions } = await openReceive([]);

  await deliverTransactions([transfer]);

  expect(await screen.findByText(NOTICE)).toBeVisible();
});

test('omits a transfer that arrived earlier', async () => {
  const { deliverTransactions } = await openReceive([transfer]);

  await deliverTransactions([createTransaction({ id: 'airtime' }), transfer]);

  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('pull to refresh finds a transfer without a live update', async () => {
  const { setTransactions } = await openReceive([]);
  setTransactions([transfer]);

  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1)!;
  await act(async () => fireEvent(refreshControl, 'refresh'));

  expect(await screen.findByText(NOTICE)).toBeVisible();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices, pressButton } from '../../../dev/testing';
import { renderTabScreen } from '../../../dev/testing/renderTabScreen';
import { createTransaction } from '../../../dev/testing/createTransaction';
import type { TransactionPage } from '../../api';
import { HistoryScreen } from './HistoryScreen';

const ROUTE = 'GET /v1/transactions';
const firstPage = { items: [createTransaction()], nextCursor: 'page-2' };
const secondPage = { items: [createTransaction({ id: 'older', amount: 700 })] };

jest.useFakeTimers();

/** Answers with `pages` in order, then with a server fault. */
function renderHistory(...pages: TransactionPage[]) {
  const services = createFakeServices();
  services.fakeApi.setHandler(ROUTE, () => {
    const data = pages.shift();
    return data
      ? { status: 200, data }
      : { status: 500, data: { code: 'internal_error', params: {} } };
  });
  return renderTabScreen(HistoryScreen, services);
}

async function scrollToEnd() {
  const list = await screen.findByTestId('history-list');
  await act(async () => fireEvent(list, 'endReached'));
}

test('an empty history offers Add money', async () => {
  const { navigation } = await renderHistory({ items: [] });

  fireEvent.press(await screen.findByRole('button', { name: 'Add money' }));

  expect(navigation.getCurrentRoute()?.name).toBe('AddMoney');
});

test('a row opens its result', async () => {
  const { navigation } = await renderHistory(secondPage);

  fireEvent.press(await screen.findByText('−700'));

  expect(navigation.getCurrentRoute()?.params).toEqual({
    transactionId: 'older',
  });
});

test('the end of the list requests the next cursor', async () => {
  const { services } = await renderHistory(firstPage, secondPage);

  await scrollToEnd();

  expect(await screen.findByText('−700')).toBeOnTheScreen();
  expect(
    services.fakeApi.getRequests(ROUTE).map(({ params }) => params)
  ).toEqual([{}, { cursor: 'page-2' }]);
});

test('a failed page keeps the loaded rows and can be retried', async () => {
  const { services } = await renderHistory(firstPage);
  await scrollToEnd();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  services.fakeApi.setResponse(ROUTE, secondPage);

  fireEvent.press(retryButton);

  expect(await screen.findByText('−700')).toBeOnTheScreen();
  expect(screen.getByText('−1,000')).toBeOnTheScreen();
});

test('a failed first load is not shown as an empty history', async () => {
  await renderHistory();

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.queryByText('No transactions yet')).toBeNull();
});

test('a live update keeps the older pages, and costs one request', async () => {
  const newRow = createTransaction({ id: 'newest', amount: 300 });
  const { services } = await renderHistory(firstPage, secondPage, {
    ...firstPage,
    items: [newRow, ...firstPage.items],
  });
  await scrollToEnd();
  await screen.findByText('−700');

  act(() => services.push.emitEvent({ changedTags: ['Wallet'] }));

  expect(await screen.findByText('−300')).toBeOnTheScreen();
  expect(screen.getByText('−700')).toBeOnTheScreen();
  expect(services.fakeApi.getRequests(ROUTE)).toHaveLength(3);
});

test('the status filter omits the statuses that the API refuses', async () => {
  await renderHistory(secondPage);

  await pressButton('Any status');

  expect(screen.getByText('Reversed')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Cancelled|Expired)$/)).toBeNull();
});

test('a search without a match is announced', async () => {
  await renderHistory(secondPage, { items: [] });

  fireEvent.changeText(screen.getByRole('searchbox'), 'Mugisha');

  await screen.findByText('No matching transactions');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'No matching transactions'
  );
});

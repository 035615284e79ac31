import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createHome, pressButton, renderWithProviders } from '../dev/testing';
import { createTransaction } from '../dev/testing/createTransaction';
import {
  createPaymentServices,
  openAirtimeConfirm,
  renderApp,
} from '../dev/testing/payment';
import { RootNavigator } from './navigation';
import { unlockApp } from './store';

jest.useFakeTimers();

const settleUpdates = () => act(() => jest.advanceTimersByTimeAsync(1_000));

/** A Text receives a new props object exactly when its parent renders. */
async function listRenderedTexts(update: () => unknown) {
  const listTextProps = () =>
    screen.UNSAFE_getAllByType(Text).map((text) => text.props);
  await settleUpdates();
  const previousProps = new Set(listTextProps());
  await update();
  await settleUpdates();
  return listTextProps()
    .filter((props) => !previousProps.has(props))
    .map((props) =>
      [props.children].flat().find((child) => typeof child === 'string')
    );
}

test('a launch draws the cached Home before any response', async () => {
  const services = createPaymentServices();
  const { unmount } = await renderApp(services);
  await screen.findByTestId('wallet-balance');
  await settleUpdates();
  unmount();
  services.fakeApi.setHandler('GET /v1/home', () => new Promise(() => {}));

  const { store } = await renderWithProviders(<RootNavigator />, { services });
  act(() => {
    store.dispatch(unlockApp());
  });

  expect(screen.getByTestId('wallet-balance')).toHaveTextContent(/5,000/);
});

test('an amount digit renders only the amount, its caption and the button', async () => {
  await renderApp(createPaymentServices());
  await pressButton('Airtime');

  const actual = await listRenderedTexts(() => pressButton('7'));

  expect(actual).toEqual([
    '7',
    expect.stringContaining('RWF'),
    expect.stringContaining('Balance'),
    'Continue',
  ]);
});

test('a PIN digit renders only the line under the dots', async () => {
  await renderApp(createPaymentServices());
  await openAirtimeConfirm();
  await pressButton(/^Pay \d/);

  const actual = await listRenderedTexts(() => pressButton('7'));

  expect(actual).toHaveLength(1);
});

test('a live update renders the balance and the new row, and no other row, card or action', async () => {
  const services = createPaymentServices();
  const olderRow = createTransaction({ id: 'older', amount: 700 });
  const setHome = (balance: number, recentTransactions: object[]) =>
    services.fakeApi.setResponse(
      'GET /v1/home',
      JSON.stringify({ ...createHome(balance), recentTransactions })
    );
  setHome(5_000, [olderRow]);
  await renderApp(services);

  const actual = await listRenderedTexts(() => {
    setHome(4_000, [createTransaction(), olderRow]);
    act(() => services.push.emitEvent({ changedTags: ['Wallet'] }));
  });

  expect(actual).toEqual(expect.arrayContaining(['4,000', '−1,000']));
  expect(actual).not.toContain('−700');
  expect(actual).not.toContain('Electricity');
  expect(actual).not.toContain('Aline');
  expect(actual).not.toContain('Requests');
});

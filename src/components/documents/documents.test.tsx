import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createFakeServices,
  pressButton,
  renderWithProviders,
  testUser,
} from '../../../dev/testing';
import { createTransaction } from '../../../dev/testing/createTransaction';
import { readFont } from '../../../dev/testing/readFont';
import { renderTabScreen } from '../../../dev/testing/renderTabScreen';
import { lockApp, selectSavedReceipts, signOut } from '../../store';
import { ReceiptButtons } from './components/ReceiptButtons';
import { StatementScreen } from './StatementScreen';

const CSV_ROUTE = 'GET /v1/statement/csv';
const receiptButtons = <ReceiptButtons transaction={createTransaction()} />;

function createServices() {
  const services = createFakeServices();
  services.files.readFont = readFont;
  return services;
}

async function saveReceipt() {
  await pressButton('Save receipt');
  await screen.findByRole('button', { name: 'Open PDF' });
}

describe('receipts', () => {
  test('sign-out removes the records and the files', async () => {
    const { services, store } = await renderWithProviders(receiptButtons, {
      services: createServices(),
      user: testUser,
    });
    await saveReceipt();
    expect(services.files.listNames()).toHaveLength(1);

    await act(() => store.dispatch(signOut()));

    expect(services.files.listNames()).toEqual([]);
    expect(selectSavedReceipts(store.getState())).toEqual([]);
  });

  test('a sign-out during the build saves nothing', async () => {
    const services = createServices();
    const { store } = await renderWithProviders(receiptButtons, {
      services,
      user: testUser,
    });

    // Not awaited with pressButton, which would let the build finish.
    fireEvent.press(screen.getByRole('button', { name: 'Save receipt' }));
    await act(() => store.dispatch(signOut()));

    await screen.findByRole('button', { name: 'Save receipt', busy: false });
    expect(services.files.listNames()).toEqual([]);
    expect(selectSavedReceipts(store.getState())).toEqual([]);
  });

  test('a failed write is shown, and leaves no record', async () => {
    const services = createServices();
    services.files.writeFile = () => Promise.reject(new Error('ENOSPC'));
    const { store } = await renderWithProviders(receiptButtons, { services });

    await pressButton('Save receipt');

    await screen.findByText(/couldn’t prepare the file/);
    expect(selectSavedReceipts(store.getState())).toEqual([]);
  });

  test('a receipt saved before a reversal can be saved again', async () => {
    await renderWithProviders(receiptButtons, { services: createServices() });
    await saveReceipt();

    screen.rerender(
      <ReceiptButtons transaction={createTransaction({ status: 'reversed' })} />
    );

    expect(screen.getByText('Save receipt')).toBeOnTheScreen();
  });
});

describe('statements', () => {
  async function requestCsv(services: ReturnType<typeof createServices>) {
    const app = await renderTabScreen(StatementScreen, services);
    fireEvent.press(screen.getByRole('radio', { name: 'CSV' }));
    // pressButton would wait for the download, which startDownload keeps pending.
    await act(async () => {
      fireEvent.press(screen.getByRole('button', { name: 'Get statement' }));
    });
    return app;
  }

  /** Requests a CSV, whose response stays pending until `finishDownload`. */
  async function startDownload() {
    const services = createServices();
    let sendResponse = () => {};
    services.fakeApi.setHandler(
      CSV_ROUTE,
      () =>
        new Promise((resolve) => {
          sendResponse = () => resolve({ status: 200, data: 'Date' });
        })
    );
    const app = await requestCsv(services);
    await waitFor(() =>
      expect(services.fakeApi.getRequests(CSV_ROUTE)).toHaveLength(1)
    );
    return { ...app, finishDownload: () => act(async () => sendResponse()) };
  }

  test('a period over 12 months is refused with the limit', async () => {
    await renderTabScreen(StatementScreen);

    await pressButton('Custom');
    fireEvent.changeText(screen.getByLabelText('YYYY-MM-DD'), '2020-01-01');

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 12 months/);
    expect(
      screen.getByRole('button', { name: 'Get statement' })
    ).toBeDisabled();
  });

  test('an interrupted download shares nothing', async () => {
    const services = createServices();
    services.fakeApi.setTimedOut(CSV_ROUTE);

    await requestCsv(services);

    expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
    expect(services.shareSheet.sharedFiles).toEqual([]);
  });

  test('Cancel discards the download without an error', async () => {
    const { services, finishDownload } = await startDownload();

    await pressButton('Cancel');
    await finishDownload();

    expect(screen.getByRole('button', { name: 'Get statement' })).toBeEnabled();
    expect(screen.queryByText(/couldn’t|can’t/)).toBeNull();
    expect(services.shareSheet.sharedFiles).toEqual([]);
  });

  test('a download that ends under the app lock shares nothing', async () => {
    const { services, store, finishDownload } = await startDownload();

    await act(async () => store.dispatch(lockApp()));
    await finishDownload();

    await screen.findByRole('button', { name: 'Get statement' });
    expect(services.shareSheet.sharedFiles).toEqual([]);
  });
});

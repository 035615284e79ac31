import { act } from '@testing-library/react-native';
import {
  createHome,
  renderHookWithProviders,
  testUser,
} from '../../../dev/testing';
import { createTransaction } from '../../../dev/testing/createTransaction';
import { renderLoadedHome, restartApp } from '../../../dev/testing/homeState';
import { lateLoan, loanOverview } from '../../../dev/testing/loanFixtures';
import { api } from '../../api';
import { signOut } from '..';
import {
  type CachedQueries,
  MAX_STORED_ROW_COUNT,
  selectStorableQueries,
} from './offlineQueries';

jest.useFakeTimers();

type App = Awaited<ReturnType<typeof renderLoadedHome>>;

const { getHome, getLoan, getLoanOverview, getTransaction, listTransactions } =
  api.endpoints;
const activeCashOut = {
  transactionId: 'cash-out-1',
  code: '481516',
  agentName: 'Kimironko agent',
  amount: 5_000,
  expiresInSeconds: 900,
};

const settleUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

function readStoredText({ services }: App) {
  return [...services.storage.items.values()].join();
}

async function emitWalletChange({ services }: App) {
  act(() => services.push.emitEvent({ changedTags: ['Wallet'] }));
  await settleUpdates();
}

/** Loads a receipt that no screen subscribes to. */
async function loadReceipt({ services, store }: App, id: string) {
  services.fakeApi.setResponse(
    `GET /v1/transactions/${id}`,
    createTransaction({ id })
  );
  await act(() =>
    store.dispatch(getTransaction.initiate({ id }, { subscribe: false }))
  );
  await settleUpdates();
}

function findReceipt({ store }: App, id: string) {
  return getTransaction.select({ id })(store.getState()).data;
}

async function renderWithCashOut() {
  const app = await renderLoadedHome();
  app.services.fakeApi.setResponse('GET /v1/home', {
    ...createHome(0),
    activeCashOut,
  });
  await emitWalletChange(app);
  return app;
}

async function restartOffline(app: App) {
  app.services.fakeApi.setTimedOut('GET /v1/home');
  const restarted = await restartApp(app);
  await settleUpdates();
  return restarted;
}

describe('a response that no screen shows', () => {
  it('survives a tag invalidation and a restart', async () => {
    const app = await renderLoadedHome();
    await loadReceipt(app, 'receipt');

    await emitWalletChange(app);

    expect(findReceipt(await restartOffline(app), 'receipt')).toBeDefined();
  });

  it('survives a return to the foreground', async () => {
    const app = await renderLoadedHome();
    await loadReceipt(app, 'receipt');

    act(() => app.services.appLifecycle.setValue(false));
    act(() => app.services.appLifecycle.setValue(true));
    await settleUpdates();

    expect(findReceipt(app, 'receipt')).toBeDefined();
  });

  it('is fetched for the schedule of an active loan, once while it is unchanged', async () => {
    const { services, store } = await renderLoadedHome();
    const route = `GET /v1/loans/${lateLoan.summary.id}` as const;
    services.fakeApi.setResponse(route, lateLoan);
    services.fakeApi.setResponse('GET /v1/loan-overview', {
      ...loanOverview,
      activeLoans: [lateLoan.summary],
    });

    for (const forceRefetch of [false, true]) {
      store.dispatch(getLoanOverview.initiate(undefined, { forceRefetch }));
      await settleUpdates();
    }

    expect(
      getLoan.select({ id: lateLoan.summary.id })(store.getState()).data
    ).toEqual(lateLoan);
    expect(services.fakeApi.getRequests(route)).toHaveLength(1);
  });
});

describe('storage', () => {
  it('is not written for a search or a failed refetch', async () => {
    const app = await renderLoadedHome();
    await settleUpdates();
    const setItem = jest.spyOn(app.services.storage, 'setItem');
    app.services.fakeApi.setResponse('GET /v1/transactions', { items: [] });
    app.services.fakeApi.setTimedOut('GET /v1/home');

    await act(() =>
      app.store.dispatch(listTransactions.initiate({ search: 'Eric' }))
    );
    await emitWalletChange(app);

    expect(setItem).not.toHaveBeenCalled();
  });

  it('keeps the 50 newest receipts', async () => {
    const app = await renderLoadedHome();
    for (let index = 0; index <= 50; index++) {
      await loadReceipt(app, `receipt-${index}`);
    }

    const restarted = await restartOffline(app);

    expect(findReceipt(restarted, 'receipt-0')).toBeUndefined();
    expect(findReceipt(restarted, 'receipt-1')).toBeDefined();
  });

  it('keeps the first pages of History, and no filtered pages', () => {
    const page = { items: Array(MAX_STORED_ROW_COUNT / 2).fill('row') };
    const data = { pages: [page, page, page], pageParams: [null, 'a', 'b'] };
    const queries = {
      history: { endpointName: 'listTransactionPages', data },
      filtered: { endpointName: 'listFilteredPages', data },
    } as unknown as CachedQueries;

    const actual = Object.values(selectStorableQueries(queries));

    expect(actual.map((query) => query?.data)).toEqual([
      { pages: [page, page], pageParams: [null, 'a'] },
    ]);
  });

  it('is ignored when it is corrupt', async () => {
    const app = await renderLoadedHome();
    await settleUpdates();
    app.services.storage.items.set('responses', '{"version":');

    const { result } = await restartOffline(app);

    expect(result.current).toMatchObject({
      status: 'locked',
      balance: undefined,
    });
  });

  it('holds the user as soon as a sign-in resolves', async () => {
    const app = await renderHookWithProviders(() => null, { user: testUser });

    expect(app.services.storage.items.get('persist:session')).toContain(
      testUser.id
    );
  });
});

describe('the withdrawal code', () => {
  const findCashOut = ({ store }: App) =>
    getHome.select()(store.getState()).data?.activeCashOut;

  it('is not written to unencrypted storage', async () => {
    const storedText = readStoredText(await renderWithCashOut());

    expect(storedText).toContain(activeCashOut.agentName);
    expect(storedText).not.toContain(`"${activeCashOut.code}"`);
  });

  it('is restored from the keychain', async () => {
    const app = await restartOffline(await renderWithCashOut());

    expect(findCashOut(app)).toEqual(activeCashOut);
  });

  it('is left out of Home when the keychain lacks it', async () => {
    const app = await renderWithCashOut();
    app.services.secureStorage.items.delete('activeCashOut');

    const restarted = await restartOffline(app);

    expect(restarted.result.current.balance).toBe(0);
    expect(findCashOut(restarted)).toBeUndefined();
  });

  it('leaves the keychain when the cash-out ends', async () => {
    const app = await renderWithCashOut();
    app.services.fakeApi.setResponse('GET /v1/home', createHome(0));

    await emitWalletChange(app);

    expect([...app.services.secureStorage.items.keys()]).toEqual(['session']);
  });

  it('is erased with the responses at sign-out', async () => {
    const app = await renderWithCashOut();

    await act(() => app.store.dispatch(signOut()));

    expect(app.services.secureStorage.items.size).toBe(0);
    expect(readStoredText(app)).not.toContain(activeCashOut.agentName);
  });
});

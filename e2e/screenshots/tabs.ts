import type { Page } from '@playwright/test';
import { createTransaction } from '../../dev/testing/createTransaction';
import { createHome } from '../../dev/testing/fixtures';
import type { Home } from '../../src/api';
import { expect, test } from '../fixtures';

const HOUR_MS = 3_600_000;
const LONG_NAME = 'Nyirahabimana-Mukandayisenga Marie Émile';
const serverFault = {
  status: 500,
  json: { code: 'internal_error', params: {} },
};

const transactions = (
  [
    { type: 'electricity', counterparty: '04215566778', amount: 2_000 },
    { status: 'pending', amount: 5_000 },
    { type: 'topup', direction: 'in', amount: 25_000 },
    { status: 'failed', amount: 3_000 },
    { type: 'topup', direction: 'in', amount: 9_999_999 },
    { type: 'electricity', counterparty: '0421556677812', status: 'reversed' },
    { amount: 500 },
  ] as const
).map((overrides, index) =>
  createTransaction({
    ...overrides,
    id: String(index),
    createdAt: new Date(Date.now() - index * index * 3 * HOUR_MS).toISOString(),
  })
);

const activeHome: Home = {
  ...createHome(184_500),
  recentTransactions: transactions.slice(0, 5),
  lastElectricityPurchase: transactions[0],
};

/** Answers both lists. These states would take days to reach on a server. */
async function stubWallet(page: Page, home: Home) {
  await page.route('**/v1/home', (route) => route.fulfill({ json: home }));
  await page.route('**/v1/transactions', (route) =>
    route.fulfill({ json: { items: transactions } })
  );
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('empty tabs', async ({ app, captureScreen, page, startSignedIn }) => {
  await startSignedIn({ fullName: LONG_NAME });
  await expect(app.getText('No transactions yet')).toBeVisible();
  await captureScreen('home-empty');
  await openTab(page, 'History');
  await captureScreen('history-empty');
  await openTab(page, 'Profile');
  await captureScreen('profile');
  await app.pressButton('Sign out');
  await captureScreen('profile-sign-out');
});

test('tabs with activity', async ({
  app,
  captureScreen,
  page,
  startSignedIn,
}) => {
  await stubWallet(page, activeHome);
  await startSignedIn();
  await expect(app.getText('184,500 RWF')).toBeVisible();
  await captureScreen('home');
  await openTab(page, 'History');
  await captureScreen('history');
  await app.setNetworkConnected(false);
  await captureScreen('history-offline');
  await openTab(page, 'Home');
  await app.pressButton('Hide balance');
  await captureScreen('home-offline-hidden');
});

const restrictedWallets = {
  frozen: { balance: 9_999_999, status: 'frozen' },
  capped: {
    balance: 0,
    status: 'active',
    pinResetCap: { limitAmount: 20_000 },
  },
} as const;

for (const [name, wallet] of Object.entries(restrictedWallets)) {
  test(`${name} wallet`, async ({ captureScreen, page, startSignedIn }) => {
    await stubWallet(page, { ...activeHome, wallet });
    await startSignedIn();
    await expect(page.getByTestId('wallet-balance')).toBeVisible();
    await captureScreen(`home-${name}`);
  });
}

for (const state of ['loading', 'error']) {
  const options = { isLoading: state === 'loading' };

  test(`${state} tabs`, async ({ captureScreen, page, startSignedIn }) => {
    // An unanswered route stays pending.
    await page.route(/\/v1\/(home|transactions)/, (route) =>
      state === 'error' ? route.fulfill(serverFault) : undefined
    );
    await startSignedIn();
    await captureScreen(`home-${state}`, options);
    await openTab(page, 'History');
    await captureScreen(`history-${state}`, options);
  });
}

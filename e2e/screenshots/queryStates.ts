import { randomUUID } from 'node:crypto';
import type { Page, Route } from '@playwright/test';
import type { NotificationSubject } from '../../src/api';
import { test } from '../fixtures';
import { AppDriver } from '../harness/AppDriver';

interface QueryScreen {
  /** The screen's request, after `/v1/`. */
  path: string;
  open(page: Page): Promise<void>;
}

/** Opens `tab`, and presses `button` on it. */
function createTabOpener(tab: string, button?: string | RegExp) {
  return async (page: Page) => {
    await page.getByRole('tab', { name: tab }).click();
    if (button) {
      await new AppDriver(page).pressButton(button);
    }
  };
}

/** Presses a notification about a record that is not cached. */
function createSubjectOpener(type: NotificationSubject['type']) {
  return (page: Page) =>
    new AppDriver(page).callControl('pressNotification', {
      id: randomUUID(),
      category: 'transactions',
      title: '',
      body: '',
      subject: { type, id: randomUUID() },
      isRead: true,
      createdAt: new Date().toISOString(),
    });
}

const screens: Record<string, QueryScreen> = {
  bundles: { path: 'bundles', open: createTabOpener('Home', 'Bundles') },
  cashout: { path: 'cash-out', open: createTabOpener('Home', 'Cash out') },
  requests: { path: 'requests', open: createTabOpener('Home', 'Requests') },
  inbox: {
    path: 'notifications',
    open: createTabOpener('Home', /^Notifications/),
  },
  summary: {
    path: 'monthly-summary',
    open: createTabOpener('History', 'Monthly summary'),
  },
  partner: {
    path: '(partner-dashboard|sponsored-loans)',
    open: createTabOpener('Loans', /^Partner dashboard/),
  },
  devices: {
    path: 'devices',
    open: createTabOpener('Profile', 'Trusted devices'),
  },
  recipients: {
    path: 'saved-recipients',
    open: createTabOpener('Profile', 'Saved recipients'),
  },
  fees: {
    path: 'fees-and-limits',
    open: createTabOpener('Profile', 'Fees and limits'),
  },
  'notification-settings': {
    path: 'notification-preferences',
    open: createTabOpener('Profile', /^Notification/),
  },
  tickets: { path: 'tickets', open: createTabOpener('Profile', 'Contact us') },
  deletion: {
    path: 'account-deletion',
    open: createTabOpener('Profile', 'Delete my account'),
  },
  result: { path: 'transactions/.+', open: createSubjectOpener('transaction') },
  loan: { path: 'loans/.+', open: createSubjectOpener('loan') },
  request: { path: 'requests/.+', open: createSubjectOpener('request') },
  ticket: { path: 'tickets/.+', open: createSubjectOpener('ticket') },
};

const routeHandlers: Record<string, (route: Route) => unknown> = {
  // An unanswered route stays pending.
  loading: () => undefined,
  error: (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', params: {} },
    }),
  offline: (route) => route.abort(),
};

for (const [state, handleRoute] of Object.entries(routeHandlers)) {
  const options = { isLoading: state === 'loading' };

  test(`${state} screens without cached data`, async ({
    app,
    captureScreen,
    control,
    page,
    startSignedIn,
  }) => {
    for (const { path } of Object.values(screens)) {
      await page.route(new RegExp(`/v1/${path}(\\?|$)`), handleRoute);
    }
    const { phone } = await startSignedIn();
    await control.createProgram({
      phone,
      interestShareBasisPoints: 2_000,
      paysLoanFee: false,
    });
    await app.callControl('emitEvent', { changedTags: ['Loan'] });
    await createTabOpener('Loans')(page);
    await app.getButton(/^Partner dashboard/).waitFor();
    await app.setNetworkConnected(state !== 'offline');

    for (const [name, screen] of Object.entries(screens)) {
      await screen.open(page);
      await app.getButton('Back').waitFor();
      await captureScreen(`state-${state}-${name}`, options);
      await app.pressButton('Back');
    }
  });

  test(`${state} Loans tab`, async ({
    app,
    captureScreen,
    page,
    startSignedIn,
  }) => {
    await page.route('**/v1/loan-overview', handleRoute);
    await startSignedIn();
    await app.setNetworkConnected(state !== 'offline');
    await createTabOpener('Loans')(page);
    await captureScreen(`state-${state}-loans`, options);
  });
}

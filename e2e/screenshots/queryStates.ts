import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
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
  loans: { path: 'loan-overview', open: createTabOpener('Loans') },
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

for (const [name, screen] of Object.entries(screens)) {
  test(`${name}, without cached data`, async ({
    app,
    captureScreen,
    control,
    page,
    startSignedIn,
  }) => {
    let releaseResponses = () => {};
    const released = new Promise<void>((resolve) => {
      releaseResponses = resolve;
    });
    await page.route(new RegExp(`/v1/${screen.path}(\\?|$)`), async (route) => {
      await released;
      await route.fulfill({
        status: 500,
        json: { code: 'internal_error', params: {} },
      });
    });
    const { phone } = await startSignedIn();
    if (name === 'partner') {
      await control.createProgram({
        phone,
        interestShareBasisPoints: 2_000,
        paysLoanFee: false,
      });
      await app.callControl('emitEvent', { changedTags: ['Loan'] });
    }

    await app.getButton('Hide balance').waitFor();
    await screen.open(page);
    await captureScreen(`state-${name}-loading`, { isLoading: true });
    releaseResponses();
    await app.getButton('Try again').waitFor();
    await captureScreen(`state-${name}-error`);
    await app.setNetworkConnected(false);
    await app.pressButton('Try again');
    await captureScreen(`state-${name}-offline`);
  });
}

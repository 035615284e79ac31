import type { ControlClient } from '../dev/controlClient';
import { LAUNCH_PRESS_PARAM } from '../dev/preview/previewControls';
import { expect, type TestAccount } from './fixtures';
import { test } from './harness/supportSteps';
import { accounts } from './harness/transferSteps';

let account: TestAccount;

function requestMoney(control: ControlClient) {
  return control.createRequest({
    requester: accounts.merchantCode,
    payerPhone: account.phone,
    amount: 2_000,
    reason: 'Order 1042',
  });
}

test.beforeEach(async ({ page, startSignedIn }) => {
  const socket = page.waitForEvent('websocket');
  account = await startSignedIn({ balance: 5_000 });
  await socket;
  await page.getByTestId('transaction-row').waitFor();
});

test('the inbox opens a subject and clears the bell’s mark', async ({
  app,
  page,
}) => {
  await app.pressButton('Notifications, some unread');
  await expect(app.getText(/^New · /)).toBeVisible();

  await page.getByTestId('notification').click();
  await expect(page.getByTestId('receipt-amount')).toContainText('5,000');
  await app.pressButton('Done');
  await app.pressButton('Back');

  await expect(app.getButton('Notifications')).toBeVisible();
});

test('a pressed notification opens its subject after the app lock', async ({
  app,
  control,
  support,
}) => {
  await requestMoney(control);
  const notification = await support.readNotification();

  await app.callControl('simulateBackground', 300);
  await app.callControl('pressNotification', notification);
  await expect(app.getButton('Approve')).toBeHidden();
  await app.typeOnKeypad(account.pin);

  await expect(app.getButton('Approve')).toBeVisible();
});

test('a press that launches the app opens its subject after the PIN', async ({
  app,
  control,
  page,
  support,
}) => {
  await requestMoney(control);
  const press = JSON.stringify(await support.readNotification());

  await page.goto(
    `/app.html?${new URLSearchParams({ [LAUNCH_PRESS_PARAM]: press })}`
  );
  await app.typeOnKeypad(account.pin);

  await expect(app.getButton('Approve')).toBeVisible();
});

test('the toggles silence requests and admit promotions', async ({
  app,
  control,
  page,
  support,
}) => {
  await support.openFromProfile('Notification settings');
  const promotions = page.getByRole('switch', { name: 'Promotions' });
  await expect(promotions).not.toBeChecked();

  await page.getByRole('switch', { name: 'Requests' }).click();
  await promotions.click();
  await expect(promotions).toBeChecked();
  await expect(promotions).toBeEnabled();
  await requestMoney(control);
  await control.sendPromotion();

  await support.readNotification();
  expect(await app.callControl('listNotifications')).toMatchObject([
    { category: 'promotions' },
  ]);
});

test('a denied permission leads to Settings', async ({ app }) => {
  await app.callControl('setNotificationPermission', 'denied');
  await app.pressButton(/^Notifications/);
  await app.pressButton('Allow');

  await app.pressButton('Open Settings');
  await app.callControl('simulateBackground', 5);

  await expect(app.getButton('Open Settings')).toBeHidden();
});

test('the open inbox follows a language that was chosen offline', async ({
  app,
  page,
}) => {
  // An unread notification would refetch the inbox when it is marked as read.
  await app.pressButton('Notifications, some unread');
  await page.getByTestId('notification').waitFor();
  await app.pressButton('Back');
  await app.getButton('Notifications').waitFor();
  await app.setNetworkConnected(false);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await page.getByRole('tab', { name: 'Accueil' }).click();
  await app.pressButton(/^Notifications/);
  // The server gets the language only after it has answered in English.
  const englishResponse = page.waitForResponse('**/v1/notifications');
  await page.route('**/v1/profile', async (route) => {
    await englishResponse;
    await route.continue();
  });

  await app.setNetworkConnected(true);

  await expect(page.getByTestId('notification')).toContainText(
    'Dépôt effectué'
  );
});

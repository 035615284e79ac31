import { expect } from './fixtures';
import { test } from './harness/authSteps';

test('a restart asks for the PIN', async ({ app, auth, startSignedIn }) => {
  const { pin } = await startSignedIn();

  await auth.restartToLock();
  await expect(app.getText('Enter your PIN to unlock.')).toBeVisible();
  await expect(app.getButton('Add money')).toBeHidden();
  await app.typeOnKeypad(pin);

  await auth.expectHome();
});

test('five minutes in the background cover an open sheet until the PIN', async ({
  app,
  page,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn();
  await app.getText('Profile').click();
  await app.pressButton('Sign out');
  await page.getByRole('dialog').waitFor();

  await app.callControl('simulateBackground', 300);
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.typeOnKeypad(pin);

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('offline, the phone’s screen lock unlocks the app', async ({
  app,
  auth,
  startSignedIn,
}) => {
  await startSignedIn();
  await app.setNetworkConnected(false);
  await auth.restartToLock();

  await app.pressButton('Unlock with screen lock');

  await auth.expectHome();
});

test('a phone without a screen lock stays locked until it is online', async ({
  app,
  auth,
  page,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn();
  await app.setNetworkConnected(false);
  await auth.restartToLock();
  await app.callControl('setScreenLockResult', 'unavailable');

  await app.pressButton('Unlock with screen lock');
  await expect(page.getByRole('alert')).toContainText('no screen lock');

  await app.setNetworkConnected(true);
  await app.typeOnKeypad(pin);
  await auth.expectHome();
});

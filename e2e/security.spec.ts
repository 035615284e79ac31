import { expect } from './fixtures';
import { NEW_PIN, WRONG_PIN } from './harness/authSteps';
import { test } from './harness/securitySteps';

test('biometrics confirm a payment, unlock the app and sign in', async ({
  app,
  auth,
  createAccount,
  payment,
  profile,
}) => {
  const account = await createAccount({ balance: 5_000 });
  await auth.signIn(account);
  await profile.turnOnBiometrics(account.pin);

  await test.step('Confirm', async () => {
    await profile.openTab('home');
    await payment.openAirtimeConfirm(1_000);
    await payment.getSubmitButton(1_000).click();
    await payment.expectSuccess('airtime');
  });
  await test.step('unlock', async () => {
    await auth.restartToLock();
    await auth.expectHome();
  });
  await test.step('sign in', async () => {
    await profile.openTab();
    await auth.confirmSignOut();
    await app.pressButton('Sign in');
    await auth.expectHome();
  });
});

test('a new fingerprint requires the PIN and counts no failed attempt', async ({
  app,
  auth,
  page,
  profile,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn();
  await profile.turnOnBiometrics(pin);

  await app.callControl('enrollFingerprint');
  await auth.restartToLock();

  await expect(page.getByRole('alert')).toContainText('Enter your PIN');
  await app.typeOnKeypad(WRONG_PIN);
  await expect(page.getByRole('alert')).toContainText('4 attempts left');
  await app.typeOnKeypad(pin);
  await profile.openTab();
  await expect(profile.getBiometricsToggle()).not.toBeChecked();
});

test('a phone without a sensor cannot turn biometrics on', async ({
  app,
  profile,
  startSignedIn,
}) => {
  await startSignedIn();
  await app.callControl('setBiometricSensor', 'unavailable');

  await profile.openTab();

  await expect(app.getText('Not available on this phone')).toBeVisible();
  await expect(profile.getBiometricsToggle()).toBeDisabled();
});

test('a changed PIN unlocks the app', async ({
  app,
  auth,
  profile,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn();
  await profile.openRow('Change PIN');

  await app.typeOnKeypad(pin);
  await auth.getHeading('Choose a new PIN').waitFor();
  await auth.choosePin(NEW_PIN);

  await expect(app.getText('Your PIN is changed')).toBeVisible();
  await auth.restartToLock();
  await app.typeOnKeypad(NEW_PIN);
  await auth.expectHome();
});

test('a device is renamed and another is removed', async ({
  app,
  auth,
  profile,
  startSignedIn,
}) => {
  await startSignedIn();
  await profile.openRow('Trusted devices');

  await app.pressButton(/This device/);
  await app.pressButton('Rename');
  await auth.getField('Device name').fill("N'Gabo's phone");
  await app.pressButton('Save');
  await expect(app.getButton(/N'Gabo's phone/)).toBeVisible();

  await app.pressButton(/Last used/);
  await app.pressButton('Remove device');
  await app.pressButton('Remove and sign out');
  await expect(app.getText('No other device is trusted.')).toBeVisible();
});

test('removing this device signs out and forgets it', async ({
  app,
  auth,
  createAccount,
  profile,
}) => {
  await auth.signIn(await createAccount());
  await profile.openRow('Trusted devices');

  await app.pressButton(/This device/);
  await app.pressButton('Remove device');
  await app.pressButton('Remove and sign out');

  await app.pressButton('Sign in');
  await expect(auth.getField('Phone number')).toBeVisible();
});

test('Fees and limits shows the table and what a payment leaves of the limit', async ({
  app,
  page,
  payment,
  profile,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await payment.submitAirtimePayment(1_000, pin);
  await app.pressButton('Done');

  await profile.openRow('Fees and limits');

  await expect(page.getByTestId('remaining-limit')).toHaveText(
    payment.formatAmount(999_000)
  );
  await expect(app.getText('1,001 – 5,000')).toBeVisible();
});

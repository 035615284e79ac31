import { expect } from './fixtures';
import { NEW_PIN } from './harness/authSteps';
import { test } from './harness/paymentSteps';

test('a reset from the lock of a trusted device caps payments until a date', async ({
  app,
  auth,
  createAccount,
}) => {
  const account = await createAccount();
  await auth.signIn(account);
  await auth.restartToLock();

  await auth.resetPin(account);

  await expect(app.getText(/^Until .+ up to 20,000.RWF a day/)).toBeVisible();
  await auth.restartToLock();
  await app.typeOnKeypad(NEW_PIN);
  await auth.expectHome();
});

test('a reset from sign-in on a new device caps payments until verification', async ({
  app,
  auth,
  createAccount,
}) => {
  const account = await createAccount();
  await auth.openFlow('signIn');
  await auth.verifyPhone(account.phone);

  await auth.resetPin(account);

  await expect(
    app.getText(/^You can pay .+ until support verifies you/)
  ).toBeVisible();
  await app.pressButton('Continue');
  await auth.expectHome();
});

test('a wrong national ID shows the attempts left', async ({
  auth,
  page,
  startSignedIn,
}) => {
  const { phone } = await startSignedIn();
  await auth.restartToLock();

  await auth.resetPin({ phone, nationalId: '1199080000000000' });

  await expect(page.getByRole('alert')).toContainText('4 attempts left');
});

test('a reset does not shorten an account lock', async ({
  app,
  auth,
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn();
  await auth.restartToLock();
  await auth.lockAccount();

  await auth.resetPin(account);

  await expect(app.getText('Your PIN is changed')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    'Try again in 30 minutes'
  );
});

test('a reset from the payment PIN sheet leads to a payment with the new PIN', async ({
  app,
  auth,
  payment,
  startSignedIn,
}) => {
  const account = await startSignedIn({ balance: 5_000 });
  await payment.openAirtimeConfirm(1_000);
  await payment.getSubmitButton(1_000).click();

  await auth.resetPin(account);
  await app.getText('Your PIN is changed').waitFor();
  await app.pressButton('Continue');
  await app.typeOnKeypad(NEW_PIN);

  await payment.expectSuccess('airtime');
  await payment.closeAndExpectWallet(4_000, 2);
});

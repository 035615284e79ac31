import { createApplicant, NEW_PIN, WRONG_PIN } from '../harness/authSteps';
import { saveContactSheet } from '../harness/captureScreen';
import { test } from '../harness/paymentSteps';

const LONG_NAME = 'Nyirahabimana-Mukarugwiza Marie-Immaculée';

// The launch screen has no text, and precedes the preview's language control.
test('launch', async ({ page }) => {
  // The preview's storage awaits this result, so the session is never restored.
  await page.addInitScript(() => {
    const { getItem } = localStorage;
    Object.assign(Storage.prototype, {
      getItem(this: Storage, key: string) {
        return key.startsWith('storage:')
          ? new Promise(() => undefined)
          : getItem.call(this, key);
      },
    });
  });
  await page.goto('/app.html');
  await page.locator('svg').waitFor();
  const images = [];
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(viewport);
    images.push(await page.screenshot());
  }
  await saveContactSheet(page, 'launch', images);
});

test('welcome and sign-up', async ({ app, auth, captureScreen, page }) => {
  const applicant = createApplicant();
  await app.launch();
  await captureScreen('auth-welcome');
  await app.pressButton('Help');
  await captureScreen('auth-help');

  await auth.openFlow('createAccount');
  await auth.submitPhone('0750000123');
  await captureScreen('auth-phone-error');
  await app.setNetworkConnected(false);
  await auth.getField('Phone number').fill(applicant.phone);
  await captureScreen('auth-phone-offline');
  await app.setNetworkConnected(true);

  await auth.submitPhone(applicant.phone);
  await auth.getField('Verification code').fill('000');
  await captureScreen('auth-code');
  await auth.getField('Verification code').fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen('auth-code-error');

  await auth.submitCode(applicant.phone);
  await auth.submitIdentity({
    fullName: LONG_NAME,
    nationalId: '119908001234',
  });
  await captureScreen('auth-identity-error');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await captureScreen('auth-discard');
  await app.pressButton('Keep editing');
  await app.pressButton('Continue');
  await auth.submitIdentity(applicant);
  await app.typeOnKeypad('12345');
  await captureScreen('auth-new-pin-error');
  await app.typeOnKeypad(`${NEW_PIN}789`);
  await captureScreen('auth-confirm-pin');
});

test('a resent code', async ({ app, auth, captureScreen, page }) => {
  let resendAfterSeconds = 0;
  await page.route('**/v1/one-time-codes', (route) =>
    route.fulfill({ json: { resendAfterSeconds, expiresInSeconds: 300 } })
  );
  await auth.openFlow('signIn');
  await auth.submitPhone(createApplicant().phone);
  await app.getButton('Send a new code').waitFor();
  await captureScreen('auth-code-resend');
  resendAfterSeconds = 60;
  await app.pressButton('Send a new code');
  await app.getText('We sent you a new code.').waitFor();
  await captureScreen('auth-code-resent');
});

test('sign-in', async ({ auth, captureScreen, createAccount, page }) => {
  const { phone } = await createAccount();
  await auth.openFlow('signIn');
  await captureScreen('auth-sign-in-phone');
  await auth.verifyPhone(phone);
  await auth.getHeading('Welcome back').waitFor();
  await captureScreen('auth-sign-in-pin');
  await auth.lockAccount();
  await page.getByRole('timer').waitFor();
  await captureScreen('auth-account-locked');
});

test('app lock and Forgot PIN', async ({
  app,
  auth,
  captureScreen,
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn({ fullName: LONG_NAME });
  await auth.restartToLock();
  await app.typeOnKeypad(WRONG_PIN);
  await page.getByRole('alert').waitFor();
  await captureScreen('auth-lock-wrong-pin');

  await app.setNetworkConnected(false);
  await app.callControl('setScreenLockResult', 'unavailable');
  await app.pressButton('Unlock with screen lock');
  await captureScreen('auth-lock-offline');
  await app.setNetworkConnected(true);

  await app.pressButton('Forgot PIN?');
  await captureScreen('auth-reset-intro');
  await app.pressButton('Send code');
  await auth.submitCode(account.phone);
  await auth.getField('National ID').waitFor();
  await captureScreen('auth-reset-national-id');
  await auth.submitNationalId(account.nationalId);
  await auth.choosePin(NEW_PIN);
  await app.getText('Your PIN is changed').waitFor();
  await captureScreen('auth-reset-done');
});

test('account lock in the PIN sheet', async ({
  auth,
  captureScreen,
  page,
  payment,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 5_000 });
  await payment.openAirtimeConfirm(1_000);
  await payment.getSubmitButton(1_000).click();
  await auth.lockAccount();
  await page.getByRole('timer').waitFor();
  await captureScreen('auth-sheet-locked');
});

test('an expired session', async ({
  app,
  captureScreen,
  page,
  startSignedIn,
}) => {
  await startSignedIn();
  await page.route('**/v1/bundles', (route) =>
    route.fulfill({
      status: 401,
      json: { code: 'session_expired', params: {} },
    })
  );
  await app.pressButton('Bundles');
  await app.getText(/^Your session has ended/).waitFor();
  await captureScreen('auth-session-expired');
});

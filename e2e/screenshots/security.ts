import type { DeletionStatus, FeesAndLimits } from '../../src/api';
import { expect } from '../fixtures';
import { NEW_PIN } from '../harness/authSteps';
import { test } from '../harness/securitySteps';

const LONG_NAME = 'Nyirahabimana-Mukandayisenga Marie Émile';

test('biometrics and Change PIN', async ({
  app,
  auth,
  captureScreen,
  profile,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ fullName: LONG_NAME });
  await app.callControl('setBiometricSensor', 'notEnrolled');
  await profile.openTab();
  await captureScreen('security-profile-not-enrolled', {
    scrollTarget: app.getText('Security'),
  });

  await app.callControl('setBiometricSensor', 'face');
  await profile.openTab('home');
  await profile.openTab();
  await profile.getBiometricsToggle().click();
  await captureScreen('security-biometrics-pin');
  await app.pressButton('Close');
  await profile.turnOnBiometrics(pin);
  await app.callControl('setBiometricPromptRefused', true);
  await auth.restartToLock();
  await app.getButton('Use face').waitFor();
  await captureScreen('security-lock-face');
  await app.callControl('enrollFingerprint');
  await app.pressButton('Use face');
  await captureScreen('security-lock-new-enrollment');

  await app.typeOnKeypad(pin);
  await profile.openRow('Change PIN');
  await captureScreen('security-change-pin');
  await app.typeOnKeypad(pin);
  await auth.getHeading('Choose a new PIN').waitFor();
  await auth.choosePin(NEW_PIN);
  await app.getButton('Done').waitFor();
  await captureScreen('security-pin-changed');
});

test('devices and fees', async ({
  app,
  auth,
  captureScreen,
  profile,
  startSignedIn,
}) => {
  await startSignedIn();
  await profile.openRow('Trusted devices');
  await app.pressButton(/Last used/);
  await captureScreen('security-device');
  await app.pressButton('Rename');
  await auth.getField('Device name').fill(LONG_NAME);
  await captureScreen('security-device-rename');
  await app.pressButton('Save');
  await app.getButton(new RegExp(LONG_NAME)).waitFor();
  await captureScreen('security-devices');
  await app.pressButton(/This device/);
  await app.pressButton('Remove device');
  await captureScreen('security-device-removal');
  await app.pressButton('Cancel');

  await app.pressButton('Back');
  await profile.openRow('Fees and limits');
  await app.getText('Sending money').waitFor();
  await captureScreen('security-fees');
  await captureScreen('security-fees-cashout', {
    scrollTarget: app.getText('Adding and withdrawing'),
  });
});

test('a capped limit', async ({
  app,
  captureScreen,
  page,
  profile,
  startSignedIn,
}) => {
  await page.route('**/v1/fees-and-limits', async (route) => {
    const json: FeesAndLimits = await (await route.fetch()).json();
    json.dailyLimit = {
      ...json.dailyLimit,
      limitAmount: 20_000,
      spentAmount: 12_500,
      remainingAmount: 7_500,
    };
    json.pinResetCap = { limitAmount: 20_000 };
    await route.fulfill({ json });
  });
  await startSignedIn();
  await profile.openRow('Fees and limits');
  await app.getText('Sending money').waitFor();
  await captureScreen('security-fees-capped');
});

test('deletion', async ({
  app,
  captureScreen,
  page,
  profile,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn();
  await profile.openRow('Delete my account');
  await app.getButton('Request deletion').waitFor();
  await captureScreen('deletion-ready');
  await app.pressButton('Back');
  await profile.requestDeletion(pin);
  await captureScreen('deletion-scheduled');
  await app.pressButton('Back');
  await profile.openTab('home');
  await captureScreen('deletion-home-notice');

  const blockedStatus: DeletionStatus = {
    blockers: [
      'wallet_frozen',
      'transaction_pending',
      'loan_active',
      'balance_remaining',
    ],
    balance: 9_999_999,
    isClosingTransferAllowed: false,
  };
  await page.route('**/v1/account-deletion', (route) =>
    route.fulfill({ json: blockedStatus })
  );
  await profile.openRow('Delete my account');
  await expect(app.getText('Your wallet is frozen')).toBeVisible();
  await captureScreen('deletion-blocked');
});

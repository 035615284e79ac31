import { test } from '../harness/offlineSteps';

test('error screen', async ({ app, captureScreen, faults, startSignedIn }) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await faults.crashHome();
  await captureScreen('crash');
  await faults.restoreApi();
  await app.pressButton('Reopen Agaseke');
  await faults.losePaymentResponse(pin);
  await faults.crashHome();
  await app.setNetworkConnected(false);
  await captureScreen('crash-unresolved-payment');
});

test('after a restart without a network', async ({
  captureScreen,
  faults,
  page,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 9_999_999 });
  await page.getByTestId('transaction-row').waitFor();
  await faults.restartOffline();
  await captureScreen('offline-restart-home');
  await page.getByTestId('transaction-row').click();
  await captureScreen('offline-restart-receipt');
});

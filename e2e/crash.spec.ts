import { expect } from './fixtures';
import { test } from './harness/offlineSteps';

test('the app reopens without the response that made it fail', async ({
  app,
  faults,
  page,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 5_000 });
  await faults.crashHome();
  await faults.restoreApi();

  await app.pressButton('Reopen Agaseke');

  await expect(page.getByTestId('wallet-balance')).toHaveText('5,000 RWF');
});

test('a payment that was unresolved at the error reaches its receipt', async ({
  app,
  faults,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await faults.losePaymentResponse(pin);
  await faults.crashHome();
  await expect(app.getText(/Don’t pay again until/)).toBeVisible();
  await faults.restoreApi();

  await app.pressButton('Check my payment');

  await payment.expectSuccess('airtime');
  await payment.closeAndExpectWallet(4_000, 2);
});

import { mergeTests } from '@playwright/test';
import { expect } from './fixtures';
import { test as cashOutTest } from './harness/cashOutSteps';
import { test as faultTest } from './harness/offlineSteps';
import { test as receiptTest } from './harness/recipientSteps';

const test = mergeTests(faultTest, cashOutTest, receiptTest);

test('Home, History, a receipt that was never opened and Receive open after a restart', async ({
  app,
  faults,
  page,
  payment,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 5_000 });
  const historyRow = page
    .getByTestId('history-list')
    .getByTestId('transaction-row');
  await page.getByRole('tab', { name: 'History' }).click();
  await historyRow.waitFor();

  await faults.restartOffline();

  await expect(page.getByTestId('wallet-balance')).toHaveText('5,000 RWF');
  await faults.expectCacheAge();
  await page.getByRole('tab', { name: 'History' }).click();
  await historyRow.click();
  await payment.expectSuccess('topup');
  await faults.expectCacheAge();
  await app.pressButton('Done');
  await page.getByRole('tab', { name: 'Home' }).click();
  await app.pressButton('Receive');
  await expect(page.getByRole('img', { name: /QR/ })).toBeVisible();
});

test('the last token and a newly saved meter open after a restart', async ({
  app,
  faults,
  page,
  payment,
  receipt,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await receipt.buyElectricity(pin);
  const token = await payment.getTokens().innerText();
  await receipt.saveRecipient('Home meter');
  await payment.closeAndExpectWallet(3_000, 2);
  await page.waitForFunction(() =>
    localStorage.getItem('storage:responses')?.includes('lastPurchase')
  );

  await faults.restartOffline();

  await app.pressButton(/^Last electricity token/);
  await expect(payment.getTokens()).toHaveText(token);
  await app.pressButton('Done');
  await app.pressButton('Electricity');
  await expect(page.getByTestId('saved-meter-token')).toContainText(token);
});

test('a loan schedule opens after a later payment and a restart', async ({
  app,
  faults,
  loans,
  page,
  payment,
  startSignedIn,
}) => {
  const borrower = await startSignedIn();
  await loans.borrow(borrower);
  await page.waitForFunction(() =>
    localStorage.getItem('storage:responses')?.includes('"activeLoans":[{')
  );
  await app.launch();
  await app.typeOnKeypad(borrower.pin);
  await payment.submitAirtimePayment(1_000, borrower.pin);
  await payment.expectSuccess('airtime');
  await app.pressButton('Done');
  await expect(page.getByTestId('transaction-row')).toHaveCount(2);

  await faults.restartOffline();
  await loans.openActiveLoan();

  await expect(loans.getRows()).toHaveCount(6);
  await faults.expectCacheAge();
});

test('the withdrawal code opens from the keychain after a restart', async ({
  app,
  cashOut,
  faults,
  page,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 20_000 });
  await app.pressButton('Cash out');
  const code = await cashOut.createCode(5_000, 5_200, pin);

  await faults.restartOffline();
  await app.pressButton(/^Withdrawal code/);

  await expect(page.getByTestId('withdrawal-code')).toHaveText(code);
  expect(
    await page.evaluate(() => localStorage.getItem('storage:responses'))
  ).not.toContain(`"${code.replaceAll(/\D/g, '')}"`);
});

test('a screen without a cached response loads when the network returns', async ({
  app,
  faults,
  page,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 5_000 });
  await faults.restartOffline();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(app.getButton('Try again')).toBeVisible();

  await app.setNetworkConnected(true);

  await expect(page.getByTestId('history-list')).toContainText('+5,000');
  await expect(page.getByTestId('offline-banner')).toHaveCount(0);
});

import { mergeTests } from '@playwright/test';
import { saveContactSheet, waitForLayout } from '../harness/captureScreen';
import { test as loanTest } from '../harness/loanSteps';
import { test as transferTest } from '../harness/transferSteps';

const test = mergeTests(loanTest, transferTest);

test('the picture in the README', async ({
  app,
  createAccount,
  loans,
  page,
  payment,
  startSignedIn,
  transfer,
}) => {
  async function takeScreenshot() {
    await waitForLayout(page);
    return page.screenshot();
  }
  const payee = await createAccount({ fullName: 'Eric Mugisha' });
  const account = await startSignedIn({ balance: 106_300 });
  const { pin } = account;

  await loans.borrow(account);
  await app.pressButton('Repay now');
  await app.pressButton('Continue');
  await payment.authorize(22_400, pin);
  await app.pressButton('Done');
  await loans.openActiveLoan();
  await app.getText(/^1 of 6 paid/).waitFor();
  const loan = await takeScreenshot();
  await app.pressButton('Back');
  await page.getByRole('tab', { name: 'Home' }).click();

  await app.pressButton('Send');
  await transfer.submitPhone(payee.phone);
  await app.typeOnKeypad('15000');
  const amount = await takeScreenshot();
  await app.pressButton('Continue');
  await payment.getSubmitButton(15_000).click();
  await app.typeOnKeypad(pin.slice(0, 3));
  const confirm = await takeScreenshot();
  await app.typeOnKeypad(pin.slice(3));
  await app.pressButton('Done');
  await page.getByTestId('transaction-row').getByText('Eric Mugisha').waitFor();
  const home = await takeScreenshot();

  await payment.openElectricityConfirm(2_000);
  await payment.authorize(2_000, pin);
  await payment.expectSuccess('electricity');
  const receipt = await takeScreenshot();

  const images = [home, amount, confirm, receipt, loan];
  await saveContactSheet(page, 'overview', images);
});

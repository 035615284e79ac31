import { expect } from './fixtures';
import { test } from './harness/loanSteps';

const DUE_DAY = 10;

test('a loan runs from disbursement to closure', async ({
  app,
  loans,
  page,
  payment,
  signInAgain,
  startSignedIn,
}) => {
  test.slow();
  await loans.advanceClockTo(DUE_DAY, 1);
  const borrower = await startSignedIn();
  const { pin } = borrower;
  await loans.borrow(borrower);
  const standingOrder = page.getByTestId('standing-order');
  const balance = page.getByTestId('wallet-balance');

  async function openHomeOn(day: number, monthCount: number) {
    await loans.advanceClockTo(day, monthCount);
    await signInAgain(borrower);
  }

  await test.step('the due installment is three taps from Home', async () => {
    await openHomeOn(DUE_DAY, 1);
    await expect(page.getByTestId('due-loan')).toContainText('Due on 10');
    await app.pressButton('Repay');
    await app.pressButton('Continue');
    await payment.authorize(22_400, pin);
    await payment.expectSuccess('loan_repayment');
    await payment.closeAndExpectWallet(95_200, 2);
    await expect(page.getByTestId('due-loan')).toBeHidden();
  });

  await test.step('a standing order pays the second installment', async () => {
    await loans.openActiveLoan();
    await loans.enableStandingOrder(borrower);
    await openHomeOn(DUE_DAY, 1);
    await expect(balance).toContainText('72,800');
    await loans.openActiveLoan();
    await expect(app.getText(/^2 of 6 paid/)).toBeVisible();
    await expect(standingOrder).toContainText(/Paid 22,400\sRWF on 10/);
  });

  await test.step('a short balance pays nothing', async () => {
    await app.pressButton('Back');
    await page.getByRole('tab', { name: 'Home' }).click();
    await payment.submitAirtimePayment(60_000, pin);
    await payment.expectSuccess('airtime');
    await openHomeOn(DUE_DAY, 1);
    await loans.openActiveLoan();
    await expect(standingOrder).toContainText('your balance was too low');
    await expect(balance).toContainText('12,800');
  });

  await test.step('the installment is late the next day', async () => {
    await openHomeOn(DUE_DAY + 1, 0);
    await expect(page.getByTestId('due-loan')).toContainText('Late');
    await loans.openActiveLoan();
    await expect(loans.getRows().nth(2)).toContainText('Late');
  });

  await test.step('another amount pays part of it', async () => {
    await app.pressButton('Repay now');
    await loans.selectOption('Another amount');
    await loans.fillField('Amount', '10000');
    await app.pressButton('Continue');
    await payment.authorize(10_000, pin);
    await payment.expectSuccess('loan_repayment');
    await app.pressButton('Done');
    await loans.openActiveLoan();
    await expect(loans.getRows().nth(2)).toContainText('10,000 of 22,400 paid');
  });

  await test.step('repaying everything, after a top-up, closes it', async () => {
    await app.pressButton('Repay now');
    await loans.selectOption(/^Everything left/);
    await app.pressButton('Continue');
    await expect(page.getByRole('alert')).toContainText('76,800');
    await app.pressButton('Add money');
    await app.pressButton('Continue');
    await payment.authorize(76_800, pin, 'in');
    await payment.expectSuccess('topup');
    await app.pressButton('Continue your payment');
    await payment.authorize(79_600, pin);
    await payment.expectSuccess('loan_repayment');
    await app.pressButton('Done');
    await loans.openTab();
    await page.getByTestId('loan-row').getByText('Repaid').click();
    await expect(app.getText(/^This loan is closed/)).toBeVisible();
    await expect(loans.getRows()).toHaveText(Array<RegExp>(6).fill(/Paid$/));
    await expect(app.getButton('Repay now')).toBeHidden();
  });
});

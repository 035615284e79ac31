import { expect } from '../fixtures';
import { test } from '../harness/monthSteps';

const DUE_DAY = 10;

test('a month of a sponsor', async ({
  app,
  control,
  createAccount,
  loans,
  month,
  page,
  payment,
  signInAgain,
  startSignedIn,
}) => {
  test.slow();
  await month.advanceTo(DUE_DAY, 1);
  const sponsor = await createAccount({
    fullName: 'Grace Uwamahoro',
    balance: 10_000,
  });
  const programCode = await control.createProgram({
    phone: sponsor.phone,
    interestShareBasisPoints: 3_000,
    paysLoanFee: true,
  });
  const outstanding = page.getByTestId('partner-outstanding');
  const fees = page.getByTestId('partner-fee-totals');

  async function openDashboard() {
    await loans.openTab();
    await app.pressButton(/^Partner dashboard/);
  }

  await test.step('day 10: she pays the fee of a new loan', async () => {
    const borrower = await startSignedIn({ fullName: 'Keza Mutoni' });
    await loans.borrow(borrower, programCode);
    await loans.enableStandingOrder(borrower);
  });

  await test.step('next month: the first installment earns a fee', async () => {
    await month.advanceTo(DUE_DAY, 1);
    await signInAgain(sponsor);
    await month.expectBalance(7_600);
    await openDashboard();
    await expect(outstanding).toContainText('112,000');
    await expect(fees).toContainText(/Earned720.*Paid to your wallet0/);
    await expect(fees).toContainText(/Coming on 1 \w+ \d{4}720/);
  });

  await test.step('day 1: the payout reaches her wallet', async () => {
    await month.resumeOn(1, sponsor.pin, 1);
    await expect(fees).toContainText('Paid to your wallet720');
    await app.pressButton('Back');
    await month.openTab('home');
    await page.getByTestId('transaction-row').first().click();
    await payment.expectHeading('Partner earnings received');
    await payment.closeAndExpectWallet(8_320, 3);
  });

  await month.expectRecords({
    moneyIn: 720,
    moneyOut: 0,
    balance: 8_320,
    rowCount: 1,
  });
});

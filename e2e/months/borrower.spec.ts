import { expect } from '../fixtures';
import { test } from '../harness/monthSteps';

const DUE_DAY = 10;

test('a month of a borrower', async ({
  app,
  auth,
  createAccount,
  loans,
  month,
  page,
  payment,
  profile,
  readSms,
  transfer,
}) => {
  test.slow();
  await month.advanceTo(DUE_DAY - 1, 1);
  const borrower = await createAccount({ fullName: 'Patrick Ndayisaba' });
  const { phone, pin } = borrower;
  await auth.signIn(borrower);

  await test.step('day 9: his application is rejected', async () => {
    await loans.apply(borrower);
    await loans.decide(borrower, { decision: 'reject', reason: 'No history.' });
    await expect(app.getText(/Reason: No history\.$/)).toBeVisible();
  });

  await test.step('day 10: he applies again, with a standing order', async () => {
    await month.resumeOn(DUE_DAY, pin);
    await app.pressButton('Apply again');
    await loans.enterTerms();
    await app.pressButton('Continue');
    await loans.submitPurpose(pin);
    await loans.expectStatus('Submitted');
    await loans.decide(borrower, { decision: 'approve' });
    await loans.enableStandingOrder(borrower);
    await app.pressButton('Back');
    await month.openTab('home');
    await month.expectBalance(117_600);
  });

  await test.step('day 10: he pays the school', async () => {
    await transfer.openBankAmount();
    await payment.payAmount(110_000, pin, { fee: 20 });
    await payment.expectSuccess('transfer');
    await payment.closeAndExpectWallet(7_580, 2);
  });

  await test.step('next month: with the app closed, SMS report the debt', async () => {
    await app.close();
    await month.advanceTo(DUE_DAY - 2, 1);
    await readSms(phone, /22,400 RWF is due on 10/);
    await month.advanceTo(DUE_DAY);
    await readSms(phone, /could not pay 22,400 RWF: your balance is too low/);
    await month.advanceTo(DUE_DAY + 3);
    await readSms(phone, /22,400 RWF was due on 10/);
  });

  await test.step('day 13: his session has expired, and he signs in', async () => {
    await auth.openFlow('signIn');
    await app.typeOnKeypad(pin);
    await auth.expectHome();
    await expect(page.getByTestId('due-loan')).toContainText('Late');
  });

  await test.step('day 13: the loan blocks deletion', async () => {
    await profile.openRow('Delete my account');
    await expect(app.getText('You have a loan to repay')).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('day 13: he repays everything early', async () => {
    await loans.openActiveLoan();
    await app.pressButton('Repay now');
    await loans.selectOption(/^Everything left/);
    await app.pressButton('Continue');
    await payment.addMissingAmount(126_820, pin);
    await payment.authorize(134_400, pin);
    await payment.expectSuccess('loan_repayment');
    await app.pressButton('Done');
    await loans.openTab();
    await expect(
      page.getByTestId('loan-row').getByText('Repaid')
    ).toBeVisible();
  });

  await month.expectRecords({
    moneyIn: 126_820,
    moneyOut: 134_400,
    balance: 0,
    rowCount: 2,
  });

  await test.step('day 28: his account is deleted', async () => {
    await profile.requestDeletion(pin);
    await month.advanceTo(28);
    await readSms(phone, /your account is deleted/);
    await app.launch();
    await expect(app.getButton('Create account')).toBeVisible();
  });
});

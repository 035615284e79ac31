import { expect } from '../fixtures';
import { NEW_PIN } from '../harness/authSteps';
import { test } from '../harness/monthSteps';
import { TOKEN_PATTERN } from '../harness/paymentSteps';
import { readSharedFile } from '../harness/readSharedFile';
import { taxReferences } from '../harness/taxSteps';
import { accounts } from '../harness/transferSteps';

test.use({ language: 'fr' });

test('a month of a salaried bill payer', async ({
  app,
  auth,
  control,
  month,
  page,
  payment,
  readSms,
  setProviderOutcome,
  startSignedIn,
  t,
  transfer,
}) => {
  test.slow();
  await month.advanceTo(1, 1);
  const account = await startSignedIn({ fullName: 'Chantal Umuhoza' });
  const { phone, pin } = account;

  await test.step('day 1: she adds her salary', async () => {
    await payment.submitTopupPayment(300_000, pin);
    await payment.expectSuccess('topup');
    await payment.closeAndExpectWallet(300_000, 1);
  });

  await test.step('day 1: she buys electricity and saves the meter', async () => {
    await payment.submitElectricityPayment(10_000, pin);
    const token = await payment.getTokens().innerText();
    const sms = await readSms(phone, TOKEN_PATTERN);
    expect(sms.replaceAll(/\D/g, '')).toContain(token.replaceAll(/\D/g, ''));
    await app.pressButton(t('recipients.saveAction.meter'));
    await transfer.fillField(t('recipients.nickname'), 'Maison');
    await app.pressButton(t('recipients.save'));
    await expect(payment.getField(t('recipients.nickname'))).toBeHidden();
    await payment.closeAndExpectWallet(290_000, 2);
  });

  await test.step('day 1: the bank is slow to accept the rent', async () => {
    await setProviderOutcome('stay_pending', accounts.bank);
    await transfer.openBankAmount();
    await payment.payAmount(150_000, pin, { fee: 20 });
    await payment.expectHeading(t('payment.pending.processing.out.title'));
  });

  await test.step('day 2: the rent arrives, and she shares its receipt', async () => {
    await month.resumeOn(2, pin);
    await payment.expectHeading(t('payment.pending.delayed.out.title'));
    await control.releasePayments();
    await payment.expectSuccess('transfer');
    const file = await readSharedFile(page, t('documents.receipt.share'));
    expect(file.name).toMatch(/\.pdf$/);
    await payment.closeAndExpectWallet(139_980, 3);
  });

  await test.step('day 2: a bundle fails, and its retry succeeds', async () => {
    await setProviderOutcome('refuse', phone);
    await app.pressButton(t('home.actions.bundles'));
    await app.getText(/^3 G[Bo]$/).click();
    await payment.authorize(2_000, pin);
    await payment.expectHeading(t('payment.receipt.failed.title'));
    await setProviderOutcome('succeed', phone);
    await app.pressButton(t('recipients.retry'));
    await payment.authorize(2_000, pin);
    await payment.expectSuccess('bundle');
    await payment.closeAndExpectWallet(137_980, 5);
  });

  await test.step('day 15: she pays the saved meter again', async () => {
    await month.resumeOn(15, pin);
    await page
      .getByTestId('transaction-row')
      .getByText(/Maison/)
      .click();
    await app.pressButton(t('recipients.payAgain.out'));
    await payment.authorize(10_000, pin);
    await payment.expectSuccess('electricity');
    await payment.closeAndExpectWallet(127_980, 5);
  });

  await test.step('day 15: she pays a tax', async () => {
    await app.pressButton(t('home.actions.tax'));
    await transfer.fillField(
      t('payment.types.tax.accountLabel'),
      taxReferences.createFullOnly()
    );
    await app.pressButton(t('bills.tax.lookup'));
    await app.pressButton(t('bills.tax.payInFull'));
    await payment.authorize(30_000, pin);
    await payment.expectSuccess('tax');
    await payment.closeAndExpectWallet(97_980, 5);
  });

  await test.step('day 25: she forgets her PIN on a new phone', async () => {
    await month.advanceTo(25);
    await app.uninstall();
    await auth.openFlow('signIn');
    await auth.verifyPhone(phone);
    await auth.resetPin(account);
    await app.getText(t('auth.pinReset.doneTitle')).waitFor();
    await app.pressButton(t('common.continue'));
    await month.expectBalance(97_980);
  });

  await test.step('day 25: the saved meter is there, under the cap', async () => {
    await app.pressButton(t('home.actions.electricity'));
    await app.pressButton(/^Maison /);
    await payment.enterAmount(25_000);
    await expect(page.getByRole('alert').last()).toContainText(
      payment.formatAmount(20_000)
    );
    await app.pressButton(t('common.back'));
    await app.pressButton(t('common.deleteDigit'));
    await app.pressButton(t('common.continue'));
    await payment.authorize(2_500, NEW_PIN);
    await payment.expectSuccess('electricity');
    await payment.closeAndExpectWallet(95_480, 5);
  });

  await month.expectRecords({
    moneyIn: 300_000,
    moneyOut: 204_520,
    balance: 95_480,
    rowCount: 8,
  });
});

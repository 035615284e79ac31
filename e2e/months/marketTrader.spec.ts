import { expect } from '../fixtures';
import { test } from '../harness/monthSteps';

test.use({ language: 'rw' });

test('a month of a market trader', async ({
  app,
  cashOut,
  control,
  createAccount,
  month,
  page,
  payment,
  readSms,
  startSignedIn,
  t,
  transfer,
}) => {
  test.slow();
  await month.advanceTo(1, 1);
  const customer = await createAccount({
    fullName: 'Eric Mugisha',
    balance: 100_000,
  });
  const supplier = await createAccount({ fullName: 'Jean Bosco Habimana' });
  const { phone, pin } = await startSignedIn({
    fullName: 'Vestine Mukandayisenga',
    balance: 1_200_000,
  });

  async function openSupplierConfirm(amount: number) {
    await app.pressButton(t('home.actions.send'));
    await transfer.submitPhone(supplier.phone);
    await payment.enterAmount(amount);
  }

  await test.step('day 1: a customer pays at the stall', async () => {
    await app.pressButton(t('scan.receive.action'));
    await page
      .getByRole('img', { name: t('scan.receive.codeLabel') })
      .waitFor();
    await month.sendMoney(customer, phone, 12_000);
    await expect(app.getText(/12,000.*Eric Mugisha/)).toBeVisible();
    await app.pressButton(t('common.back'));
    await month.expectBalance(1_212_000);
  });

  await test.step('day 1: she requests a debt from him', async () => {
    await app.pressButton(t('requests.title'));
    await app.pressButton(t('requests.create.action'));
    await transfer.fillField(t('requests.create.reason'), 'Ibirayi');
    await transfer.submitPhone(customer.phone);
    await app.typeOnKeypad('8000');
    await app.pressButton(t('requests.create.submit'));
    await expect(page.getByTestId('request-card')).toContainText(
      t('requests.status.pending')
    );
  });

  await test.step('day 5: that request has expired', async () => {
    await month.resumeOn(5, pin);
    await expect(page.getByTestId('request-card')).toContainText(
      t('requests.status.expired')
    );
    await app.pressButton(t('common.back'));
  });

  await test.step('day 5: she approves the supplier’s request', async () => {
    await control.createRequest({
      requester: supplier.phone,
      payerPhone: phone,
      amount: 700_000,
      reason: 'Umuceri',
    });
    await app.pressButton(t('requests.pendingCount', { count: 1 }));
    await app.pressButton(t('requests.approve'));
    await payment.authorize(700_000, pin);
    await payment.expectSuccess('request_pay');
    await payment.closeAndExpectWallet(512_000, 3);
    await readSms(supplier.phone, /Vestine Mukandayisenga.*700,000/);
  });

  await test.step('day 5: the daily limit stops a second payment', async () => {
    await openSupplierConfirm(400_000);
    await expect(page.getByRole('alert')).toContainText(
      payment.formatAmount(300_000)
    );
    await expect(payment.getSubmitButton(400_000)).toBeDisabled();
  });

  await test.step('day 6: the same payment succeeds', async () => {
    await month.resumeOn(6, pin);
    await payment.authorize(400_000, pin);
    await payment.expectSuccess('transfer');
    await payment.closeAndExpectWallet(112_000, 4);
  });

  await test.step('day 15: she withdraws cash at an agent', async () => {
    await month.resumeOn(15, pin);
    await app.pressButton(t('home.actions.cashOut'));
    const code = await cashOut.createCode(5_000, 5_200, pin);
    await cashOut.redeemCode(phone, code);
    await payment.expectSuccess('cashout');
    await payment.closeAndExpectWallet(106_800, 5);
  });

  await test.step('day 27: she adds what a payment is short of', async () => {
    await month.resumeOn(27, pin);
    await openSupplierConfirm(150_000);
    await payment.addMissingAmount(43_200, pin);
    await payment.authorize(150_000, pin);
    await payment.expectSuccess('transfer');
    await payment.closeAndExpectWallet(0, 5);
  });

  await month.expectRecords({
    moneyIn: 1_255_200,
    moneyOut: 1_255_200,
    balance: 0,
    rowCount: 7,
  });
});

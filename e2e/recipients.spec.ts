import { mergeTests } from '@playwright/test';
import { expect } from './fixtures';
import { test as faultTest } from './harness/offlineSteps';
import { FRIEND_PHONE, test as receiptTest } from './harness/recipientSteps';

const test = mergeTests(faultTest, receiptTest);

const FIRST_PAYMENT_WARNING = /^This is your first payment/;
const DUPLICATE_WARNING = /same amount in the last 5\sminutes/;

test('a saved meter is named in lists and shows its newest token offline', async ({
  app,
  faults,
  page,
  payment,
  receipt,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await receipt.buyElectricity(pin);
  await receipt.saveRecipient('Home meter');
  await app.pressButton('Done');
  await expect(page.getByTestId('transaction-row').first()).toContainText(
    'Home meter'
  );

  await app.pressButton('Electricity');
  await app.pressButton(/^Home meter Aline/);
  await payment.payAmount(1_000, pin);
  const newestToken = await payment.getTokens().innerText();
  await page.waitForFunction(
    (digits) =>
      new RegExp(`lastPurchase(?:(?!lastPurchase).){0,900}${digits}`).test(
        localStorage.getItem('storage:responses') ?? ''
      ),
    newestToken.replaceAll(/\D/g, '')
  );
  await faults.restartOffline();
  await app.pressButton('Electricity');

  await expect(page.getByTestId('saved-meter-token')).toContainText(
    newestToken
  );
});

test('a saved number is offered in every form that takes a phone', async ({
  app,
  page,
  receipt,
  startSignedIn,
  transfer,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await receipt.buyAirtimeForFriend(pin);
  await receipt.saveRecipient('Mama');
  await app.pressButton('Done');
  const savedRow = page.getByTestId('saved-recipient');
  const friendNumber = new RegExp(`· ${FRIEND_PHONE.replaceAll(' ', '\\s')}$`);

  for (const action of ['Airtime', 'Bundles', 'Add money']) {
    await app.pressButton(action);
    await app.pressButton('Change');
    await savedRow.click();
    await expect(app.getText('Mama')).toBeVisible();
    await expect(app.getText(friendNumber)).toBeVisible();
    await app.pressButton('Back');
  }
  await transfer.openForm('mobile_money');
  await savedRow.click();
  await expect(app.getText(friendNumber)).toBeVisible();
});

test('a saved bank account is paid without typing', async ({
  app,
  page,
  payment,
  receipt,
  startSignedIn,
  transfer,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await transfer.openBankAmount();
  await payment.payAmount(1_000, pin, { fee: 20 });
  await receipt.saveRecipient('Landlord');
  await app.pressButton('Done');

  await transfer.openForm('bank');
  await page.getByTestId('saved-recipient').click();
  await payment.payAmount(500, pin, { fee: 20 });

  await expect(app.getButton('Saved as Landlord')).toBeVisible();
  await payment.closeAndExpectWallet(3_460, 3);
});

test('a saved recipient is renamed and removed from Profile', async ({
  app,
  page,
  payment,
  receipt,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await receipt.buyAirtimeForFriend(pin);
  await receipt.saveRecipient('Mama');
  await app.pressButton('Done');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await app.pressButton('Saved recipients');
  const savedRow = page.getByTestId('saved-recipient');

  await savedRow.click();
  await payment.getField('Nickname').fill('N’Gabo Émile');
  await app.pressButton('Save');
  await expect(savedRow).toContainText('N’Gabo Émile');

  await savedRow.click();
  await app.pressButton('Remove');
  await expect(app.getButton('Open History')).toBeVisible();
});

test('Confirm warns about a new recipient, and then about a duplicate', async ({
  app,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await payment.openElectricityConfirm(2_000);
  await expect(app.getText(FIRST_PAYMENT_WARNING)).toBeVisible();
  await payment.authorize(2_000, pin);

  await app.pressButton('Pay again');
  await expect(app.getText(DUPLICATE_WARNING)).toBeVisible();
  await payment.authorize(2_000, pin);

  await payment.expectSuccess('electricity');
  await payment.closeAndExpectWallet(1_000, 3);
});

test('only a failed payment offers Retry, which gets a new reference', async ({
  app,
  payment,
  receipt,
  setProviderOutcome,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await setProviderOutcome('decline');
  await payment.submitAirtimePayment(1_000, pin);
  await payment.expectHeading('Payment failed');
  const failedReference = await receipt.readReference();
  await setProviderOutcome('succeed');

  await app.pressButton('Retry payment');
  await payment.authorize(1_000, pin);

  await payment.expectSuccess('airtime');
  expect(await receipt.readReference()).not.toBe(failedReference);
  await expect(app.getButton('Retry payment')).toBeHidden();
  await payment.closeAndExpectWallet(4_000, 3);
});

test('a reversal updates the open receipt and Home', async ({
  app,
  control,
  page,
  payment,
  receipt,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await receipt.buyAirtimeForFriend(pin);
  const reference = await receipt.readReference();

  await control.reversePayment(reference);

  await payment.expectHeading('Payment reversed');
  await expect(app.getButton('Pay again')).toBeHidden();
  await payment.closeAndExpectWallet(5_000, 3);
  const reversalRow = page.getByTestId('transaction-row').first();
  await expect(reversalRow).toContainText('Reversal');
  await expect(reversalRow).toContainText('+500');
});

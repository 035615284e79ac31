import { meters } from '../harness/paymentSteps';
import { test } from '../harness/recipientSteps';

const LONG_NICKNAME = 'Nyirahabimana-Mukarugwiza Marie-Claudine';

test('saved recipients', async ({
  app,
  captureScreen,
  page,
  receipt,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 9_999_999 });
  async function openFromProfile() {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await app.pressButton('Saved recipients');
  }
  await openFromProfile();
  await app.getButton('Open History').waitFor();
  await captureScreen('recipients-empty');
  await app.pressButton('Back');
  await page.getByRole('tab', { name: 'Home' }).click();

  await receipt.buyElectricity(pin, meters.threeTokens);
  await app.pressButton('Save meter');
  await captureScreen('recipients-save');
  await app.pressButton('Close');
  await receipt.saveRecipient('Home meter');
  await app.pressButton('Done');
  await receipt.buyAirtimeForFriend(pin);
  await captureScreen('recipients-receipt');
  await receipt.saveRecipient(LONG_NICKNAME);
  await app.pressButton('Pay again');
  await app.getText(/last 5\sminutes/).waitFor();
  await captureScreen('recipients-duplicate-warning');
  await app.pressButton('Back');
  await app.pressButton('Done');

  await app.pressButton('Electricity');
  await page.getByTestId('saved-meter-token').waitFor();
  await captureScreen('recipients-meter-form');
  await app.pressButton('Back');
  await openFromProfile();
  await page.getByTestId('saved-recipient').first().waitFor();
  await captureScreen('recipients-list');
  await page.getByTestId('saved-recipient').first().click();
  await captureScreen('recipients-edit');
});

test('retry and reversal', async ({
  app,
  captureScreen,
  control,
  page,
  payment,
  receipt,
  setProviderOutcome,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await receipt.buyAirtimeForFriend(pin);
  await control.reversePayment(await receipt.readReference());
  await payment.closeAndExpectWallet(5_000, 3);
  await page.getByTestId('transaction-row').first().click();
  await captureScreen('payment-reversal');
  await app.pressButton('Done');

  await setProviderOutcome('decline');
  await payment.openAirtimeConfirm(1_000);
  await payment.authorize(1_000, pin);
  await app.getButton('Retry payment').waitFor();
  await captureScreen('payment-retry');
});

import { test } from '../harness/guestSteps';
import { meters } from '../harness/paymentSteps';

test('electricity', async ({
  advanceClock,
  app,
  captureScreen,
  control,
  guest,
  payment,
  setProviderOutcome,
}) => {
  await setProviderOutcome('stay_pending', guest.payerPhone);
  await guest.openElectricityConfirm(100_000, meters.oneToken);
  await payment.getSubmitButton(100_000).waitFor();
  await captureScreen('guest-confirm');
  await app.pressButton('Back');
  await captureScreen('guest-payer');
  await app.pressButton('Continue');
  await payment.getSubmitButton(100_000).click();
  await payment.expectHeading('Approve on your phone');
  await captureScreen('guest-waiting');
  await advanceClock(121);
  await payment.expectHeading('Taking longer than usual');
  await captureScreen('guest-delayed');
  await control.releasePayments();
  await app.launch();
  await payment.expectSuccess('electricity');
  await captureScreen('guest-token');
  await app.pressButton('Done');
  await app.pressButton('Buy without account');
  await captureScreen('guest-products');
});

test('refund', async ({ app, captureScreen, control, guest, payment }) => {
  await control.setRefusedKinds(['vending', 'payout']);
  await guest.openAirtimeConfirm(1_000);
  await payment.getSubmitButton(1_000).click();
  await app.getText(/We’re refunding/).waitFor();
  await captureScreen('guest-refunding');
  await app.pressButton('Done');
  await app.pressButton('Buy without account');
  await app.getText('Failed').waitFor();
  await captureScreen('guest-products-failed');
});

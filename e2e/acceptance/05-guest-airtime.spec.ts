import { expect } from '../fixtures';
import { test } from '../harness/guestSteps';

test('acceptance 05: guest airtime waits, then succeeds once the payer confirms', async ({
  app,
  control,
  guest,
  payment,
  readSms,
  setProviderOutcome,
}) => {
  await setProviderOutcome('stay_pending');
  await guest.openAirtimeConfirm(1_000);
  await payment.getSubmitButton(1_000).click();
  await payment.expectHeading('Approve on your phone');

  await setProviderOutcome('succeed');
  await expect
    .poll(async () => {
      await control.releasePayments();
      return (await control.listSms(guest.payerPhone)).length;
    })
    .toBe(1);

  await payment.expectSuccess('airtime');
  expect(await readSms(guest.payerPhone)).toContain('1,000 RWF of airtime');
  await app.pressButton('Done');
  await expect(app.getButton('Buy without account')).toBeVisible();
});

import { expect } from './fixtures';
import { GUEST_PURCHASE_URL, test } from './harness/guestSteps';
import { meters, TOKEN_PATTERN } from './harness/paymentSteps';

test('a token survives a restart, and stays in the recent purchases', async ({
  app,
  control,
  guest,
  page,
  payment,
}) => {
  await guest.openElectricityConfirm(2_000, meters.oneToken);
  await expect(app.getText('Al*** Uw***').last()).toBeVisible();
  await payment.getSubmitButton(2_000).click();
  await expect(payment.getTokens()).toHaveText(TOKEN_PATTERN);
  const token = await payment.getTokens().innerText();

  await app.launch();
  await expect(payment.getTokens()).toHaveText(token);
  await app.pressButton('Resend');
  await expect.poll(() => control.listSms(guest.payerPhone)).toHaveLength(2);
  await app.pressButton('Done');

  await app.launch();
  await app.pressButton('Buy without account');
  await page.getByTestId('guest-purchase-row').click();
  await expect(payment.getTokens()).toHaveText(token);
});

test('a refund is shown as owed until the provider pays it', async ({
  advanceClock,
  app,
  control,
  guest,
  payment,
  readSms,
}) => {
  await control.setRefusedKinds(['vending', 'payout']);
  await guest.openAirtimeConfirm(1_000);
  await payment.getSubmitButton(1_000).click();
  await expect(app.getText(/We’re refunding 1,000\sRWF/)).toBeVisible();
  await readSms(guest.payerPhone, /We owe you/);

  await control.setRefusedKinds([]);
  await advanceClock(600);
  await readSms(guest.payerPhone, /We refunded/);
  await app.launch();

  await expect(app.getText(/We refunded 1,000\sRWF/)).toBeVisible();
});

test('a declined prompt says that no money was taken', async ({
  app,
  guest,
  payment,
  setProviderOutcome,
}) => {
  await setProviderOutcome('decline', guest.payerPhone);
  await guest.openAirtimeConfirm(1_000);

  await payment.getSubmitButton(1_000).click();

  await expect(app.getText(/declined\. No money was taken/)).toBeVisible();
});

test('a response lost after commit resolves to the purchase', async ({
  guest,
  page,
  payment,
}) => {
  await guest.openAirtimeConfirm(1_000);
  await page.route(
    GUEST_PURCHASE_URL,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );

  await payment.getSubmitButton(1_000).click();

  await payment.expectSuccess('airtime');
});

test('a request that arrives after its key is voided sends no prompt', async ({
  guest,
  page,
  payment,
  request,
}) => {
  await guest.openAirtimeConfirm(1_000);
  await page.route(GUEST_PURCHASE_URL, (route) => route.abort(), { times: 1 });
  const delayedRequest = page.waitForRequest(GUEST_PURCHASE_URL);
  await payment.getSubmitButton(1_000).click();
  await payment.expectHeading('No money moved');

  const response = await request.fetch(await delayedRequest);

  expect(await response.json()).toMatchObject({
    code: 'idempotency_key_voided',
  });
});

test('an amount above the guest limit names the range', async ({
  app,
  payment,
}) => {
  await app.launch();
  await app.pressButton('Buy without account');
  await app.getText('Electricity').click();
  await payment.submitMeter(meters.oneToken);

  await payment.enterAmount(100_001);

  await expect(app.getText(/Enter 500 to 100,000\sRWF/)).toBeVisible();
});

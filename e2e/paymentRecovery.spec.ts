import { expect } from './fixtures';
import { CHECKING_TITLE, test } from './harness/offlineSteps';
import {
  KEY_RESOLUTIONS_URL,
  PAYMENTS_URL,
  TOKEN_PATTERN,
} from './harness/paymentSteps';

test('a response lost after commit resolves to one payment after a restart', async ({
  app,
  faults,
  page,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await faults.losePaymentResponse(pin);
  await expect(page.getByRole('button')).toHaveText(['Back to Home']);

  await app.launch();
  await app.typeOnKeypad(pin);
  await payment.expectHeading(CHECKING_TITLE);
  await page.unroute(KEY_RESOLUTIONS_URL);

  await payment.expectSuccess('airtime');
  await payment.closeAndExpectWallet(4_000, 2);
});

test('a request that arrives after its key is voided posts nothing', async ({
  page,
  payment,
  request,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await page.route(PAYMENTS_URL, (route) => route.abort());
  const delayedRequest = page.waitForRequest(PAYMENTS_URL);
  await payment.submitAirtimePayment(1_000, pin);
  await payment.expectHeading('No money moved');

  const response = await request.fetch(await delayedRequest);

  expect(await response.json()).toMatchObject({
    code: 'idempotency_key_voided',
  });
  await payment.closeAndExpectWallet(5_000, 1);
});

test('a late callback shows the delay, then one token and one debit', async ({
  advanceClock,
  app,
  control,
  payment,
  setProviderOutcome,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await setProviderOutcome('stay_pending');
  await payment.submitElectricityPayment(2_000, pin);
  await payment.expectHeading('Processing your payment');

  await advanceClock(121);
  await payment.expectHeading('Taking longer than usual');
  await expect(app.getText(/we’ll notify you/)).toBeVisible();
  await control.releasePayments();

  await expect(payment.getTokens()).toHaveText(TOKEN_PATTERN);
  await payment.closeAndExpectWallet(3_000, 2);
});

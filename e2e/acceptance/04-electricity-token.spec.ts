import { expect } from '../fixtures';
import { test, TOKEN_PATTERN } from '../harness/paymentSteps';

test('acceptance 04: the receipt shows a token and units, and the SMS has the token', async ({
  app,
  payment,
  readSms,
  startSignedIn,
}) => {
  const { phone, pin } = await startSignedIn({ balance: 5_000 });

  await payment.submitElectricityPayment(2_000, pin);

  await expect(payment.getTokens()).toHaveText(TOKEN_PATTERN);
  await expect(app.getText(/^\d+\.\d+\skWh/)).toBeVisible();
  expect(await readSms(phone, TOKEN_PATTERN)).toContain(
    await payment.getTokens().innerText()
  );
});

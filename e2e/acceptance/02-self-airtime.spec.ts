import { expect } from '../fixtures';
import { test } from '../harness/paymentSteps';

test('acceptance 02: 1,000 of own airtime leaves 4,000 of 5,000', async ({
  app,
  page,
  payment,
  startSignedIn,
}) => {
  const { phone, pin } = await startSignedIn({ balance: 5_000 });
  expect(phone).toMatch(/^\+25078/);

  // With the Pay button, these are the four taps of the budget.
  await app.pressButton('Airtime');
  await app.pressButton('1,000');
  await app.pressButton('Continue');

  await expect(page.getByTestId('quote-total')).toHaveText(/^Total1,000\sRWF$/);
  await expect(app.getText(/^Network A · 078/)).toBeVisible();
  await payment.authorize(1_000, pin);
  await payment.expectSuccess('airtime');
  await payment.closeAndExpectWallet(4_000, 2);
});

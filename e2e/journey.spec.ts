import { languages } from '../src/i18n';
import { expect } from './fixtures';
import { createApplicant } from './harness/authSteps';
import { test, TOKEN_PATTERN } from './harness/paymentSteps';

for (const language of languages) {
  test.describe(language, () => {
    test.use({ language });

    test('a new user adds money, buys airtime and electricity, and sees the token', async ({
      app,
      auth,
      page,
      payment,
      t,
    }) => {
      const applicant = createApplicant();
      await auth.openFlow('createAccount');
      await auth.signUp(applicant);

      await payment.submitTopupPayment(5_000, applicant.pin);
      await payment.expectSuccess('topup');
      await payment.closeAndExpectWallet(5_000, 1);

      await payment.submitAirtimePayment(1_000, applicant.pin);
      await payment.expectSuccess('airtime');
      await payment.closeAndExpectWallet(4_000, 2);

      await payment.submitElectricityPayment(2_000, applicant.pin);
      await expect(payment.getTokens()).toHaveText(TOKEN_PATTERN);
      const token = await payment.getTokens().innerText();
      await payment.closeAndExpectWallet(2_000, 3);

      await app.setNetworkConnected(false);
      await page.getByRole('button', { name: t('home.lastToken') }).click();
      await expect(payment.getTokens()).toHaveText(token);
    });
  });
}

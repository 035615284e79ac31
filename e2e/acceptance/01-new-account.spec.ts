import { languages } from '../../src/i18n';
import { expect } from '../fixtures';
import { createApplicant, test } from '../harness/authSteps';

for (const language of languages) {
  test.describe(language, () => {
    test.use({ language });

    test('acceptance 01: a new account has 0 RWF and an empty history', async ({
      app,
      auth,
      page,
      t,
    }) => {
      const applicant = createApplicant();

      await auth.openFlow('createAccount');
      await auth.signUp(applicant);

      await expect(page.getByTestId('wallet-balance')).toHaveText(/^0\s*RWF$/);
      await expect(app.getText(t('history.emptyTitle'))).toBeVisible();
    });
  });
}

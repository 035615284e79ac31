import { expect } from '../fixtures';
import { test } from '../harness/authSteps';

test('acceptance 06: five wrong PINs lock the account for 30 minutes', async ({
  advanceClock,
  app,
  auth,
  createAccount,
  page,
}) => {
  const account = await createAccount();
  await auth.signIn(account);
  await auth.restartToLock();
  await auth.confirmSignOut();
  await app.pressButton('Sign in');

  await auth.lockAccount();

  await expect(page.getByRole('alert')).toContainText('locked for 30 minutes');
  await expect(page.getByRole('timer')).toHaveText(/^29:\d\d$/);

  await test.step('the correct PIN is refused during the lock', async () => {
    await advanceClock(20 * 60);
    await auth.openFlow('signIn');
    await app.typeOnKeypad(account.pin);
    await expect(page.getByRole('alert')).toContainText(
      'locked for 10 minutes'
    );
  });

  await test.step('the correct PIN is accepted after the lock', async () => {
    await advanceClock(10 * 60);
    await auth.openFlow('signIn');
    await app.typeOnKeypad(account.pin);
    await auth.expectHome();
  });
});

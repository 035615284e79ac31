import { expect } from './fixtures';
import { createApplicant, test } from './harness/authSteps';

test('a new device signs in with a code and the PIN', async ({
  auth,
  createAccount,
  page,
}) => {
  await auth.signIn(await createAccount({ balance: 7500 }));

  await expect(page.getByTestId('wallet-balance')).toContainText('7,500');
});

test('sign-out keeps the device trusted', async ({
  app,
  auth,
  createAccount,
}) => {
  const account = await createAccount();
  await auth.signIn(account);
  await app.getText('Profile').click();
  await auth.confirmSignOut();

  await auth.openFlow('signIn');
  await app.typeOnKeypad(account.pin);

  await auth.expectHome();
});

test('sign-in with a number that has no account continues to sign-up', async ({
  auth,
}) => {
  const applicant = createApplicant();

  await auth.openFlow('signIn');
  await auth.signUp(applicant);

  await auth.expectHome();
});

test('sign-up with an existing number continues to sign-in', async ({
  app,
  auth,
  createAccount,
}) => {
  const account = await createAccount();

  await auth.openFlow('createAccount');
  await auth.verifyPhone(account.phone);
  await app.typeOnKeypad(account.pin);

  await auth.expectHome();
});

test('sign-in sets the user language to the app language', async ({
  auth,
  createAccount,
  page,
}) => {
  const account = await createAccount({ language: 'rw' });
  const profileUpdate = page.waitForResponse('**/v1/profile');

  await auth.signIn(account);

  expect(await (await profileUpdate).json()).toMatchObject({ language: 'en' });
});

test('Help shows the support contacts before sign-in', async ({
  app,
  page,
}) => {
  await app.launch();

  await app.pressButton('Help');

  await expect(page.getByRole('dialog')).toContainText(
    /Call us.*\d{3}.*Email us.*@/
  );
});

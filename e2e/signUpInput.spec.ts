import { expect } from './fixtures';
import { createApplicant, test } from './harness/authSteps';

test.beforeEach(({ auth }) => auth.openFlow('createAccount'));

test('an unsupported prefix names the accepted ones', async ({
  auth,
  page,
}) => {
  await auth.submitPhone('0750000123');

  await expect(page.getByRole('alert')).toContainText('078, 079, 072 or 073');
});

test('a pasted international number is shown in national format', async ({
  auth,
}) => {
  await auth.getField('Phone number').fill('+250 780 000 123');

  await expect(auth.getField('Phone number')).toHaveValue('0780 000 123');
});

test('a wrong code shows the attempts left', async ({
  auth,
  page,
  readCode,
}) => {
  const { phone } = createApplicant();
  await auth.submitPhone(phone);
  const wrongCode = (await readCode(phone)) === '000000' ? '111111' : '000000';

  await auth.getField('Verification code').fill(wrongCode);

  await expect(page.getByRole('alert')).toContainText('4 attempts left');
});

test('a short national ID names the required length', async ({
  auth,
  page,
}) => {
  const applicant = createApplicant();
  await auth.verifyPhone(applicant.phone);

  await auth.submitIdentity({ ...applicant, nationalId: '1199080' });

  await expect(page.getByRole('alert')).toContainText('16 digits');
});

test('a sequential PIN is refused', async ({ app, auth, page }) => {
  const applicant = createApplicant();
  await auth.verifyPhone(applicant.phone);
  await auth.submitIdentity(applicant);

  await app.typeOnKeypad('12345');

  await expect(page.getByRole('alert')).toContainText('easy to guess');
});

test('a taken national ID can be corrected without a new code', async ({
  auth,
  createAccount,
  page,
}) => {
  const applicant = createApplicant();
  const { nationalId } = await createAccount();
  await auth.verifyPhone(applicant.phone);
  await auth.submitIdentity({ ...applicant, nationalId });
  await auth.choosePin(applicant.pin);
  await expect(page.getByRole('alert')).toContainText('already has an account');

  await auth.submitNationalId(applicant.nationalId);
  await auth.choosePin(applicant.pin);

  await auth.expectHome();
});

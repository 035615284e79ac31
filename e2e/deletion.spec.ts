import { expect } from './fixtures';
import { test } from './harness/securitySteps';

const CANCELLATION_SECONDS = 14 * 24 * 3_600;

test('the closing transfer clears a small balance, and the account is deleted after 14 days', async ({
  advanceClock,
  app,
  payment,
  profile,
  readSms,
  startSignedIn,
}) => {
  const { phone, pin } = await startSignedIn({ balance: 110 });
  await profile.openRow('Delete my account');
  await app.pressButton(/You still have 110/);
  await payment.authorize(110, pin);
  await payment.expectSuccess('closing_transfer');
  await app.pressButton('Done');
  await profile.requestDeletion(pin);

  await advanceClock(CANCELLATION_SECONDS);

  await readSms(phone, /your account is deleted/);
  await app.launch();
  await expect(app.getButton('Create account')).toBeVisible();
});

test('a request is shown on Home and can be cancelled', async ({
  app,
  profile,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn();
  await profile.requestDeletion(pin);
  await app.pressButton('Back');
  await profile.openTab('home');

  await app.pressButton('Review or cancel');
  await app.pressButton('Keep my account');

  await expect(app.getButton('Add money')).toBeVisible();
  await expect(app.getButton('Review or cancel')).toBeHidden();
});

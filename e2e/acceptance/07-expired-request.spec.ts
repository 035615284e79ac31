import { expect, test } from '../fixtures';

test('acceptance 07: an expired request shows so, with Approve disabled', async ({
  advanceClock,
  app,
  control,
  createAccount,
  startSignedIn,
}) => {
  const requester = await createAccount();
  const { phone } = await startSignedIn({ balance: 5_000 });
  await control.createRequest({
    requester: requester.phone,
    payerPhone: phone,
    amount: 2_000,
    reason: 'Lunch',
  });
  await expect(app.getButton('1 request to approve')).toBeVisible();

  await advanceClock(72 * 3_600);
  await app.pressButton('Requests');

  await expect(app.getText('Expired')).toBeVisible();
  await expect(app.getButton('Approve')).toBeDisabled();
});

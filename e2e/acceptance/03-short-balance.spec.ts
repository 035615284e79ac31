import { expect } from '../fixtures';
import { test } from '../harness/transferSteps';

test('acceptance 03: sending 500 of 300 is blocked before the PIN', async ({
  app,
  createAccount,
  payment,
  request,
  startSignedIn,
  transfer,
}) => {
  const payee = await createAccount();
  const { sessionToken } = await startSignedIn({ balance: 300 });

  await app.pressButton('Send');
  await transfer.submitPhone(payee.phone);
  await payment.enterAmount(500);

  await expect(
    app.getText(/Your balance is too low. Add 200\sRWF.*/)
  ).toBeVisible();
  await expect(payment.getSubmitButton(500)).toBeHidden();
  const history = await request.get('/v1/transactions', {
    headers: { Authorization: `Bearer ${sessionToken}` },
  });
  expect(await history.json()).toMatchObject({ items: [{ type: 'topup' }] });
});

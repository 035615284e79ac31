import { expect } from './fixtures';
import { test } from './harness/cashOutSteps';

test.describe('with an active code', () => {
  let phone: string;
  let code: string;

  test.beforeEach(async ({ app, cashOut, startSignedIn }) => {
    const account = await startSignedIn({ balance: 20_000 });
    await app.pressButton('Cash out');
    phone = account.phone;
    code = await cashOut.createCode(5_000, 5_200, account.pin);
  });

  test('the receipt follows the agent’s redemption', async ({
    cashOut,
    payment,
  }) => {
    expect(await cashOut.redeemCode(phone, code)).toMatchObject({
      amount: 5_000,
    });

    await payment.expectSuccess('cashout');
    await payment.closeAndExpectWallet(14_800, 2);
  });

  test('Cancel returns the amount and the fee', async ({ app, payment }) => {
    await app.pressButton('Cancel withdrawal');
    await expect(app.getText('Cancel this withdrawal?')).toBeVisible();
    await app.pressButton('Cancel withdrawal');

    await expect(app.getText(/You cancelled this withdrawal/)).toBeVisible();
    await payment.closeAndExpectWallet(20_000, 2);
  });

  test('expiry returns the amount and the fee', async ({
    advanceClock,
    app,
    payment,
  }) => {
    await advanceClock(15 * 60);

    await expect(app.getText(/wasn’t used within 15\sminutes/)).toBeVisible();
    await payment.closeAndExpectWallet(20_000, 2);
  });

  test('Home reopens the code offline', async ({ app, page }) => {
    await app.pressButton('Done');
    await app.setNetworkConnected(false);

    await app.pressButton(/^Withdrawal code/);

    await expect(page.getByTestId('withdrawal-code')).toHaveText(code);
    await expect(app.getText(/^Expires in 1[45]:\d\d$/).last()).toBeVisible();
  });

  test('a second cash-out leads to the active code', async ({ app, page }) => {
    await app.pressButton('Done');
    await app.pressButton('Cash out');

    await app.pressButton('Show my code');

    await expect(page.getByTestId('withdrawal-code')).toHaveText(code);
  });
});

test('an unknown agent code is named under the field', async ({
  app,
  cashOut,
  startSignedIn,
  t,
}) => {
  await startSignedIn();
  await app.pressButton('Cash out');

  await cashOut.submitAgentCode('404404');

  await expect(app.getText(t('errors.codes.agent_not_found'))).toBeVisible();
});

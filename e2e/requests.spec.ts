import { expect } from './fixtures';
import { accounts, test } from './harness/transferSteps';

test.describe('a merchant’s request', () => {
  let pin: string;

  test.beforeEach(async ({ app, control, startSignedIn }) => {
    const payer = await startSignedIn({ balance: 5_000 });
    pin = payer.pin;
    await control.createRequest({
      requester: accounts.merchantCode,
      payerPhone: payer.phone,
      amount: 2_000,
      reason: 'Order 1042',
    });
    await app.pressButton('1 request to approve');
  });

  test('is approved through Confirm', async ({ app, payment }) => {
    await app.pressButton('Approve');
    await payment.authorize(2_000, pin);

    await payment.expectSuccess('request_pay');
    await expect(app.getText('Order 1042')).toBeVisible();
    await payment.closeAndExpectWallet(3_000, 2);
    await app.pressButton('Requests');
    await expect(app.getText('Paid')).toBeVisible();
  });

  test('is declined with one tap on a reason', async ({ app }) => {
    await app.pressButton('Decline');
    await app.pressButton('I already paid');

    await expect(app.getText('Answer: I already paid')).toBeVisible();
    await expect(app.getButton('Approve')).toBeHidden();
  });
});

test.describe('Request money', () => {
  test.beforeEach(async ({ app, createAccount, startSignedIn, transfer }) => {
    const payer = await createAccount({ fullName: 'Eric Mugisha' });
    await startSignedIn();
    await app.pressButton('Requests');
    await app.pressButton('Request money');
    await transfer.fillField('Reason', 'Lunch');
    await transfer.submitPhone(payer.phone);
    await app.pressButton('2,000');
  });

  test('a sent request can be cancelled', async ({ app }) => {
    await app.pressButton('Send request');
    await expect(app.getText(/^Request sent to Eric Mugisha/)).toBeVisible();

    await app.pressButton('Cancel request');

    await expect(app.getText('Cancelled')).toBeVisible();
  });

  test('a retry after a lost response asks once', async ({ app, page }) => {
    await page.route(
      '**/v1/requests',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 }
    );
    await app.pressButton('Send request');
    await expect(app.getText(/^Agaseke can’t be reached/)).toBeVisible();

    await app.pressButton('Send request');

    await expect(app.getText(/^Request sent to/)).toBeVisible();
    await expect(page.getByTestId('request-card')).toHaveCount(1);
  });
});

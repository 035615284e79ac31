import { expect } from './fixtures';
import { createSession } from './harness/createSession';
import { accounts, test } from './harness/transferSteps';

test('a transfer to a user carries its note to both receipts', async ({
  app,
  auth,
  createAccount,
  page,
  payment,
  readCode,
  request,
  startSignedIn,
  transfer,
}) => {
  const payee = await createAccount({ fullName: 'N’Gabo Émile' });
  const { pin } = await startSignedIn({ balance: 5_000 });

  await app.pressButton('Send');
  await transfer.submitPhone(payee.phone);
  await expect(app.getText('N’Gabo Émile')).toBeVisible();
  await transfer.addNote('Rent, January');
  await payment.enterAmount(2_000);
  await expect(page.getByTestId('quote-total')).toHaveText(/2,000/);
  await expect(app.getText('Rent, January')).toBeVisible();
  await payment.authorize(2_000, pin);
  await payment.expectSuccess('transfer');
  await expect(app.getText('Rent, January')).toBeVisible();
  await payment.closeAndExpectWallet(3_000, 2);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await auth.confirmSignOut();
  await app.getButton('Create account').waitFor();
  await app.callControl(
    'startSession',
    await createSession(request, payee, readCode)
  );
  await page.getByTestId('transaction-row').click();
  await payment.expectHeading('Money received');
  await expect(app.getText('Rent, January')).toBeVisible();
});

for (const { destination, institutionName } of [
  { destination: 'bank', institutionName: 'Bank of Kigali' },
  { destination: 'ewallet', institutionName: 'Partner e-wallet' },
] as const) {
  test(`a transfer to ${institutionName} adds the fee`, async ({
    app,
    payment,
    startSignedIn,
    transfer,
  }) => {
    const { pin } = await startSignedIn({ balance: 20_000 });

    await transfer.openForm(destination);
    await transfer.submitAccount(institutionName, accounts.bank);
    await expect(app.getText(/^Fee 20 · /)).toBeVisible();
    await payment.payAmount(15_000, pin, { fee: 20 });

    await payment.expectSuccess('transfer');
    await expect(app.getText(institutionName)).toBeVisible();
    await payment.closeAndExpectWallet(4_980, 2);
  });
}

test('a number without a wallet is offered mobile money', async ({
  app,
  payment,
  startSignedIn,
  transfer,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await app.pressButton('Send');
  await transfer.submitPhone(accounts.withoutWallet);

  await app.pressButton('Send to mobile money');

  await expect(app.getText(/^Mobile money · 0720/)).toBeVisible();
  await payment.payAmount(1_000, pin, { fee: 20 });
  await payment.expectSuccess('transfer');
});

test('the user’s own number is refused', async ({
  app,
  startSignedIn,
  transfer,
}) => {
  const { phone } = await startSignedIn();
  await app.pressButton('Send');

  await transfer.submitPhone(phone);

  await expect(app.getText(/^That’s your own number/)).toBeVisible();
});

test('an unknown bank account can be corrected', async ({
  app,
  startSignedIn,
  transfer,
}) => {
  await startSignedIn();
  await transfer.openForm('bank');

  await transfer.submitAccount('Equity Bank', accounts.unknownBank);
  await expect(app.getText(/^We couldn’t find this account/)).toBeVisible();
  await transfer.fillField('Account number', accounts.bank);
  await app.pressButton('Continue');

  await expect(app.getText(/^Equity Bank · 1000/)).toBeVisible();
});

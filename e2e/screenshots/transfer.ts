import { accounts, test } from '../harness/transferSteps';

const LONG_NAME = 'Marie-Immaculée Nyirahabimana Mukamurenzi';

test('send form', async ({ app, captureScreen, startSignedIn, transfer }) => {
  await startSignedIn({ balance: 184_500 });
  await app.pressButton('Send');
  await transfer.submitPhone(accounts.withoutWallet);
  await app.getButton('Send to mobile money').waitFor();
  await captureScreen('transfer-no-wallet');
  await transfer.chooseSegment('Mobile money');
  await captureScreen('transfer-mobile-money');
  await transfer.chooseSegment('E-wallet');
  await captureScreen('transfer-e-wallet');
  await transfer.chooseSegment('Bank');
  await app.pressButton('Continue');
  await app.setNetworkConnected(false);
  await captureScreen('transfer-bank-errors-offline');
  await app.setNetworkConnected(true);
  await app.pressButton(/Choose a bank/);
  await captureScreen('transfer-banks');
  await app.pressButton('Bank of Kigali');
  await transfer.fillField('Account number', accounts.bank);
  await app.pressButton('Continue');
  await app.typeOnKeypad('9999999');
  await captureScreen('transfer-amount');
});

test('send to a user', async ({
  app,
  captureScreen,
  createAccount,
  payment,
  startSignedIn,
  transfer,
}) => {
  const payee = await createAccount({ fullName: LONG_NAME });
  const { pin } = await startSignedIn({ balance: 184_500 });
  await app.pressButton('Send');
  await transfer.submitPhone(payee.phone);
  await app.pressButton('Add a note');
  await transfer.fillField(
    'Note',
    'School fees for Keza and Ganza, second term'
  );
  await captureScreen('transfer-note');
  await app.pressButton('Done');
  await payment.enterAmount(15_000);
  await payment.getSubmitButton(15_000).waitFor();
  await captureScreen('transfer-confirm');
  await payment.authorize(15_000, pin);
  await payment.expectSuccess('transfer');
  await captureScreen('transfer-receipt');
});

import { accounts, test } from '../harness/transferSteps';

const LONG_NAME = 'Marie-Immaculée Nyirahabimana Mukamurenzi';

test('received requests', async ({
  app,
  captureScreen,
  control,
  createAccount,
  startSignedIn,
}) => {
  const requester = await createAccount({ fullName: LONG_NAME });
  const { phone: payerPhone } = await startSignedIn({ balance: 184_500 });
  await control.createRequest({
    requester: accounts.merchantCode,
    payerPhone,
    amount: 6_800,
    reason: 'Order 1042',
    isExpired: true,
  });
  await control.createRequest({
    requester: requester.phone,
    payerPhone,
    amount: 9_999_999,
    reason: 'Deposit for the plot in Bugesera',
  });
  await app.getButton('1 request to approve').waitFor();
  await captureScreen('requests-home');
  const [notification] = await app.callControl('listNotifications');
  await app.callControl('pressNotification', notification!);
  await app.getButton('Decline').waitFor();
  await captureScreen('requests-single');
  await app.pressButton('Back');
  await app.pressButton('1 request to approve');
  await app.getButton('Decline').waitFor();
  await captureScreen('requests-received');
  await app.pressButton('Decline');
  await captureScreen('requests-decline');
  await app.pressButton('The amount is wrong');
  await app.getText('Declined').waitFor();
  await app.setNetworkConnected(false);
  await captureScreen('requests-declined-offline');
});

test('request money', async ({
  app,
  captureScreen,
  createAccount,
  startSignedIn,
  transfer,
}) => {
  const payer = await createAccount({ fullName: LONG_NAME });
  await startSignedIn();
  await app.pressButton('Requests');
  await app.getText(/^No one has asked/).waitFor();
  await captureScreen('requests-empty');
  await app.pressButton('Request money');
  await transfer.submitPhone(payer.phone);
  await captureScreen('requests-form');
  await transfer.fillField('Reason', 'Lunch on Friday');
  await app.pressButton('Continue');
  await app.pressButton('2,000');
  await captureScreen('requests-amount');
  await app.pressButton('Send request');
  await app.getButton('Cancel request').waitFor();
  await captureScreen('requests-sent');
});

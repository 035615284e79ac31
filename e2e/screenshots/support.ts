import { createPdf, test } from '../harness/supportSteps';

test('Contact us', async ({
  app,
  captureScreen,
  control,
  startSignedIn,
  support,
}) => {
  const { phone } = await startSignedIn();
  await support.openFromProfile('Contact us');
  await app.getText(/the answer will appear here/).waitFor();
  await captureScreen('support-empty');

  await app.pressButton('Write a message');
  await support.fillForm(
    'My token for Nyirahabimana-Mukarugwiza Marie-Claudine',
    'I paid 9,999,999 RWF this morning.\nNo SMS arrived.'
  );
  await support.attach(
    createPdf('Screenshot_20270110-081200.pdf'),
    createPdf('large.pdf', 6_000_000)
  );
  await captureScreen('support-form');
  await app.pressButton('Back');
  await captureScreen('support-discard');
  await app.pressButton('Keep editing');

  await app.pressButton('Send message');
  const { number } = await support.readMail(phone);
  await control.answerTicket(number, 'We are sorry. We have sent it again.');
  await app.getText('Agaseke support').waitFor();
  await captureScreen('support-thread');
  await control.closeTicket(number);
  await app.getText('Closed').waitFor();
  await captureScreen('support-thread-closed');

  await app.pressButton('Back');
  await app.setNetworkConnected(false);
  await captureScreen('support-list-offline');
});

test('notifications', async ({ app, captureScreen, page, startSignedIn }) => {
  await startSignedIn({ balance: 9_999_999 });
  await page.getByTestId('transaction-row').click();
  await captureScreen('support-receipt', {
    scrollTarget: app.getButton('Get help with this payment'),
  });
  await app.pressButton('Get help with this payment');
  await app.pressButton('Send message');
  await captureScreen('support-payment-form');
  await app.pressButton('Back');
  await app.callControl('setNotificationPermission', 'denied');
  await app.pressButton('Done');
  await app.getButton('Not now').waitFor();
  await captureScreen('notifications-offer', {
    scrollTarget: app.getButton('Requests'),
  });

  await app.pressButton('Allow');
  await app.pressButton('Notifications, some unread');
  await page.getByTestId('notification').waitFor();
  await captureScreen('notifications-inbox');

  await app.pressButton('Notification settings');
  await page.getByRole('switch', { name: 'Promotions' }).waitFor();
  await captureScreen('notifications-settings');
});

test('an empty inbox', async ({ app, captureScreen, page, startSignedIn }) => {
  await page.route('**/v1/notifications', (route) =>
    route.fulfill({ json: { items: [] } })
  );
  await startSignedIn();
  await app.pressButton(/^Notifications/);
  await captureScreen('notifications-empty');
});

import { test } from '../harness/cashOutSteps';

test('cash-out', async ({
  app,
  captureScreen,
  cashOut,
  page,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 9_999_999 });
  await app.pressButton('Cash out');
  await captureScreen('cashout-agent');
  await cashOut.createCode(900_000, 907_000, pin);
  await captureScreen('cashout-code');
  await captureScreen('cashout-code-end', {
    scrollTarget: app.getButton('Cancel withdrawal'),
  });
  await app.pressButton('Done');
  await captureScreen('cashout-home');
  await app.pressButton('Cash out');
  await captureScreen('cashout-already-active');
  await app.pressButton('Show my code');
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await app.setNetworkConnected(false);
  await app.getText('The code has expired').last().waitFor();
  await captureScreen('cashout-expired-offline');
  await app.setNetworkConnected(true);
  await app.pressButton('Cancel withdrawal');
  await captureScreen('cashout-cancel');
  await app.pressButton('Cancel withdrawal');
  await app.getText(/You cancelled/).waitFor();
  await captureScreen('cashout-cancelled');
});

test('a redeemed and an expired code', async ({
  advanceClock,
  app,
  captureScreen,
  cashOut,
  payment,
  startSignedIn,
}) => {
  const { phone, pin } = await startSignedIn({ balance: 9_999_999 });
  await app.pressButton('Cash out');
  const code = await cashOut.createCode(5_000, 5_200, pin);
  await cashOut.redeemCode(phone, code.replace(/\s/g, ''));
  await payment.expectSuccess('cashout');
  await captureScreen('cashout-redeemed');
  await app.pressButton('Done');
  await app.pressButton('Cash out');
  await cashOut.createCode(900_000, 907_000, pin);
  await advanceClock(15 * 60);
  await app.getText('Withdrawal expired').waitFor();
  await captureScreen('cashout-expired');
  await app.pressButton('Done');
  await captureScreen('cashout-rows', { scrollTarget: app.getText('Recent') });
});

test('no agents', async ({ app, captureScreen, page, startSignedIn }) => {
  await page.route('**/v1/cash-out', (route) =>
    route.fulfill({ json: { isAvailable: false } })
  );
  await startSignedIn();
  await app.pressButton('Cash out');
  await captureScreen('cashout-unavailable');
});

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

test('no agents', async ({ app, captureScreen, page, startSignedIn }) => {
  await page.route('**/v1/cash-out', (route) =>
    route.fulfill({ json: { isAvailable: false } })
  );
  await startSignedIn();
  await app.pressButton('Cash out');
  await captureScreen('cashout-unavailable');
});

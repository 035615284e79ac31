import { sampleCodes } from '../../dev/sampleCodes';
import { createTransaction } from '../../dev/testing/createTransaction';
import { test } from '../harness/paymentSteps';

const LONG_NAME = 'Nyirahabimana-Mukandayisenga Marie Émile';

test('scanner', async ({ app, captureScreen, payment, startSignedIn }) => {
  await startSignedIn({ balance: 184_500 });
  await app.pressButton('Scan');
  await captureScreen('scan');
  await app.callControl('showQrCode', sampleCodes.url);
  await app.pressButton('Turn on the torch');
  await captureScreen('scan-error');
  await app.pressButton('Enter merchant code');
  await payment.getField('Merchant code').fill('204060');
  await captureScreen('scan-merchant-code');
  await app.pressButton('Continue');
  await app.pressButton('2,000');
  await captureScreen('scan-amount');
});

test('a scanned code', async ({ app, captureScreen, page, startSignedIn }) => {
  let releaseLookup = () => {};
  const released = new Promise<void>((resolve) => {
    releaseLookup = resolve;
  });
  await page.route('**/v1/recipient-lookups', async (route) => {
    await released;
    await route.fulfill({ json: { account: '012345', name: LONG_NAME } });
  });
  await startSignedIn({ balance: 9_999_999 });
  await app.pressButton('Scan');
  await page.getByTestId('camera-view').waitFor();
  await app.callControl('showQrCode', sampleCodes.openAmount);
  await captureScreen('scan-lookup');
  releaseLookup();
  await app.typeOnKeypad('9999999');
  await captureScreen('scan-scanned-amount');
});

test('camera permission', async ({ app, captureScreen, startSignedIn }) => {
  await startSignedIn();
  for (const permission of ['denied', 'blocked', 'unavailable'] as const) {
    await app.callControl('setCameraPermission', permission);
    await app.pressButton('Scan');
    await captureScreen(`scan-camera-${permission}`);
    await app.pressButton('Back');
  }
});

test('receive', async ({ app, captureScreen, page, startSignedIn }) => {
  await startSignedIn({ fullName: LONG_NAME });
  await app.getButton('Hide balance').waitFor();
  await app.pressButton('Receive');
  await captureScreen('receive');
  const transfer = createTransaction({
    type: 'transfer',
    direction: 'in',
    counterpartyName: LONG_NAME,
    amount: 9_999_999,
  });
  await page.route('**/v1/home', async (route) => {
    const home = await (await route.fetch()).json();
    await route.fulfill({ json: { ...home, recentTransactions: [transfer] } });
  });
  await app.callControl('emitEvent', { changedTags: ['Wallet'] });
  await app.getText(/received from/).waitFor();
  await captureScreen('receive-received');
});

import { sampleCodes } from '../../dev/sampleCodes';
import { test } from '../harness/paymentSteps';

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

test('camera permission', async ({ app, captureScreen, startSignedIn }) => {
  await startSignedIn();
  for (const permission of ['denied', 'blocked', 'unavailable'] as const) {
    await app.callControl('setCameraPermission', permission);
    await app.pressButton('Scan');
    await captureScreen(`scan-camera-${permission}`);
    await app.pressButton('Back');
  }
});

test('receive', async ({ app, captureScreen, startSignedIn }) => {
  await startSignedIn({
    fullName: 'Marie-Immaculée Nyirahabimana Mukamurenzi',
  });
  await app.pressButton('Receive');
  await captureScreen('receive');
});

import { sampleCodes } from '../dev/sampleCodes';
import { expect } from './fixtures';
import { test } from './harness/paymentSteps';

test.describe('with the scanner open', () => {
  let pin: string;

  test.beforeEach(async ({ app, page, startSignedIn }) => {
    ({ pin } = await startSignedIn({ balance: 5_000 }));
    await app.pressButton('Scan');
    await page.getByTestId('camera-view').waitFor();
  });

  test('a fixed amount is 2 taps from Home to the PIN sheet', async ({
    app,
    payment,
  }) => {
    await app.callControl('showQrCode', sampleCodes.fixedAmount);

    await payment.authorize(2_500, pin);

    await payment.expectSuccess('merchant');
    await expect(app.getText('Kimironko Fresh')).toBeVisible();
    await payment.closeAndExpectWallet(2_500, 2);
  });

  test('an open code names the registered merchant and asks for the amount', async ({
    app,
    payment,
  }) => {
    await app.callControl('showQrCode', sampleCodes.openAmount);
    await expect(app.getText('Kimironko Fresh')).toBeVisible();

    await payment.payAmount(700, pin);

    await payment.expectSuccess('merchant');
  });

  test('a user’s code sends money to that user', async ({ app, payment }) => {
    await app.callControl('showQrCode', sampleCodes.user);
    await expect(app.getText('Eric Niyonzima')).toBeVisible();

    await payment.payAmount(700, pin);

    await payment.expectSuccess('transfer');
  });

  test('a typed merchant code keeps its leading zero', async ({
    app,
    payment,
  }) => {
    await app.pressButton('Enter merchant code');
    await payment.getField('Merchant code').fill('012 345');
    await app.pressButton('Continue');

    await payment.payAmount(700, pin);

    await payment.expectSuccess('merchant');
  });
});

test('Receive shows the user’s code offline', async ({
  app,
  page,
  startSignedIn,
}) => {
  await startSignedIn();
  await app.setNetworkConnected(false);

  await app.pressButton('Receive');

  await expect(page.getByRole('img', { name: 'Your QR code' })).toBeVisible();
});

import { expect } from './fixtures';
import { WRONG_PIN } from './harness/authSteps';
import {
  METER_OWNER,
  meters,
  test,
  TOKEN_PATTERN,
} from './harness/paymentSteps';

test('a failed payment says why and returns the money', async ({
  app,
  payment,
  setProviderOutcome,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await setProviderOutcome('refuse');

  await payment.submitAirtimePayment(1_000, pin);

  await expect(
    app.getText(/couldn’t complete.+1,000\sRWF is back in your wallet/)
  ).toBeVisible();
  await payment.closeAndExpectWallet(5_000, 2);
});

test('a top-up that is not approved adds nothing', async ({
  app,
  payment,
  setProviderOutcome,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn();
  await setProviderOutcome('expire');

  await payment.submitTopupPayment(5_000, pin);

  await expect(app.getText(/wasn’t approved in time/)).toBeVisible();
  await payment.closeAndExpectWallet(0, 1);
});

test('a short balance leads through Add money back to the same payment', async ({
  app,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 300 });
  await payment.openElectricityConfirm(2_000);
  await expect(
    app.getText(/Add 1,700\sRWF to make this payment/)
  ).toBeVisible();

  await payment.addMissingAmount(1_700, pin);

  await expect(app.getText(METER_OWNER)).toBeVisible();
  await payment.authorize(2_000, pin);
  await payment.expectSuccess('electricity');
  await payment.closeAndExpectWallet(0, 3);
});

test('a wrong PIN keeps the sheet open for another attempt', async ({
  app,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await payment.openAirtimeConfirm(1_000);

  await payment.authorize(1_000, WRONG_PIN);
  await expect(app.getText('Wrong PIN. 4 attempts left.')).toBeVisible();
  await app.typeOnKeypad(pin);

  await payment.expectSuccess('airtime');
  await payment.closeAndExpectWallet(4_000, 2);
});

test('airtime goes to another number on the chosen network', async ({
  app,
  page,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await app.pressButton('Airtime');

  await payment.enterOtherNumber('+250 730 000 123');
  await expect(page.getByRole('radio', { name: 'Network B' })).toBeChecked();
  await page.getByRole('radio', { name: 'Network A' }).click();
  await app.pressButton('Continue');
  await payment.payAmount(500, pin);

  await payment.expectSuccess('airtime');
  await expect(app.getText('0730 000 123')).toBeVisible();
  await expect(app.getText('Network A')).toBeVisible();
});

test('Resend sends the three tokens again to the chosen number', async ({
  app,
  control,
  payment,
  startSignedIn,
}) => {
  const smsPhone = '+250720000142';
  const { pin } = await startSignedIn({ balance: 5_000 });
  await app.pressButton('Electricity');
  await payment.getField('Send the token to (optional)').fill(smsPhone);
  await payment.submitMeter(meters.threeTokens);
  await payment.payAmount(2_000, pin);
  await expect(payment.getTokens()).toHaveCount(3);

  await app.pressButton('Resend');

  await expect(
    app.getText('We sent the SMS again to 0720 000 142.')
  ).toBeVisible();
  await expect
    .poll(async () => (await control.listSms(smsPhone)).map((sms) => sms.text))
    .toEqual(Array(2).fill(expect.stringMatching(TOKEN_PATTERN)));
});

test('the default network label is translated', async ({
  app,
  startSignedIn,
}) => {
  await startSignedIn();
  await app.setLanguage('fr');

  await app.pressButton('Crédit');

  await expect(app.getText(/^Réseau A · 078/)).toBeVisible();
});

test.describe('bad input', () => {
  test.use({ language: 'fr' });
  test.beforeEach(({ startSignedIn }) => startSignedIn({ balance: 5_000 }));

  test('an amount below the minimum gets the range', async ({
    page,
    payment,
  }) => {
    await payment.openAirtimeConfirm(50);

    await expect(page.getByRole('alert')).toHaveText(
      'Saisissez entre 100 et 100 000 RWF.'
    );
  });

  test('an unsupported prefix gets the accepted ones', async ({
    app,
    page,
    payment,
    t,
  }) => {
    await app.pressButton(t('home.actions.airtime'));

    await payment.enterOtherNumber('0750000123');
    await app.pressButton(t('common.continue'));

    await expect(page.getByRole('alert')).toHaveText(
      t('common.phoneError.unsupportedPrefix')
    );
  });

  for (const [meter, code] of [
    [meters.unknown, 'meter_not_found'],
    ['123', 'meter_invalid'],
  ] as const) {
    test(`meter ${meter} gets ${code}`, async ({ app, page, payment, t }) => {
      await app.pressButton(t('home.actions.electricity'));

      await payment.submitMeter(meter);

      await expect(page.getByRole('alert')).toHaveText(
        t(`errors.codes.${code}`)
      );
    });
  }
});

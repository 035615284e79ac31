import type { Quote, Transaction } from '../../src/api';
import {
  KEY_RESOLUTIONS_URL,
  meters,
  PAYMENTS_URL,
  test,
} from '../harness/paymentSteps';

const QUOTES_URL = '**/v1/quotes';
const LONG_NAME = 'Marie-Immaculée Nyirahabimana Mukamurenzi';

test('entry', async ({ app, captureScreen, page, payment, startSignedIn }) => {
  await startSignedIn({ balance: 184_500 });
  await app.pressButton('Airtime');
  await app.pressButton('1,000');
  await captureScreen('payment-amount');
  await app.typeOnKeypad('999');
  await page.getByTestId('entered-amount').click({ delay: 800 });
  await captureScreen('payment-amount-error-and-paste');
  await app.setNetworkConnected(false);
  await captureScreen('payment-amount-offline');
  await app.setNetworkConnected(true);
  await payment.enterOtherNumber('0720000142');
  await captureScreen('payment-phone');
});

test('top-up', async ({
  app,
  captureScreen,
  payment,
  setProviderOutcome,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 300 });
  await payment.openAirtimeConfirm(1_000);
  await app.getText(/balance is too low/).waitFor();
  await captureScreen('payment-confirm-short-balance');
  await setProviderOutcome('stay_pending');
  await app.pressButton('Add money');
  await captureScreen('payment-add-money');
  await app.pressButton('Continue');
  await payment.authorize(700, pin, 'in');
  await payment.expectHeading('Approve on your phone');
  await captureScreen('payment-approve');
});

test('electricity', async ({
  advanceClock,
  app,
  control,
  captureScreen,
  payment,
  setProviderOutcome,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 184_500 });
  await app.pressButton('Electricity');
  await payment.submitMeter(meters.unknown);
  await app.getText(/couldn’t find this meter/).waitFor();
  await captureScreen('payment-meter-error');
  await payment.submitMeter(meters.oneToken);
  await app.getButton('Change').waitFor();
  await captureScreen('payment-amount-meter');
  await payment.enterAmount(2_000);
  await payment.getSubmitButton(2_000).waitFor();
  await captureScreen('payment-confirm');
  await app.setNetworkConnected(false);
  await captureScreen('payment-confirm-offline');
  await app.setNetworkConnected(true);
  await payment.getSubmitButton(2_000).click();
  await captureScreen('payment-pin');
  await setProviderOutcome('stay_pending');
  await app.typeOnKeypad(pin);
  await payment.expectHeading('Processing your payment');
  await captureScreen('payment-processing');
  await advanceClock(121);
  await payment.expectHeading('Taking longer than usual');
  await captureScreen('payment-delayed');
  await app.setNetworkConnected(false);
  await captureScreen('payment-delayed-offline');
  await app.setNetworkConnected(true);
  await control.releasePayments();
  await payment.expectSuccess('electricity');
  await captureScreen('payment-receipt-token');
});

test('three tokens', async ({ captureScreen, payment, startSignedIn }) => {
  const { pin } = await startSignedIn({ balance: 184_500 });
  await payment.openElectricityConfirm(20_000, meters.threeTokens);
  await payment.authorize(20_000, pin);
  await payment.expectSuccess('electricity');
  await captureScreen('payment-receipt-three-tokens');
});

test('failed and reversed', async ({
  app,
  captureScreen,
  page,
  payment,
  setProviderOutcome,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await setProviderOutcome('refuse');
  await payment.openAirtimeConfirm(1_000);
  await payment.authorize(1_000, pin);
  await payment.expectHeading('Payment failed');
  await captureScreen('payment-receipt-failed');

  await page.route('**/v1/transactions/*', async (route) => {
    const transaction: Transaction = await (await route.fetch()).json();
    await route.fulfill({
      json: {
        ...transaction,
        status: 'reversed',
        amount: 9_999_999,
        counterpartyName: LONG_NAME,
      },
    });
  });
  await app.pressButton('Done');
  await page.getByTestId('transaction-row').first().click();
  await payment.expectHeading('Payment reversed');
  await captureScreen('payment-receipt-reversed');
});

test('quote states', async ({
  app,
  captureScreen,
  page,
  payment,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 9_999_999 });
  await page.route(QUOTES_URL, () => {});
  await payment.openElectricityConfirm(9_999_999);
  await captureScreen('payment-confirm-loading', { isLoading: true });

  await app.pressButton('Back');
  await page.route(QUOTES_URL, (route) => route.fulfill({ status: 500 }));
  await app.pressButton('Continue');
  await app.getButton('Try again').waitFor();
  await captureScreen('payment-confirm-error');

  await page.route(QUOTES_URL, async (route) => {
    const quote: Quote = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...quote, recipient: { ...quote.recipient, name: LONG_NAME } },
    });
  });
  await app.pressButton('Try again');
  await app.getText(LONG_NAME).waitFor();
  await captureScreen('payment-confirm-refused');
});

test('unknown outcome', async ({
  captureScreen,
  page,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await page.route(PAYMENTS_URL, (route) => route.abort());
  await page.route(KEY_RESOLUTIONS_URL, (route) =>
    route.fulfill({ status: 500 })
  );
  await payment.openAirtimeConfirm(1_000);
  await payment.authorize(1_000, pin);
  await payment.expectHeading('Checking your payment. Don’t pay again.');
  await captureScreen('payment-checking');
  await page.unroute(KEY_RESOLUTIONS_URL);
  await payment.expectHeading('No money moved');
  await captureScreen('payment-not-paid');
});

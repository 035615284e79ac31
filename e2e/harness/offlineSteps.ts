import { expect } from '../fixtures';
import { test as baseTest } from './loanSteps';
import { KEY_RESOLUTIONS_URL, PAYMENTS_URL } from './paymentSteps';

export const CHECKING_TITLE = 'Checking your payment. Don’t pay again.';

const HOME_URL = '**/v1/home';

/** The steps of offline use and of a render error, in English. */
interface FaultSteps {
  /** Restarts without a network, and unlocks with the phone's screen lock. */
  restartOffline(): Promise<void>;
  expectCacheAge(): Promise<void>;
  /** Makes Home throw, with a response that lacks its transactions. */
  crashHome(): Promise<void>;
  /** Pays 1,000 RWF of airtime, whose outcome stays unknown until `restoreApi`. */
  losePaymentResponse(pin: string): Promise<void>;
  restoreApi(): Promise<void>;
}

export const test = baseTest.extend<{ faults: FaultSteps }>({
  faults: ({ app, page, payment }, provide) =>
    provide({
      async restartOffline() {
        await app.setNetworkConnected(false);
        await app.launch();
        await app.pressButton('Unlock with screen lock');
      },
      expectCacheAge: () =>
        expect(
          page.getByTestId('offline-banner').filter({ visible: true }).last()
        ).toContainText(/saved at \d\d:\d\d/),
      async crashHome() {
        await page.route(HOME_URL, async (route) => {
          const home = await (await route.fetch()).json();
          await route.fulfill({ json: { ...home, recentTransactions: null } });
        });
        await app.callControl('emitEvent', { changedTags: ['Wallet'] });
        await payment.expectHeading('Something went wrong');
      },
      async losePaymentResponse(pin) {
        await page.route(PAYMENTS_URL, async (route) => {
          await route.fetch();
          await route.abort();
        });
        await page.route(KEY_RESOLUTIONS_URL, (route) => route.abort());
        await payment.submitAirtimePayment(1_000, pin);
        await payment.expectHeading(CHECKING_TITLE);
      },
      restoreApi: () => page.unrouteAll({ behavior: 'wait' }),
    }),
});

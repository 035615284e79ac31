import { FONT_SCALE_KEY } from '../../dev/preview/previewControls';
import { expect } from '../fixtures';
import { test as baseTest } from './loanSteps';
import { meters } from './paymentSteps';

const LOCK_SECONDS = 5 * 60;

/** Called on each screen, once it has loaded. */
type Visitor = (screenName: string) => Promise<void>;
type Tour = (visit: Visitor) => Promise<void>;

export const tourNames = ['signedOut', 'payment', 'actions', 'tabs'] as const;

interface TourFixtures {
  /** The phone's font size setting. Set it with `test.use({ fontScale: 2 })`. */
  fontScale: number;
  tours: Record<(typeof tourNames)[number], Tour>;
}

export const test = baseTest.extend<TourFixtures>({
  fontScale: [1, { option: true }],

  tours: async (
    { app, fontScale, loans, page, payment, startSignedIn, t },
    provide
  ) => {
    await page.addInitScript(
      ([key, value]) => sessionStorage.setItem(key, value),
      [FONT_SCALE_KEY, String(fontScale)]
    );
    const goBack = () => app.pressButton(t('common.back'));
    const openTab = (name: string) => page.getByRole('tab', { name }).click();

    function waitBefore(visit: Visitor): Visitor {
      return async (screenName) => {
        await expect(
          page.getByRole('progressbar', { name: t('common.loading') })
        ).toHaveCount(0);
        await visit(screenName);
      };
    }

    /** Opens each screen by its button, and returns from it. */
    async function visitEach(visit: Visitor, labels: Record<string, string>) {
      for (const [screenName, label] of Object.entries(labels)) {
        await page.getByRole('button', { name: label }).first().click();
        await visit(screenName);
        await goBack();
      }
    }

    async function tourSignedOut(visit: Visitor) {
      await app.launch();
      await visit('welcome');
      await visitEach(visit, {
        'sign-up': t('auth.welcome.createAccount'),
        'sign-in': t('auth.welcome.signIn'),
        guest: t('guest.action'),
      });
    }

    async function tourPayment(visit: Visitor) {
      const { pin } = await startSignedIn({ balance: 50_000 });
      await app.pressButton(t('home.actions.electricity'));
      await visit('meter');
      await payment.submitMeter(meters.oneToken);
      await app.typeOnKeypad('2000');
      await visit('amount');
      await app.pressButton(t('common.continue'));
      await expect(payment.getSubmitButton(2_000)).toBeEnabled();
      await visit('confirm');
      await payment.getSubmitButton(2_000).click();
      await visit('pin-sheet');
      await app.typeOnKeypad(pin);
      await expect(payment.getTokens()).toBeVisible();
      await visit('receipt');
      await app.callControl('simulateBackground', LOCK_SECONDS);
      await visit('lock');
    }

    async function tourActions(visit: Visitor) {
      await startSignedIn({ balance: 50_000 });
      await visitEach(visit, {
        'add-money': t('home.addMoney'),
        receive: t('scan.receive.action'),
        bundles: t('home.actions.bundles'),
        tax: t('home.actions.tax'),
        send: t('home.actions.send'),
        scan: t('home.actions.scan'),
        'cash-out': t('home.actions.cashOut'),
      });
    }

    async function tourTabs(visit: Visitor) {
      await loans.borrow(await startSignedIn({ balance: 50_000 }));
      await visit('loan');
      await goBack();
      await visit('loans');
      await openTab(t('common.tabs.home'));
      await visit('home');
      await openTab(t('common.tabs.history'));
      await visit('history');
      await visitEach(visit, {
        summary: t('history.summary.title'),
        statement: t('documents.statement.title'),
      });
      await openTab(t('common.tabs.profile'));
      await visit('profile');
      await visitEach(visit, {
        'change-pin': t('security.changePin.action'),
        devices: t('security.devices.title'),
        fees: t('security.fees.title'),
        'notification-settings': t('notifications.settings.title'),
        support: t('support.action'),
        deletion: t('deletion.title'),
      });
    }

    await provide({
      signedOut: (visit) => tourSignedOut(waitBefore(visit)),
      payment: (visit) => tourPayment(waitBefore(visit)),
      actions: (visit) => tourActions(waitBefore(visit)),
      tabs: (visit) => tourTabs(waitBefore(visit)),
    });
  },
});

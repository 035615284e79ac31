import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PaymentType } from '../../src/api';
import type { Language } from '../../src/i18n';
import { formatAmount } from '../../src/utils/amount';
import { expect, type AppDriver } from '../fixtures';
import { test as baseTest } from './authSteps';

/** The fake provider's sample meters. */
export const meters = {
  oneToken: '04215566778',
  threeTokens: '04215566333',
  unknown: '04215566404',
};
export const METER_OWNER = 'Aline Uwase';
export const TOKEN_PATTERN = /\d{4}([ -]?\d{4}){4}/;
export const PAYMENTS_URL = '**/v1/payments';
export const KEY_RESOLUTIONS_URL = '**/v1/payment-key-resolutions';

/** The steps of the payment flow, in the test's language. */
class PaymentSteps {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly t: TFunction,
    private readonly language: Language
  ) {}

  formatAmount(amount: number) {
    return formatAmount(amount, this.language);
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getTokens() {
    return this.page.getByTestId('electricity-token');
  }

  async enterAmount(amount: number) {
    await this.app.typeOnKeypad(String(amount));
    await this.app.pressButton(this.t('common.continue'));
  }

  async enterOtherNumber(phone: string) {
    await this.app.pressButton(this.t('common.change'));
    await this.page
      .getByRole('radio', { name: this.t('payment.phone.other') })
      .click();
    await this.getField(this.t('common.phoneNumber')).fill(phone);
  }

  async submitMeter(meter: string) {
    await this.getField(this.t('bills.meterNumber')).fill(meter);
    await this.app.pressButton(this.t('common.continue'));
  }

  /** Each `open…Confirm` step goes from Home to Confirm. */
  async openTopupConfirm(amount: number) {
    await this.app.pressButton(this.t('home.addMoney'));
    await this.enterAmount(amount);
  }

  async openAirtimeConfirm(amount: number) {
    await this.app.pressButton(this.t('home.actions.airtime'));
    await this.enterAmount(amount);
  }

  async openElectricityConfirm(amount: number, meter = meters.oneToken) {
    await this.app.pressButton(this.t('home.actions.electricity'));
    await this.submitMeter(meter);
    await this.enterAmount(amount);
  }

  getSubmitButton(total: number, direction: 'in' | 'out' = 'out') {
    return this.app.getButton(
      this.t(`payment.confirm.submit.${direction}`, {
        total: this.formatAmount(total),
      })
    );
  }

  async authorize(total: number, pin: string, direction: 'in' | 'out' = 'out') {
    await this.getSubmitButton(total, direction).click();
    await this.app.typeOnKeypad(pin);
  }

  /** Goes from the amount step to the PIN's last digit. */
  async payAmount(amount: number, pin: string, { fee = 0 } = {}) {
    await this.enterAmount(amount);
    await this.authorize(amount + fee, pin);
  }

  /** Each `submit…Payment` step goes from Home to the PIN's last digit. */
  async submitTopupPayment(amount: number, pin: string) {
    await this.openTopupConfirm(amount);
    await this.authorize(amount, pin, 'in');
  }

  async submitAirtimePayment(amount: number, pin: string) {
    await this.openAirtimeConfirm(amount);
    await this.authorize(amount, pin);
  }

  async submitElectricityPayment(amount: number, pin: string, meter?: string) {
    await this.openElectricityConfirm(amount, meter);
    await this.authorize(amount, pin);
  }

  /** Goes from a Confirm that lacks `missingAmount`, through Add money, back to it. */
  async addMissingAmount(missingAmount: number, pin: string) {
    await this.app.pressButton(this.t('payment.confirm.addMoney'));
    await this.app.pressButton(this.t('common.continue'));
    await this.authorize(missingAmount, pin, 'in');
    await this.app.pressButton(this.t('payment.resume'));
  }

  async expectHeading(name: string) {
    await expect(
      this.page.getByRole('heading', { name, exact: true })
    ).toBeVisible();
  }

  expectSuccess(type: PaymentType) {
    return this.expectHeading(this.t(`payment.types.${type}.successTitle`));
  }

  /** Closes the outcome, and checks Home's balance and number of transactions. */
  async closeAndExpectWallet(balance: number, transactionCount: number) {
    await this.app.pressButton(this.t('common.done'));
    await expect(this.page.getByTestId('wallet-balance')).toHaveText(
      this.formatAmount(balance)
    );
    await expect(this.page.getByTestId('transaction-row')).toHaveCount(
      transactionCount
    );
  }
}

export const test = baseTest.extend<{ payment: PaymentSteps }>({
  payment: ({ page, app, t, language }, provide) =>
    provide(new PaymentSteps(page, app, t, language)),
});

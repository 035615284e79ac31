import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TransferDestination } from '../../src/api';
import type { AppDriver } from '../fixtures';
import { test as baseTest } from './paymentSteps';

/** Accounts of the fake provider and of the seed. */
export const accounts = {
  withoutWallet: '0720000142',
  bank: '100023456789',
  unknownBank: '4040404040',
  merchantCode: '012345',
};

/** The steps of Send money, in the test's language. */
class TransferSteps {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly t: TFunction
  ) {}

  async chooseSegment(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Goes from Home to the recipient form of `destination`. */
  async openForm(destination: TransferDestination) {
    await this.app.pressButton(this.t('home.actions.send'));
    await this.chooseSegment(this.t(`transfer.segments.${destination}`));
  }

  /** Goes from Home to the amount step. */
  async openBankAmount() {
    await this.openForm('bank');
    await this.submitAccount('Bank of Kigali', accounts.bank);
  }

  async fillField(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async submitPhone(phone: string) {
    await this.fillField(this.t('common.phoneNumber'), phone);
    await this.app.pressButton(this.t('common.continue'));
  }

  async submitAccount(institutionName: string, account: string) {
    await this.app.pressButton(
      new RegExp(
        `(${this.t('transfer.institution.bank.choose')}|${this.t('transfer.institution.ewallet.choose')})`
      )
    );
    await this.app.pressButton(institutionName);
    await this.fillField(this.t('transfer.accountNumber'), account);
    await this.app.pressButton(this.t('common.continue'));
  }

  async addNote(note: string) {
    await this.app.pressButton(this.t('transfer.note.add'));
    await this.fillField(this.t('transfer.note.label'), note);
    await this.app.pressButton(this.t('common.done'));
  }
}

export const test = baseTest.extend<{ transfer: TransferSteps }>({
  transfer: ({ page, app, t }, provide) =>
    provide(new TransferSteps(page, app, t)),
});

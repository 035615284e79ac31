import type { Page } from '@playwright/test';
import type { AppDriver } from '../fixtures';
import { test as baseTest } from './paymentSteps';

/** Accounts of the fake provider and of the seed. */
export const accounts = {
  withoutWallet: '0720000142',
  bank: '100023456789',
  unknownBank: '4040404040',
  merchantCode: '012345',
};

/** The steps of Send money, in English. */
class TransferSteps {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver
  ) {}

  async chooseSegment(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async fillField(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async submitPhone(phone: string) {
    await this.fillField('Phone number', phone);
    await this.app.pressButton('Continue');
  }

  async submitAccount(institutionName: string, account: string) {
    await this.app.pressButton(/^Choose an? /);
    await this.app.pressButton(institutionName);
    await this.fillField('Account number', account);
    await this.app.pressButton('Continue');
  }

  async addNote(note: string) {
    await this.app.pressButton('Add a note');
    await this.fillField('Note', note);
    await this.app.pressButton('Done');
  }
}

export const test = baseTest.extend<{ transfer: TransferSteps }>({
  transfer: ({ page, app }, provide) => provide(new TransferSteps(page, app)),
});

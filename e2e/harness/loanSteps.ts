import type { Page } from '@playwright/test';
import type { ControlClient, LoanDecision } from '../../dev/controlClient';
import { expect, type AppDriver, type TestAccount } from '../fixtures';
import { createSession } from './createSession';
import { test as baseTest } from './paymentSteps';

const NOON_IN_KIGALI_UTC_HOUR = 10;

/** The steps of a 120,000 RWF personal loan over 6 months, in English. */
class LoanSteps {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly control: ControlClient
  ) {}

  getRows() {
    return this.page.getByTestId('installment-row');
  }

  getStandingOrderSwitch() {
    return this.page.getByRole('switch', { name: 'Standing order' });
  }

  async openTab() {
    await this.page.getByRole('tab', { name: 'Loans' }).click();
  }

  async openProduct(name: string) {
    await this.openTab();
    await this.page.getByTestId('loan-product').getByText(name).click();
  }

  async openActiveLoan() {
    await this.openTab();
    await this.page.getByTestId('active-loan').click();
  }

  fillField(name: string, text: string) {
    return this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  selectOption(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async enterTerms(amount = '120000') {
    await this.fillField('How much do you need?', amount);
    await this.selectOption('6 months');
  }

  async submitPurpose(pin: string) {
    await this.fillField('What is the loan for?', 'School fees');
    await this.app.pressButton('Send application');
    await this.app.typeOnKeypad(pin);
  }

  /** Goes from any tab to the submitted application. */
  async apply({ pin }: TestAccount) {
    await this.openProduct('Personal loan');
    await this.enterTerms();
    await this.app.pressButton('Continue');
    await this.submitPurpose(pin);
    await this.expectStatus('Submitted');
  }

  async expectStatus(status: string) {
    await expect(this.page.getByTestId('application-status')).toHaveText(
      status
    );
  }

  async listApplications({ phone }: TestAccount) {
    const applications = await this.control.listLoanApplications();
    return applications.filter((application) => application.phone === phone);
  }

  async decide(borrower: TestAccount, decision: LoanDecision) {
    const [application] = await this.listApplications(borrower);
    await this.control.decideLoan(application!.id, decision);
  }

  /** Goes from any tab to the disbursed loan. */
  async borrow(borrower: TestAccount, programCode?: string) {
    await this.apply(borrower);
    await this.decide(borrower, { decision: 'approve', programCode });
    await expect(this.getRows()).toHaveCount(6);
  }

  /** Accepts the defaults: one installment, on the due day. */
  async enableStandingOrder({ pin }: TestAccount) {
    await this.getStandingOrderSwitch().click();
    await this.app.pressButton('Turn on');
    await this.app.typeOnKeypad(pin);
    await expect(this.getStandingOrderSwitch()).toBeChecked();
  }

  /** Advances the server's clock to noon on `day`, `monthCount` months ahead. */
  async advanceClockTo(day: number, monthCount: number) {
    const now = new Date((await this.control.getClock()).now);
    const targetMs = Date.UTC(
      now.getUTCFullYear(),
      now.getUTCMonth() + monthCount,
      day,
      NOON_IN_KIGALI_UTC_HOUR
    );
    await this.control.advanceClock(
      Math.ceil((targetMs - now.getTime()) / 1000)
    );
  }
}

interface LoanFixtures {
  loans: LoanSteps;
  /** Opens Home with a new session and no cache. A session lasts 30 days. */
  signInAgain(account: { phone: string; pin: string }): Promise<void>;
}

export const test = baseTest.extend<LoanFixtures>({
  loans: ({ page, app, control }, provide) =>
    provide(new LoanSteps(page, app, control)),

  signInAgain: ({ app, readCode, request }, provide) =>
    provide(async (account) => {
      await app.uninstall();
      await app.launch();
      const session = await createSession(request, account, readCode);
      await app.callControl('startSession', session);
    }),
});

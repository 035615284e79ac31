import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expect, test as baseTest, type AppDriver } from '../fixtures';

export const WRONG_PIN = '80417';
export const NEW_PIN = '78901';

/** Returns details that no account has. */
export function createApplicant() {
  return {
    phone: `+25079${randomInt(1e6, 1e7)}`,
    fullName: "N'Gabo Émile",
    nationalId: `119908${randomInt(1e9, 1e10)}`,
    pin: NEW_PIN,
  };
}

/** The steps of sign-up, sign-in and Forgot PIN, in the test's language. */
class AuthSteps {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly t: TFunction,
    private readonly readCode: (phone: string) => Promise<string>
  ) {}

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Finds a heading that a screen reader can reach. */
  getHeading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  async openFlow(flow: 'createAccount' | 'signIn') {
    await this.app.launch();
    await this.app.pressButton(this.t(`auth.welcome.${flow}`));
  }

  async submitField(label: string, text: string) {
    await this.getField(label).fill(text);
    await this.app.pressButton(this.t('common.continue'));
  }

  submitPhone(phone: string) {
    return this.submitField(this.t('common.phoneNumber'), phone);
  }

  async submitCode(phone: string) {
    const field = this.getField(this.t('auth.code.label'));
    // The field appears after the server has sent the newest code.
    await field.waitFor();
    await field.fill(await this.readCode(phone));
  }

  async verifyPhone(phone: string) {
    await this.submitPhone(phone);
    await this.submitCode(phone);
  }

  submitNationalId(nationalId: string) {
    return this.submitField(this.t('auth.identity.nationalId'), nationalId);
  }

  async submitIdentity(identity: { fullName: string; nationalId: string }) {
    await this.getField(this.t('auth.identity.fullName')).fill(
      identity.fullName
    );
    await this.submitNationalId(identity.nationalId);
  }

  async choosePin(pin: string) {
    await this.app.typeOnKeypad(pin);
    await this.getHeading(this.t('auth.newPin.confirmTitle')).waitFor();
    await this.app.typeOnKeypad(pin);
  }

  /** Goes from the phone number step to Home. */
  async signUp(applicant: ReturnType<typeof createApplicant>) {
    await this.verifyPhone(applicant.phone);
    await this.submitIdentity(applicant);
    await this.choosePin(applicant.pin);
  }

  /** Signs in as a new device does, from launch. */
  async signIn({ phone, pin }: { phone: string; pin: string }) {
    await this.openFlow('signIn');
    await this.verifyPhone(phone);
    await this.app.typeOnKeypad(pin);
    await this.expectHome();
  }

  /** Restarts the signed-in app, which then shows the app lock. */
  async restartToLock() {
    await this.app.launch();
  }

  async confirmSignOut() {
    await this.app.pressButton(this.t('auth.signOut.action'));
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.t('auth.signOut.action') })
      .click();
  }

  /** Enters a wrong PIN five times. */
  async lockAccount() {
    for (const count of [4, 3, 2, 1]) {
      await this.app.typeOnKeypad(WRONG_PIN);
      await expect(this.page.getByRole('alert')).toContainText(
        this.t('errors.attemptsLeft', { count })
      );
    }
    await this.app.typeOnKeypad(WRONG_PIN);
  }

  /** Completes Forgot PIN from any PIN prompt, with NEW_PIN. */
  async resetPin(account: { phone: string; nationalId: string }) {
    await this.app.pressButton(this.t('common.forgotPin'));
    await this.app.pressButton(this.t('auth.pinReset.sendCode'));
    await this.submitCode(account.phone);
    await this.submitNationalId(account.nationalId);
    await this.choosePin(NEW_PIN);
  }

  /** Waits until Home is the uncovered screen. */
  async expectHome() {
    await expect(this.app.getButton(this.t('home.addMoney'))).toBeVisible();
  }
}

export const test = baseTest.extend<{ auth: AuthSteps }>({
  auth: ({ page, app, t, readCode }, provide) =>
    provide(new AuthSteps(page, app, t, readCode)),
});

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expect, type AppDriver } from '../fixtures';
import { test as baseTest } from './paymentSteps';

/** The steps of Profile's security rows, in the test's language. */
class ProfileSteps {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly t: TFunction
  ) {}

  openTab(name: 'home' | 'profile' = 'profile') {
    return this.page
      .getByRole('tab', { name: this.t(`common.tabs.${name}`) })
      .click();
  }

  async openRow(title: string) {
    await this.openTab();
    await this.app.pressButton(title);
  }

  getBiometricsToggle() {
    return this.page.getByRole('switch', {
      name: this.t('security.biometrics.title'),
    });
  }

  async turnOnBiometrics(pin: string) {
    await this.openTab();
    await this.getBiometricsToggle().click();
    await this.app.typeOnKeypad(pin);
    await expect(this.getBiometricsToggle()).toBeChecked();
  }

  async requestDeletion(pin: string) {
    await this.openRow(this.t('deletion.action'));
    await this.app.pressButton(this.t('deletion.request'));
    await this.app.typeOnKeypad(pin);
    await expect(this.app.getButton(this.t('deletion.cancel'))).toBeVisible();
  }
}

export const test = baseTest.extend<{ profile: ProfileSteps }>({
  profile: ({ page, app, t }, provide) =>
    provide(new ProfileSteps(page, app, t)),
});

import type { Page } from '@playwright/test';
import type { PreviewControls } from '../../dev/preview/previewControls';
import type { Language } from '../../src/api';

/** Operates the app in the preview, and the simulated phone around it. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** Launches the app. Storage is kept, so a second call is a restart. */
  async launch() {
    await this.page.goto('/app.html');
    await this.page.waitForFunction(() => window.previewControls);
  }

  /** Opens a page of the same origin without the app, which closes its socket. */
  async close() {
    await this.page.goto('/dev/clock');
  }

  /** Closes the app and clears its storage. The next launch is a new device's. */
  async uninstall() {
    await this.close();
    await this.page.evaluate(() => localStorage.clear());
  }

  /** Finds visible text; the screens under the current one stay in the DOM. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Finds the topmost button with this accessibility label. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Types a PIN or an amount on the topmost keypad. */
  async typeOnKeypad(digits: string) {
    for (const digit of digits) {
      await this.pressButton(digit);
    }
  }

  setLanguage(language: Language) {
    return this.callControl('setLanguage', language);
  }

  setNetworkConnected(isConnected: boolean) {
    return this.callControl('setNetworkConnected', isConnected);
  }

  /** Calls a method of `window.previewControls`. */
  async callControl<Name extends keyof PreviewControls>(
    name: Name,
    ...parameters: Parameters<PreviewControls[Name]>
  ) {
    const result = await this.page.evaluate(
      (call) =>
        Reflect.apply(
          window.previewControls![call.name],
          null,
          call.parameters
        ),
      {
        name: name as keyof PreviewControls,
        parameters: parameters as unknown[],
      }
    );
    return result as Awaited<ReturnType<PreviewControls[Name]>>;
  }
}

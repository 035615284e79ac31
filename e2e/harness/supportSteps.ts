import type { Page } from '@playwright/test';
import { type ControlClient, findTicketNumber } from '../../dev/controlClient';
import { type AppDriver, expect } from '../fixtures';
import { test as baseTest } from './paymentSteps';

export function createPdf(name: string, sizeBytes = 1_000) {
  const buffer = Buffer.alloc(sizeBytes, `%PDF-1.7 ${name}\n`);
  return { name, mimeType: 'application/pdf', buffer };
}

class SupportSteps {
  constructor(
    private readonly app: AppDriver,
    private readonly page: Page,
    private readonly control: ControlClient
  ) {}

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async openFromProfile(row: string) {
    await this.page.getByRole('tab', { name: 'Profile' }).click();
    await this.app.pressButton(row);
  }

  async openForm() {
    await this.openFromProfile('Contact us');
    await this.app.pressButton('Write a message');
  }

  async fillForm(subject: string, body: string) {
    await this.getField('Subject').fill(subject);
    await this.getField('Message').fill(body);
  }

  async attach(...files: ReturnType<typeof createPdf>[]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.app.pressButton('Attach a file');
    await (await chooser).setFiles(files);
  }

  /** Waits for support's mail about the customer `phone`. */
  async readMail(phone: string) {
    const findMail = async () =>
      (await this.control.listMail()).find(({ text }) => text.includes(phone));
    await expect.poll(findMail).toBeDefined();
    const mail = (await findMail())!;
    return { ...mail, number: findTicketNumber(mail) };
  }

  /** Waits for the phone to show a notification, and returns the newest. */
  async readNotification() {
    const listNotifications = () => this.app.callControl('listNotifications');
    await expect.poll(listNotifications).not.toEqual([]);
    return (await listNotifications())[0];
  }
}

export const test = baseTest.extend<{ support: SupportSteps }>({
  support: ({ app, control, page }, provide) =>
    provide(new SupportSteps(app, page, control)),
});

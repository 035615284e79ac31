import { expect } from '../fixtures';
import { test as baseTest } from './transferSteps';

export const FRIEND_PHONE = '0720 000 142';

/** The steps around a receipt, in English. */
interface ReceiptSteps {
  /** Each `buy…` step goes from Home to the receipt. */
  buyElectricity(pin: string, meter?: string): Promise<void>;
  buyAirtimeForFriend(pin: string): Promise<void>;
  saveRecipient(nickname: string): Promise<void>;
  readReference(): Promise<string>;
}

export const test = baseTest.extend<{ receipt: ReceiptSteps }>({
  receipt: ({ app, payment }, provide) =>
    provide({
      async buyElectricity(pin, meter) {
        await payment.submitElectricityPayment(2_000, pin, meter);
        await payment.expectSuccess('electricity');
      },
      async buyAirtimeForFriend(pin) {
        await app.pressButton('Airtime');
        await payment.enterOtherNumber(FRIEND_PHONE);
        await app.pressButton('Continue');
        await payment.payAmount(500, pin);
        await payment.expectSuccess('airtime');
      },
      async saveRecipient(nickname) {
        await app.pressButton(/^Save (recipient|meter)$/);
        await payment.getField('Nickname').fill(nickname);
        await app.pressButton('Save');
        await expect(app.getButton(`Saved as ${nickname}`)).toBeVisible();
        await expect(payment.getField('Nickname')).toBeHidden();
      },
      readReference: () =>
        app
          .getText(/^\w{4}-\w{4}-\w{2}$/)
          .last()
          .innerText(),
    }),
});

import { randomInt } from 'node:crypto';
import { test as baseTest } from './paymentSteps';

export const GUEST_PURCHASE_URL = '**/v1/guest/purchase';

interface GuestSteps {
  /** Unique, because prompts are limited per number. */
  payerPhone: string;
  /** Each `open…Confirm` step goes from Welcome to Confirm. */
  openAirtimeConfirm(amount: number): Promise<void>;
  openElectricityConfirm(amount: number, meter: string): Promise<void>;
}

export const test = baseTest.extend<{ guest: GuestSteps }>({
  guest: async ({ app, control, payment, t }, provide) => {
    const payerPhone = `+25079${randomInt(1_000_000, 10_000_000)}`;

    async function openEntry(type: 'airtime' | 'electricity') {
      await app.pressButton(t('guest.action'));
      await app.getText(t(`guest.products.${type}`)).click();
    }

    await app.launch();
    await provide({
      payerPhone,
      async openAirtimeConfirm(amount) {
        await openEntry('airtime');
        await payment.getField(t('common.phoneNumber')).fill(payerPhone);
        await app.pressButton(t('common.continue'));
        await payment.enterAmount(amount);
        await payment.getField(t('guest.payer.label')).waitFor();
        await app.pressButton(t('common.continue'));
      },
      async openElectricityConfirm(amount, meter) {
        await openEntry('electricity');
        await payment.submitMeter(meter);
        await payment.enterAmount(amount);
        await payment.getField(t('guest.payer.label')).fill(payerPhone);
        await app.pressButton(t('common.continue'));
      },
    });
    await control.setRefusedKinds([]);
  },
});

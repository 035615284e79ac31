import { createBusinessClient } from '../../dev/businessClient';
import { test as baseTest } from './paymentSteps';

/** A seeded agent. */
export const AGENT = { code: '007700', apiKey: 'test_agent_007700' };

interface CashOutSteps {
  /** Goes from Cash out's first step to the withdrawal code, and returns it. */
  createCode(amount: number, total: number, pin: string): Promise<string>;
  /** Redeems the code through the agent API. */
  redeemCode(phone: string, code: string): Promise<{ amount?: number }>;
  submitAgentCode(code: string): Promise<void>;
}

export const test = baseTest.extend<{ cashOut: CashOutSteps }>({
  cashOut: ({ app, baseURL, page, payment, t }, provide) => {
    async function submitAgentCode(code: string) {
      await payment
        .getField(t('payment.types.cashout.accountLabel'))
        .fill(code);
      await app.pressButton(t('common.continue'));
    }

    return provide({
      submitAgentCode,
      async createCode(amount, total, pin) {
        await submitAgentCode(AGENT.code);
        await payment.enterAmount(amount);
        await payment.authorize(total, pin);
        return page.getByTestId('withdrawal-code').innerText();
      },
      redeemCode: (phone, code) =>
        createBusinessClient(baseURL!).redeemCashOut(AGENT.apiKey, phone, code),
    });
  },
});

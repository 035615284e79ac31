import { randomUUID } from 'node:crypto';
import { mergeTests } from '@playwright/test';
import type { PaymentSubmission } from '../../src/api';
import { expect, type TestAccount } from '../fixtures';
import { test as cashOutTest } from './cashOutSteps';
import { createSession } from './createSession';
import { test as loanTest } from './loanSteps';
import { readSharedFile } from './readSharedFile';
import { test as securityTest } from './securitySteps';
import { test as transferTest } from './transferSteps';

const APP_LOCK_SECONDS = 5 * 60;

type TabName = 'home' | 'history' | 'loans' | 'profile';

interface MonthRecords {
  moneyIn: number;
  moneyOut: number;
  balance: number;
  rowCount: number;
}

/** The steps that the tests in e2e/months share, in the test's language. */
interface MonthSteps {
  /** Sets the server's and the phone's clock to noon on `day`, `monthCount` months ahead. */
  advanceTo(day: number, monthCount?: number): Promise<void>;
  /** Brings the app back from the background on `day`, and unlocks it. */
  resumeOn(day: number, pin: string, monthCount?: number): Promise<void>;
  openTab(name: TabName): Promise<void>;
  expectBalance(balance: number): Promise<void>;
  /** Sends money through the API, as the sender's own phone does. */
  sendMoney(sender: TestAccount, phone: string, amount: number): Promise<void>;
  /** Goes from any tab through this month's summary and CSV statement, to Home. */
  expectRecords(expected: MonthRecords): Promise<void>;
}

function parseStatement(csv: string) {
  const [, ...lines] = csv.trimEnd().split('\r\n');
  const rows = lines.map((line) => line.split(',').slice(-3).map(Number));
  const sumColumn = (index: number) =>
    rows.reduce((sum, row) => sum + row[index]!, 0);
  return {
    moneyIn: sumColumn(0),
    moneyOut: sumColumn(1),
    balance: rows.at(-1)?.[2],
    rowCount: rows.length,
  };
}

export const test = mergeTests(
  cashOutTest,
  loanTest,
  securityTest,
  transferTest
).extend<{ month: MonthSteps }>({
  month: (
    { app, control, loans, page, payment, readCode, request, t },
    provide
  ) => {
    const month: MonthSteps = {
      async advanceTo(day, monthCount = 0) {
        await loans.advanceClockTo(day, monthCount);
        await page.clock.setSystemTime((await control.getClock()).now);
      },

      async resumeOn(day, pin, monthCount) {
        await month.advanceTo(day, monthCount);
        await app.callControl('simulateBackground', APP_LOCK_SECONDS);
        await page.getByTestId('app-lock').waitFor();
        await app.typeOnKeypad(pin);
        await expect(page.getByTestId('app-lock')).toBeHidden();
      },

      openTab: (name) =>
        page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click(),

      expectBalance: (balance) =>
        expect(page.getByTestId('wallet-balance')).toHaveText(
          payment.formatAmount(balance)
        ),

      async sendMoney(sender, phone, amount) {
        const { sessionToken } = await createSession(request, sender, readCode);
        const response = await request.post('/v1/payments', {
          headers: {
            Authorization: `Bearer ${sessionToken}`,
            'Idempotency-Key': randomUUID(),
          },
          data: {
            details: {
              target: { type: 'transfer', destination: 'user', account: phone },
              amount,
            },
            expectedTotal: amount,
            credential: { pin: sender.pin },
          } satisfies PaymentSubmission,
        });
        await expect(response).toBeOK();
      },

      async expectRecords(expected) {
        await month.openTab('history');
        await app.pressButton(t('history.summary.title'));
        const totals = (['moneyIn', 'moneyOut'] as const).map(
          (name) =>
            `${t(`history.summary.${name}`)} ${payment.formatAmount(expected[name])}`
        );
        await expect(
          page.getByRole('img', { name: totals.join(', ') })
        ).toBeVisible();
        await app.pressButton(t('common.back'));

        await app.pressButton(t('documents.statement.title'));
        await page.getByRole('radio', { name: 'CSV' }).click();
        const file = await readSharedFile(
          page,
          t('documents.statement.submit')
        );
        expect(parseStatement(file.content.toString())).toEqual(expected);
        await app.pressButton(t('common.back'));

        await month.openTab('home');
        await month.expectBalance(expected.balance);
      },
    };
    return provide(month);
  },
});

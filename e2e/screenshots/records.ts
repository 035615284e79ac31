import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { mergeTests, type Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { createStatement } from '../../dev/testing/createStatement';
import { createTransaction } from '../../dev/testing/createTransaction';
import type { MonthlySummary, Transaction } from '../../src/api';
import { i18n } from '../../src/i18n';
import { expect } from '../fixtures';
import { AppDriver } from '../harness/AppDriver';
import { test as loanTest } from '../harness/loanSteps';
import { ROOT_DIRECTORY } from '../harness/paths';
import { test as paymentTest } from '../harness/paymentSteps';
import { readSharedFile } from '../harness/readSharedFile';

const test = mergeTests(paymentTest, loanTest);

const LONG_NAME = 'Nyirahabimana-Mukandayisenga Marie Émile';

const overrides: Partial<Transaction>[] = [
  { type: 'electricity', counterparty: '04215566778', nickname: 'Home meter' },
  {
    type: 'transfer',
    destination: 'bank',
    counterpartyName: 'Jean Habimana',
    amount: 40_000,
    fee: 20,
    status: 'pending',
  },
  {
    type: 'transfer',
    direction: 'in',
    counterpartyName: LONG_NAME,
    amount: 9_999_999,
  },
  { type: 'bundle', description: '3 GB', status: 'failed' },
  { type: 'merchant', counterpartyName: 'Kimironko Fresh', amount: 6_800 },
  { type: 'loan_repayment', counterparty: 'LN-7K2M-94QD', amount: 9_999_999 },
];
const items = overrides.map((item, index) =>
  createTransaction({ ...item, id: String(index) })
);

const summary: MonthlySummary = {
  months: ['07', '08', '09', '10', '11', '12'].map((month, index) => ({
    month: `2026-${month}`,
    moneyIn: {
      total: 9_999_999 - (5 - index) * 1_500_000,
      types: [{ type: 'topup', total: 9_999_999, count: 12 }],
    },
    moneyOut: {
      total: 4_000_000,
      types: [
        { type: 'merchant', total: 3_000_000, count: 41 },
        { type: 'loan_repayment', total: 1_000_000, count: 1 },
      ],
    },
  })),
};

async function savePdf(page: Page, buttonName: string, name: string) {
  const { content } = await readSharedFile(page, buttonName);
  await writeFile(
    path.join(ROOT_DIRECTORY, 'screenshots', `${name}.pdf`),
    content
  );
}

/** Saves the PDF of the button `labelKey` in each language, and ends in English. */
async function saveTranslatedPdfs(
  page: Page,
  labelKey: ParseKeys,
  name: string
) {
  for (const language of ['fr', 'rw', 'en'] as const) {
    await new AppDriver(page).setLanguage(language);
    await savePdf(
      page,
      i18n.t(labelKey, { lng: language }),
      `${name}-${language}`
    );
  }
}

function openHistory(page: Page) {
  return page.getByRole('tab', { name: 'History' }).click();
}

test('history filters', async ({ app, captureScreen, page, startSignedIn }) => {
  await page.route(/\/v1\/transactions$/, (route) =>
    route.fulfill({ json: { items } })
  );
  await page.route(/\/v1\/transactions\?search=Jean$/, (route) =>
    route.fulfill({
      json: {
        items: items.filter((item) => item.counterpartyName?.includes('Jean')),
      },
    })
  );
  await startSignedIn();
  await openHistory(page);
  await captureScreen('records-history');
  await page.getByRole('searchbox').fill('Jean');
  await app.getButton('Clear filters').waitFor();
  await captureScreen('records-search');
  await app.pressButton('Clear filters');
  await app.pressButton('All types');
  await captureScreen('records-type-sheet');
  await page.getByRole('dialog').getByText('Cash out').click();
  await app.pressButton('Any status');
  await captureScreen('records-status-sheet');
  await page.getByRole('dialog').getByText('Any status').click();
  await app.pressButton('Any date');
  await captureScreen('records-period-sheet');
  await app.pressButton('Show transactions');
  await page.getByRole('searchbox').fill('Mugisha');
  await app.getText('No matching transactions').waitFor();
  await captureScreen('records-no-match');
  await app.pressButton('Monthly summary');
  await captureScreen('records-summary-empty');
  await app.pressButton('Back');
  await page.route('**/v1/monthly-summary', (route) =>
    route.fulfill({ json: summary })
  );
  await app.pressButton('Monthly summary');
  await captureScreen('records-summary');
  await captureScreen('records-summary-totals', {
    scrollTarget: app.getButton('Previous month'),
  });
});

test('statement', async ({ app, captureScreen, page, startSignedIn }) => {
  const statement = {
    ...createStatement(45),
    fullName: LONG_NAME,
    closingBalance: 9_999_999,
  };
  Object.assign(statement.rows[1], {
    counterpartyName: LONG_NAME,
    note: 'Loyer de janvier 🙏🏾, merci',
    balanceChange: -9_999_999,
    balance: 9_999_999,
    fee: 20,
  });
  Object.assign(statement.rows[2], { status: 'pending', balanceChange: 0 });
  await startSignedIn();
  await openHistory(page);
  await app.pressButton('Statement');
  await captureScreen('records-statement');
  await page.route('**/v1/statement?*', (route) =>
    route.fulfill({ json: statement })
  );
  await saveTranslatedPdfs(page, 'documents.statement.submit', 'statement');
  // An unanswered route stays pending.
  await page.route('**/v1/statement?*', () => undefined);
  await app.pressButton('Get statement');
  await captureScreen('records-statement-progress');
  await app.pressButton('Cancel');
  await app.pressButton('Custom');
  await page.getByRole('textbox', { name: 'YYYY-MM-DD' }).fill('2020-01-01');
  await captureScreen('records-statement-too-long');
});

test('a receipt with long values', async ({
  app,
  captureScreen,
  page,
  startSignedIn,
}) => {
  const transaction = createTransaction({
    type: 'transfer',
    destination: 'bank',
    description: 'Bank of Kigali',
    counterparty: '100023456789',
    counterpartyName: LONG_NAME,
    note: 'Loyer de janvier et février, avec l’eau et l’électricité 🙏🏾',
    amount: 9_999_999,
    fee: 5_000,
  });
  await page.route('**/v1/transactions', (route) =>
    route.fulfill({ json: { items: [transaction] } })
  );
  await page.route('**/v1/transactions/*', (route) =>
    route.fulfill({ json: transaction })
  );
  await startSignedIn();
  await openHistory(page);
  await page.getByTestId('transaction-row').click();
  await saveTranslatedPdfs(page, 'documents.receipt.share', 'receipt-long');
  await app.pressButton('Save receipt');
  await app.getButton('Open PDF').waitFor();
  await app.pressButton('Done');
  await openHistory(page);
  await app.pressButton('Saved receipts (1)');
  await captureScreen('records-saved-receipts-long');
});

test('receipt and loan terms', async ({
  app,
  captureScreen,
  loans,
  page,
  payment,
  startSignedIn,
}) => {
  const account = await startSignedIn({ balance: 5_000, fullName: LONG_NAME });
  await payment.openElectricityConfirm(2_000);
  await payment.authorize(2_000, account.pin);
  await payment.expectSuccess('electricity');
  await captureScreen('records-receipt');
  await app.pressButton('Save receipt');
  await savePdf(page, 'Open PDF', 'receipt');
  await captureScreen('records-receipt-saved');
  await app.pressButton('Done');
  await openHistory(page);
  await app.pressButton('Saved receipts (1)');
  await expect(app.getText('Saved receipts')).toBeVisible();
  await captureScreen('records-saved-receipts');
  await app.pressButton('Back');
  await loans.borrow(account);
  await saveTranslatedPdfs(page, 'documents.loan.title', 'loan-terms');
  await captureScreen('records-loan-terms');
});

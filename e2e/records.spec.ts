import { mergeTests, type Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { expect } from './fixtures';
import { test as guestTest } from './harness/guestSteps';
import { test as loanTest } from './harness/loanSteps';
import { readSharedFile } from './harness/readSharedFile';
import { test as receiptTest } from './harness/recipientSteps';

const test = mergeTests(guestTest, loanTest, receiptTest);

async function readPdfTitle(page: Page, buttonName: string | RegExp) {
  const { content } = await readSharedFile(page, buttonName);
  return (await PDFDocument.load(content)).getTitle();
}

function openHistory(page: Page) {
  return page.getByRole('tab', { name: 'History' }).click();
}

test('History searches, filters and totals the month', async ({
  app,
  page,
  receipt,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await receipt.buyElectricity(pin);
  const reference = await receipt.readReference();
  await app.pressButton('Done');
  await openHistory(page);
  const rows = page.getByTestId('history-list').getByTestId('transaction-row');
  await expect(rows).toHaveCount(2);

  await page
    .getByRole('searchbox')
    .fill(reference.toLowerCase().replaceAll('-', ''));
  await expect(rows).toHaveText([/Electricity/]);

  await app.pressButton('All types');
  await page.getByRole('dialog').getByText('Deposit').click();
  await expect(app.getText('No matching transactions')).toBeVisible();

  await app.pressButton('Clear filters');
  await expect(rows).toHaveCount(2);

  await app.pressButton('Monthly summary');
  await expect(
    page.getByRole('img', { name: /Money in 5,000\sRWF, Money out 2,000\sRWF/ })
  ).toBeVisible();
});

test('a statement is shared as a PDF', async ({ app, page, startSignedIn }) => {
  await startSignedIn({ balance: 5_000 });
  await openHistory(page);
  await app.pressButton('Statement');

  expect(await readPdfTitle(page, 'Get statement')).toMatch(/^Statement 1 /);
});

test('a saved receipt reopens offline', async ({
  app,
  page,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 5_000 });
  await page.getByTestId('transaction-row').click();
  const title = await readPdfTitle(page, 'Share');
  await app.pressButton('Save receipt');
  await expect(app.getButton('Open PDF')).toBeVisible();
  await app.pressButton('Done');

  await app.setNetworkConnected(false);
  await openHistory(page);
  await app.pressButton('Saved receipts (1)');
  await expect(app.getText('Saved receipts')).toBeVisible();

  expect(await readPdfTitle(page, /Deposit/)).toBe(title);
});

test('a guest’s saved receipt survives a restart', async ({
  app,
  guest,
  page,
  payment,
}) => {
  await guest.openAirtimeConfirm(1_000);
  await payment.getSubmitButton(1_000).click();
  await payment.expectSuccess('airtime');
  await app.pressButton('Save receipt');
  await expect(app.getButton('Open PDF')).toBeVisible();
  await app.pressButton('Done');

  await app.launch();
  await app.pressButton('Buy without account');
  await app.pressButton('Saved receipts (1)');
  await payment.expectHeading('Saved receipts');

  expect(await readPdfTitle(page, /Airtime/)).toMatch(/^Receipt /);
});

test('loan terms are shared before and after approval', async ({
  loans,
  page,
  startSignedIn,
}) => {
  const borrower = await startSignedIn();
  await loans.apply(borrower);
  expect(await readPdfTitle(page, 'Loan terms')).toMatch(/^Loan terms /);

  await loans.decide(borrower, { decision: 'approve' });
  await expect(loans.getRows()).toHaveCount(6);

  expect(await readPdfTitle(page, 'Loan terms')).toMatch(/^Loan terms /);
});

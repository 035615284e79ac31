import type { Page } from '@playwright/test';
import { createHome } from '../../dev/testing/fixtures';
import { lateLoan, loanOverview } from '../../dev/testing/loanFixtures';
import type {
  Loan,
  LoanOverview,
  LoanSummary,
  PartnerDashboard,
} from '../../src/api';
import { expect } from '../fixtures';
import { test } from '../harness/loanSteps';

const LONG_NAME = 'Nyirahabimana-Mukandayisenga Marie Émile';
const LONG_AMOUNT = 9_999_999;
const SEEDED_PARTNER = { phone: '+250780000654', pin: '24680' };

/** Answers each path after `/v1/` with its JSON. */
async function fulfillRoutes(page: Page, responses: Record<string, unknown>) {
  for (const [path, json] of Object.entries(responses)) {
    await page.route(`**/v1/${path}`, (route) => route.fulfill({ json }));
  }
}

test('a business application', async ({
  app,
  captureScreen,
  loans,
  page,
  startSignedIn,
}) => {
  const borrower = await startSignedIn();
  await loans.openTab();
  await page.getByTestId('loan-product').first().waitFor();
  await captureScreen('loans-products');
  await loans.openProduct('Small business loan');
  await loans.enterTerms('9999999');
  await captureScreen('loan-apply-range');
  await loans.enterTerms('4999999');
  await app.getText(/^4,999,999/).waitFor();
  await captureScreen('loan-apply-terms');
  await app.pressButton('Continue');
  await app.pressButton('Send application');
  await captureScreen('loan-apply-details');
  await loans.fillField('What is the loan for?', 'Stock for the new season');
  await loans.fillField('Business name', LONG_NAME);
  await loans.fillField('Monthly sales', '9999999');
  await app.pressButton(/^Type of business/);
  await loans.selectOption('Shop or trade');
  await app.pressButton(/^District/);
  await captureScreen('loan-apply-district');
  await loans.selectOption('Gasabo');
  await app.pressButton('Send application');
  await app.getButton('1').waitFor();
  await captureScreen('loan-apply-pin');
  await app.typeOnKeypad(borrower.pin);
  await loans.expectStatus('Submitted');
  await captureScreen('loan-application');
  await app.pressButton('Cancel application');
  await captureScreen('loan-application-cancel');
  await page
    .getByRole('button', { name: 'Close' })
    .click({ position: { x: 8, y: 8 } });
  await loans.decide(borrower, { decision: 'reject', reason: 'No records.' });
  await loans.expectStatus('Not approved');
  await captureScreen('loan-application-rejected');
  await captureScreen('loan-application-record', {
    scrollTarget: app.getText('Details'),
  });
});

test('a loan, to its closure', async ({
  app,
  captureScreen,
  loans,
  page,
  payment,
  startSignedIn,
}) => {
  const borrower = await startSignedIn({ balance: 50_000 });
  await loans.borrow(borrower);
  await captureScreen('loan-detail');
  await loans.getStandingOrderSwitch().click();
  await app.pressButton(/^Day of the month/);
  await captureScreen('standing-order-days');
  await loans.selectOption('28');
  await captureScreen('standing-order');
  await app.pressButton('Back');
  await captureScreen('standing-order-discard');
  await app.pressButton('Leave');
  await app.pressButton('Repay now');
  await captureScreen('loan-repay');
  await loans.selectOption('Another amount');
  await loans.fillField('Amount', '9999999');
  await captureScreen('loan-repay-other');
  await loans.selectOption(/^Everything left/);
  await app.pressButton('Continue');
  await payment.authorize(134_400, borrower.pin);
  await app.pressButton('Done');
  await page.getByTestId('transaction-row').getByText('Loan received').click();
  await captureScreen('loan-receipt');
  await app.pressButton('Done');
  await loans.openTab();
  await page.getByTestId('loan-row').click();
  await app.getText(/^This loan is closed/).waitFor();
  await captureScreen('loan-closed');
});

test('a cancelled application', async ({
  app,
  captureScreen,
  loans,
  startSignedIn,
}) => {
  await loans.apply(await startSignedIn());
  await app.pressButton('Cancel application');
  await app.pressButton('Yes, cancel it');
  await loans.expectStatus('Cancelled');
  await captureScreen('loan-application-cancelled');
});

test('a late loan', async ({
  app,
  captureScreen,
  loans,
  page,
  startSignedIn,
}) => {
  await fulfillRoutes(page, {
    home: { ...createHome(12_800), dueLoan: lateLoan.summary },
    'loan-overview': loanOverview,
    'loans/*': lateLoan,
  });
  await startSignedIn();
  await page.getByTestId('due-loan').waitFor();
  await captureScreen('home-late-loan');
  await loans.openTab();
  await page.getByTestId('active-loan').waitFor();
  await captureScreen('loans-active');
  await loans.openActiveLoan();
  await expect(loans.getRows()).toHaveCount(6);
  await captureScreen('loan-late');
  await app.setNetworkConnected(false);
  await captureScreen('loan-schedule-offline', {
    scrollTarget: loans.getRows().first(),
  });
});

test('a loan with long values', async ({
  app,
  captureScreen,
  loans,
  page,
  startSignedIn,
}) => {
  const productName = { en: LONG_NAME, fr: LONG_NAME, rw: LONG_NAME };
  const summary: LoanSummary = {
    ...lateLoan.summary,
    productName,
    amount: LONG_AMOUNT,
    outstandingAmount: LONG_AMOUNT,
    nextDue: { ...lateLoan.summary.nextDue!, amount: LONG_AMOUNT },
  };
  const loan: Loan = {
    ...lateLoan,
    summary,
    keyFacts: { ...lateLoan.keyFacts, totalAmount: LONG_AMOUNT },
    installments: lateLoan.installments.map((installment) => ({
      ...installment,
      principal: 8_999_999,
      interest: 1_000_000,
      amount: LONG_AMOUNT,
    })),
  };
  const overview: LoanOverview = {
    products: [],
    activeLoans: [summary],
    applications: [
      { ...summary, status: 'under_review' },
      { ...lateLoan.summary, id: 'rejected', status: 'rejected' },
    ],
    closedLoans: [{ ...summary, status: 'closed' }],
  };
  await fulfillRoutes(page, {
    home: { ...createHome(LONG_AMOUNT), dueLoan: summary },
    'loan-overview': overview,
    'loans/*': loan,
  });
  await startSignedIn();
  await captureScreen('home-long-loan', {
    scrollTarget: page.getByTestId('due-loan'),
  });
  await loans.openTab();
  await page.getByTestId('active-loan').waitFor();
  await captureScreen('loans-long');
  await captureScreen('loans-long-lists', {
    scrollTarget: app.getText('My applications'),
  });
  await loans.openActiveLoan();
  await expect(loans.getRows()).toHaveCount(6);
  await captureScreen('loan-long');
  await captureScreen('loan-long-schedule', {
    scrollTarget: app.getText('Schedule'),
  });
  await app.pressButton('Repay now');
  await captureScreen('loan-long-repay');
});

test('a sponsored loan', async ({
  app,
  captureScreen,
  control,
  createAccount,
  loans,
  page,
  signInAgain,
  startSignedIn,
}) => {
  const rows = page.getByTestId('transaction-row');
  const partner = await createAccount({ balance: 10_000 });
  const programCode = await control.createProgram({
    phone: partner.phone,
    interestShareBasisPoints: 3_000,
    paysLoanFee: true,
  });
  await loans.borrow(await startSignedIn(), programCode);
  await captureScreen('loan-sponsored', {
    scrollTarget: app.getText(/^A sponsor paid/),
  });
  await app.pressButton('Back');
  await page.getByTestId('active-loan').waitFor();
  await captureScreen('loans-product-refusal', {
    scrollTarget: app.getText('Apply for a loan'),
  });
  await page.getByRole('tab', { name: 'Home' }).click();
  await rows.getByText('Loan received').click();
  await captureScreen('loan-sponsored-receipt');
  await signInAgain(partner);
  await rows.getByText('Partner fee').click();
  await captureScreen('partner-fee-receipt');
});

test('a partner with long values', async ({
  app,
  captureScreen,
  loans,
  page,
  signInAgain,
}) => {
  const fees = {
    earnedAmount: LONG_AMOUNT,
    paidOutAmount: 1_111_111,
    paidAmount: 4_999_999,
  };
  const dashboard: PartnerDashboard = {
    loanCount: 1_250,
    activeLoanCount: 1_100,
    lateLoanCount: 120,
    disbursedAmount: 99_999_999,
    outstandingAmount: LONG_AMOUNT,
    totalFees: fees,
    months: ['2026-10', '2026-11', '2026-12'].map((month) => ({ month, fees })),
    nextPayoutDate: '2027-02-01',
    loans: {
      items: [true, false].map((isLate, index) => ({
        ...lateLoan.summary,
        reference: `LN-7K2M-94QD-${index}`,
        borrowerInitials: 'MW',
        isLate,
        outstandingAmount: LONG_AMOUNT,
        disbursedAt: lateLoan.summary.createdAt,
      })),
      nextCursor: 'next',
    },
  };
  await fulfillRoutes(page, { 'partner-dashboard': dashboard });
  await signInAgain(SEEDED_PARTNER);
  await loans.openTab();
  await app.pressButton(/^Partner dashboard/);
  await page.getByTestId('partner-outstanding').waitFor();
  await captureScreen('partner-long');
  await captureScreen('partner-long-loans', {
    scrollTarget: page.getByTestId('sponsored-loan').first(),
  });
});

test('the seeded partner', async ({
  app,
  captureScreen,
  loans,
  page,
  signInAgain,
}) => {
  await signInAgain(SEEDED_PARTNER);
  await loans.openTab();
  await app.pressButton(/^Partner dashboard/);
  await page.getByTestId('partner-outstanding').waitFor();
  await captureScreen('partner');
  await captureScreen('partner-chart', {
    scrollTarget: app.getText('Fees by month'),
  });
  await captureScreen('partner-loans', {
    scrollTarget: page.getByTestId('sponsored-loan').first(),
  });
});

test('a new partner', async ({
  app,
  captureScreen,
  control,
  loans,
  startSignedIn,
}) => {
  const { phone } = await startSignedIn();
  await control.createProgram({
    phone,
    interestShareBasisPoints: 2_000,
    paysLoanFee: false,
  });
  await app.callControl('emitEvent', { changedTags: ['Loan'] });
  await loans.openTab();
  await app.getButton(/^Partner dashboard/).waitFor();
  await captureScreen('loans-partner');
  await app.pressButton(/^Partner dashboard/);
  await captureScreen('partner-empty');
  await app.setNetworkConnected(false);
  await captureScreen('partner-offline');
});

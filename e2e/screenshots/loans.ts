import { createHome } from '../../dev/testing/fixtures';
import { lateLoan, loanOverview } from '../../dev/testing/loanFixtures';
import { expect } from '../fixtures';
import { test } from '../harness/loanSteps';

const LONG_NAME = 'Nyirahabimana-Mukandayisenga Marie Émile';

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
  await app.pressButton('Repay now');
  await captureScreen('loan-repay');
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

test('a late loan', async ({
  app,
  captureScreen,
  loans,
  page,
  startSignedIn,
}) => {
  for (const [path, json] of Object.entries({
    home: { ...createHome(12_800), dueLoan: lateLoan.summary },
    'loan-overview': loanOverview,
    'loans/*': lateLoan,
  })) {
    await page.route(`**/v1/${path}`, (route) => route.fulfill({ json }));
  }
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

test('the seeded partner', async ({
  app,
  captureScreen,
  loans,
  page,
  signInAgain,
}) => {
  await signInAgain({ phone: '+250780000654', pin: '24680' });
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

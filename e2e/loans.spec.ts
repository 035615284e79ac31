import { expect } from './fixtures';
import { test } from './harness/loanSteps';

test('a standing order that was turned off is off after a restart', async ({
  app,
  auth,
  loans,
  page,
  startSignedIn,
}) => {
  const borrower = await startSignedIn();
  await loans.borrow(borrower);
  await loans.enableStandingOrder(borrower);

  await loans.getStandingOrderSwitch().click();
  await expect(loans.getStandingOrderSwitch()).not.toBeChecked();
  await auth.restartToLock();
  await app.typeOnKeypad(borrower.pin);
  const response = page.waitForResponse('**/v1/loans/*');
  await loans.openActiveLoan();

  expect(await (await response).json()).toMatchObject({
    standingOrder: { isActive: false },
  });
  await expect(loans.getStandingOrderSwitch()).not.toBeChecked();
});

test('an application whose response is lost opens by itself', async ({
  loans,
  page,
  startSignedIn,
}) => {
  const borrower = await startSignedIn();
  await page.route('**/v1/loans', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await loans.apply(borrower);

  expect(await loans.listApplications(borrower)).toHaveLength(1);
});

test('a borrower cancels an application under review', async ({
  app,
  loans,
  startSignedIn,
}) => {
  const borrower = await startSignedIn();
  await loans.apply(borrower);
  await loans.decide(borrower, { decision: 'review' });
  await loans.expectStatus('Under review');

  await app.pressButton('Cancel application');
  await app.pressButton('Yes, cancel it');

  await loans.expectStatus('Cancelled');
  expect(await loans.listApplications(borrower)).toEqual([]);
});

test('a rejected business application shows the reason and its details', async ({
  app,
  loans,
  startSignedIn,
}) => {
  const borrower = await startSignedIn();
  await loans.openProduct('Small business loan');
  await loans.enterTerms('1 500 000 Frw');
  await app.pressButton('Continue');
  await loans.fillField('Business name', 'Kimironko Fresh');
  await app.pressButton(/^Type of business/);
  await loans.selectOption('Shop or trade');
  await app.pressButton(/^District/);
  await loans.selectOption('Gasabo');
  await loans.fillField('Monthly sales', '12000000');
  await loans.submitPurpose(borrower.pin);
  await loans.expectStatus('Submitted');

  await loans.decide(borrower, { decision: 'reject', reason: 'No records.' });

  await expect(app.getText(/Reason: No records\.$/)).toBeVisible();
  await expect(app.getText('Gasabo')).toBeVisible();
  await expect(app.getText(/^12,000,000\sRWF$/)).toBeVisible();
});

test('only the partner sees a sponsored loan, without its borrower’s name', async ({
  app,
  control,
  createAccount,
  loans,
  page,
  signInAgain,
  startSignedIn,
}) => {
  const partner = await createAccount({ balance: 10_000 });
  const programCode = await control.createProgram({
    phone: partner.phone,
    interestShareBasisPoints: 3_000,
    paysLoanFee: true,
  });
  const borrower = await startSignedIn({ fullName: 'Keza Mutoni' });
  await loans.borrow(borrower, programCode);
  await expect(app.getText(/^A sponsor paid the 2,400/)).toBeVisible();
  await expect(page.getByText('Partner dashboard')).toHaveCount(0);

  await signInAgain(partner);
  await loans.openTab();
  await app.pressButton(/^Partner dashboard/);

  await expect(page.getByTestId('sponsored-loan')).toHaveText(
    /KM · Personal loanLN-[\w-]{12}134,400Active/
  );
  await expect(page.getByTestId('partner-fee-totals')).toContainText(
    'Paid for borrowers2,400'
  );
  await expect(page.getByText('Keza')).toHaveCount(0);
});

test('the dev panel decides an application', async ({
  loans,
  page,
  startSignedIn,
}) => {
  const borrower = await startSignedIn({ fullName: 'Ineza Kayitesi' });
  await loans.apply(borrower);
  // The preview hides the panel at a phone's width.
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Operations' }).click();

  await page.getByLabel('Sponsor of an approval').selectOption('tuzamurane');
  await page
    .getByRole('listitem')
    .filter({ hasText: borrower.fullName })
    .getByRole('button', { name: 'Approve' })
    .click();

  await expect.poll(() => loans.listApplications(borrower)).toEqual([]);
});

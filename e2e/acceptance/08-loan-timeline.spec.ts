import { expect } from '../fixtures';
import { test } from '../harness/loanSteps';

test('acceptance 08: 120,000 over 6 months at 2% is submitted, then has 6 installments', async ({
  app,
  loans,
  page,
  startSignedIn,
}) => {
  const borrower = await startSignedIn();
  await app.pressButton('Loans');
  await page.getByTestId('loan-product').getByText('Personal loan').click();
  await loans.enterTerms('120000');

  for (const [name, expected] of Object.entries({
    receivedAmount: '117,600',
    installmentAmount: '22,400',
    totalAmount: '134,400',
    fee: '2,400',
    totalInterest: '14,400',
    monthlyRateBasisPoints: '2%',
    aprBasisPoints: '47.45%',
  })) {
    await expect(page.getByTestId(`key-facts-${name}`)).toContainText(expected);
  }
  await app.pressButton('Continue');
  await loans.submitPurpose(borrower.pin);
  await expect(page.getByRole('listitem').first()).toContainText(
    'Application submitted'
  );

  await loans.decide(borrower, { decision: 'approve' });

  await expect(loans.getRows()).toHaveText(
    Array<RegExp>(6).fill(/20,000 \+ 2,400 interest/)
  );
  await expect(page.getByTestId('loan-amount')).toContainText('134,400');
});

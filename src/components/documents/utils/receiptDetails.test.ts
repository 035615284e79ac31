import { createTransaction } from '../../../../dev/testing/createTransaction';
import type { Transaction } from '../../../api';
import { i18n, type Language } from '../../../i18n';
import { getReceiptTitle, listReceiptDetails } from './receiptDetails';

function listRows(fields: Partial<Transaction>, language: Language = 'en') {
  return listReceiptDetails(
    createTransaction(fields),
    i18n.getFixedT(language),
    language
  );
}

test('a bundle has its validity', () => {
  const rows = listRows({
    type: 'bundle',
    description: '3 GB',
    validityDays: 7,
  });

  expect(rows).toContainEqual({ label: 'Valid for', value: '7 days' });
});

test.each([
  ['Trading licence', 'Patente'],
  ['Mining royalty', 'Mining royalty'],
])('the tax type %s is %s in French', (description, expected) => {
  const rows = listRows({ type: 'tax', description }, 'fr');

  expect(rows).toContainEqual({ label: 'Type d’impôt', value: expected });
});

test('a reversal has no fee', () => {
  const rows = listRows({ type: 'reversal', direction: 'in' });

  expect(rows.map((row) => row.label)).not.toContain('Fee');
});

test('a failed top-up is not called a payment', () => {
  const topup = createTransaction({
    type: 'topup',
    direction: 'in',
    status: 'failed',
  });

  expect(getReceiptTitle(topup, i18n.getFixedT('en'))).toBe('Money not added');
});

test('an expired withdrawal is not called cancelled', () => {
  const cashOut = createTransaction({
    type: 'cashout',
    status: 'failed',
    failureReason: 'cashout_expired',
  });

  expect(getReceiptTitle(cashOut, i18n.getFixedT('en'))).toBe(
    'Withdrawal expired'
  );
});

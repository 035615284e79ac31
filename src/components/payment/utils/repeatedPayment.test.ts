import { createTransaction } from '../../../../dev/testing/createTransaction';
import type { Transaction } from '../../../api';
import { createRepeatedDetails } from './repeatedPayment';

test('repeats the account, institution, amount and note of a transfer', () => {
  const target = {
    type: 'transfer',
    destination: 'bank',
    institutionCode: 'BKIGRWRW',
  } as const;
  const transaction = createTransaction({
    ...target,
    network: undefined,
    counterparty: '000123456',
    amount: 15_000,
    fee: 20,
    note: 'Rent',
  });

  expect(createRepeatedDetails(transaction)).toEqual({
    target: { ...target, account: '000123456' },
    amount: 15_000,
    note: 'Rent',
  });
});

test.each<Partial<Transaction>>([
  { type: 'airtime', status: 'pending' },
  { type: 'airtime', status: 'reversed' },
  { type: 'transfer', direction: 'in' },
  { type: 'tax', status: 'success' },
  { type: 'request_pay' },
  { type: 'reversal' },
])('does not repeat %j', (fields) => {
  expect(createRepeatedDetails(createTransaction(fields))).toBeUndefined();
});

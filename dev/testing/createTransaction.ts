import type { Transaction } from '../../src/api';

/** A successful airtime purchase of 1,000 RWF, made now. */
export function createTransaction(
  overrides: Partial<Transaction> = {}
): Transaction {
  return {
    id: 'transaction-1',
    reference: '7K2M-94QD-X8',
    type: 'airtime',
    direction: 'out',
    status: 'success',
    counterparty: '+250780000123',
    amount: 1000,
    fee: 0,
    isDelayed: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

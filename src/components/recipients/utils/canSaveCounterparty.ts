import type { Transaction } from '../../../api';

/**
 * Reports whether the other party is a phone, a meter or an account.
 * `ownPhone` is excluded where the form already starts with it: all but a transfer.
 */
export function canSaveCounterparty(
  transaction: Transaction,
  ownPhone: string | undefined
): boolean {
  if (transaction.counterparty === ownPhone) {
    return transaction.type === 'transfer';
  }
  return (
    transaction.type === 'electricity' ||
    Boolean(transaction.institutionCode) ||
    transaction.counterparty.startsWith('+')
  );
}

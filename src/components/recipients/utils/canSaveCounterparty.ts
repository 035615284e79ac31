import type { Transaction } from '../../../api';

/** Reports whether the other party is a phone, a meter or an account. */
export function canSaveCounterparty(transaction: Transaction): boolean {
  return (
    transaction.type === 'electricity' ||
    Boolean(transaction.institutionCode) ||
    transaction.counterparty.startsWith('+')
  );
}

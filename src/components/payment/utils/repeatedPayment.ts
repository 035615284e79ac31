import type {
  PaymentDetails,
  PaymentType,
  Transaction,
  TransactionStatus,
} from '../../../api';

const REPEATABLE_TYPES = [
  'topup',
  'airtime',
  'electricity',
  'bundle',
  'transfer',
  'merchant',
] as const;

// A pending payment may still succeed, and a reversed one was a mistake.
const typesByStatus: Record<TransactionStatus, readonly PaymentType[]> = {
  success: REPEATABLE_TYPES,
  failed: [...REPEATABLE_TYPES, 'tax', 'cashout'],
  pending: [],
  reversed: [],
};

/** Returns the details of a new payment like this one, if the user may make it. */
export function createRepeatedDetails(
  transaction: Transaction
): PaymentDetails | undefined {
  const { status, direction, counterparty, amount, note, smsPhone } =
    transaction;
  const { network, destination, institutionCode, productCode } = transaction;
  const type = typesByStatus[status].find((name) => name === transaction.type);
  if (!type || (direction === 'in' && type !== 'topup')) {
    return undefined;
  }
  return {
    target: {
      type,
      account: counterparty,
      network,
      destination,
      institutionCode,
      productCode,
    },
    amount,
    note,
    smsPhone,
  };
}

import type { TFunction } from 'i18next';
import type { Recipient, Transaction, TransactionType } from '../../../api';
import type { Language } from '../../../i18n';
import { formatAmount, formatDateTime, formatTaxType } from '../../../utils';
import { formatAccount, isPersonalPayment } from '../../common';

function isReceivedFromPerson({ direction, type }: Transaction): boolean {
  return direction === 'in' && isPersonalPayment(type);
}

/** The title of a settled transaction's receipt, on screen and in its PDF. */
export function getReceiptTitle(transaction: Transaction, t: TFunction) {
  const { type, direction, status } = transaction;
  if (status === 'failed' && type === 'cashout') {
    return transaction.failureReason === 'cashout_expired'
      ? t('cashout.expiredTitle')
      : t('cashout.refundedTitle');
  }
  if (status === 'failed' && type === 'topup') {
    return t('payment.receipt.failed.topupTitle');
  }
  if (status === 'failed' || status === 'reversed') {
    return t(`payment.receipt.${status}.title`);
  }
  if (direction === 'in' && type === 'partner_fee') {
    return t('partner.payoutTitle');
  }
  return isReceivedFromPerson(transaction)
    ? t('transfer.receivedTitle')
    : t(`payment.types.${type}.successTitle`);
}

const productLabelKeys = {
  bundle: 'history.types.bundle',
  tax: 'bills.tax.type',
} as const;

/** The label keys and values that name what is paid for, on Confirm and receipts. */
export function listProductRows(
  type: TransactionType,
  {
    description,
    destination,
    validityDays,
  }: Pick<Recipient, 'description' | 'destination' | 'validityDays'>,
  t: TFunction
) {
  // The description of a transfer is its bank, which has its own row.
  const name = destination ? undefined : description;
  return [
    [
      type === 'bundle' || type === 'tax'
        ? productLabelKeys[type]
        : 'payment.description',
      name && (type === 'tax' ? formatTaxType(name, t) : name),
    ],
    [
      'bills.bundles.validityLabel',
      validityDays && t('bills.bundles.days', { count: validityDays }),
    ],
  ] as const;
}

/** The detail rows of a receipt, on screen and in its PDF. */
export function listReceiptDetails(
  transaction: Transaction,
  t: TFunction,
  language: Language,
  networkLabel?: string
) {
  const { type, amount, fee, destination, description } = transaction;
  const isReceived = isReceivedFromPerson(transaction);
  const hasFeeRow =
    !isReceived && type !== 'partner_fee' && type !== 'reversal';
  const rows = [
    [
      `payment.types.${type}.accountLabel`,
      formatAccount(type, transaction.counterparty),
    ],
    [
      isReceived
        ? 'transfer.sender'
        : (`payment.types.${type}.nameLabel` as const),
      transaction.loanProductName?.[language] ?? transaction.counterpartyName,
    ],
    ...listProductRows(type, transaction, t),
    [
      'transfer.sentThrough',
      destination && (description ?? t(`transfer.destinations.${destination}`)),
    ],
    ['payment.network', networkLabel],
    ['transfer.note.label', transaction.note],
    [
      'payment.fee',
      hasFeeRow && (fee ? formatAmount(fee, language) : t('common.free')),
    ],
    [
      type === 'loan_disbursement'
        ? 'loans.keyFacts.rows.amount'
        : 'payment.total',
      fee > 0 && formatAmount(amount + fee, language),
    ],
    ['payment.receipt.date', formatDateTime(transaction.createdAt, language)],
    ['payment.receipt.reference', transaction.reference],
  ] as const;
  return rows.flatMap(([labelKey, value]) =>
    value ? { label: t(labelKey), value } : []
  );
}

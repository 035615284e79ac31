import type { TFunction } from 'i18next';
import type { Transaction } from '../../../api';
import type { Language } from '../../../i18n';
import { formatAmount, formatDateTime, groupDigits } from '../../../utils';
import { formatAccount, isPersonalPayment } from '../../common';
import type { PdfBlock, PdfDescription } from '../types';

function isReceivedFromPerson({ direction, type }: Transaction): boolean {
  return direction === 'in' && isPersonalPayment(type);
}

/** The title of a settled transaction's receipt, on screen and in its PDF. */
export function getReceiptTitle(transaction: Transaction, t: TFunction) {
  const { type, direction, status } = transaction;
  if (status === 'failed' && type === 'cashout') {
    return t('cashout.refundedTitle');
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

/** The detail rows of a receipt, on screen and in its PDF. */
export function listReceiptDetails(
  transaction: Transaction,
  t: TFunction,
  language: Language,
  networkLabel?: string
) {
  const { type, amount, fee, destination, description } = transaction;
  const isReceived = isReceivedFromPerson(transaction);
  const hasFeeRow = !isReceived && type !== 'partner_fee';
  const rows = [
    [
      `payment.types.${type}.accountLabel`,
      formatAccount(type, transaction.counterparty),
    ],
    [
      isReceived
        ? 'transfer.sender'
        : (`payment.types.${type}.nameLabel` as const),
      transaction.counterpartyName,
    ],
    ['payment.description', !destination && description],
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

function describeTokens(tokens: string[], t: TFunction): PdfBlock[] {
  return tokens.map((token, index) => ({
    type: 'figure',
    label:
      tokens.length === 1
        ? t('payment.token.single')
        : t('payment.token.numbered', {
            number: index + 1,
            tokenCount: tokens.length,
          }),
    value: groupDigits(token),
  }));
}

/** A receipt is shown to other people, so it omits the balance and nicknames. */
export function describeReceipt(
  transaction: Transaction,
  t: TFunction,
  language: Language
): PdfDescription {
  const { status, reference, amount, electricity } = transaction;
  const units = electricity?.units.replace('.', language === 'fr' ? ',' : '.');
  const unitRows = units
    ? [
        {
          label: t('documents.receipt.units'),
          value: `${units} kWh`,
        },
      ]
    : [];

  return {
    fileName: `agaseke-${t('documents.receipt.fileName')}-${reference}.pdf`,
    title: t('payment.receipt.title'),
    subtitle: reference,
    blocks: [
      {
        type: 'figure',
        label: getReceiptTitle(transaction, t),
        value: formatAmount(amount, language),
      },
      ...describeTokens(electricity?.tokens ?? [], t),
      {
        type: 'details',
        rows: [
          { label: t('documents.status'), value: t(`common.status.${status}`) },
          ...unitRows,
          ...listReceiptDetails(transaction, t, language),
        ],
      },
    ],
  };
}

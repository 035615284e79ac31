import type { TFunction } from 'i18next';
import type { Transaction } from '../../../api';
import type { Language } from '../../../i18n';
import { formatAmount, formatDecimal, groupDigits } from '../../../utils';
import { getDisplayStatus } from '../../common';
import type { PdfBlock, PdfDescription } from '../types';
import { getReceiptTitle, listReceiptDetails } from './receiptDetails';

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
  const { reference, amount, electricity } = transaction;
  const units = electricity && formatDecimal(electricity.units, language);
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
          {
            label: t('documents.status'),
            value: t(`common.status.${getDisplayStatus(transaction)}`),
          },
          ...unitRows,
          ...listReceiptDetails(transaction, t, language),
        ],
      },
    ],
  };
}

import type { TFunction } from 'i18next';
import type { Statement, StatementRow } from '../../../api';
import type { Language } from '../../../i18n';
import {
  type DayRange,
  formatAmount,
  formatDate,
  formatDateTime,
  formatDayRange,
  formatNumber,
  formatPhoneNumber,
  formatTime,
} from '../../../utils';
import { formatAccount, getDisplayStatus } from '../../common';
import type { PdfBlock, PdfDescription } from '../types';

export function getStatementName({ from, to }: DayRange, t: TFunction) {
  return `agaseke-${t('documents.statement.fileName')}-${from}_${to}`;
}

function joinPresent(separator: string, ...parts: (string | undefined)[]) {
  return parts.filter(Boolean).join(separator);
}

function formatRow(row: StatementRow, t: TFunction, language: Language) {
  const { type, status, balanceChange, createdAt } = row;
  const formatPositive = (amount: number) =>
    amount > 0 ? formatNumber(amount, language) : '';
  const fee =
    row.fee > 0 && balanceChange < 0
      ? `${t('payment.fee')} ${formatNumber(row.fee, language)}`
      : undefined;
  const unmovedAmount =
    balanceChange === 0 ? formatAmount(row.amount, language) : undefined;

  return [
    `${formatDate(createdAt, language)}\n${formatTime(createdAt)}`,
    joinPresent(
      '\n',
      joinPresent(' · ', t(`history.types.${type}`), row.counterpartyName),
      `${row.reference} · ${formatAccount(type, row.counterparty)}`,
      row.note
    ),
    joinPresent(
      '\n',
      t(`common.status.${getDisplayStatus(row)}`),
      status === 'pending' ? t('documents.statement.provisional') : undefined,
      unmovedAmount
    ),
    formatPositive(balanceChange),
    joinPresent('\n', formatPositive(-balanceChange), fee),
    formatNumber(row.balance, language),
  ];
}

export function describeStatement(
  statement: Statement,
  range: DayRange,
  t: TFunction,
  language: Language
): PdfDescription {
  const { rows } = statement;
  const totals = (
    ['openingBalance', 'totalIn', 'totalOut', 'closingBalance'] as const
  ).map((name) => ({
    label: t(`documents.statement.${name}`),
    value: formatAmount(statement[name], language),
  }));
  const table: PdfBlock = {
    type: 'table',
    columns: [
      { label: t('payment.receipt.date'), weight: 13 },
      { label: t('documents.details'), weight: 38 },
      { label: t('documents.status'), weight: 16 },
      { label: t('documents.statement.totalIn'), weight: 12, align: 'right' },
      { label: t('documents.statement.totalOut'), weight: 12, align: 'right' },
      { label: t('documents.statement.balance'), weight: 13, align: 'right' },
    ],
    rowCount: rows.length,
    getRow: (index) => formatRow(rows[index], t, language),
  };

  return {
    fileName: `${getStatementName(range, t)}.pdf`,
    title: t('documents.statement.title'),
    subtitle: formatDayRange(range, language),
    blocks: [
      { type: 'heading', text: statement.fullName },
      {
        type: 'details',
        rows: [
          {
            label: t('common.phoneNumber'),
            value: formatPhoneNumber(statement.phone),
          },
          {
            label: t('documents.statement.issued'),
            value: formatDateTime(statement.createdAt, language),
          },
          ...totals,
        ],
      },
      { type: 'paragraph', text: t('documents.statement.explanation') },
      rows.length > 0
        ? table
        : { type: 'paragraph', text: t('documents.statement.empty') },
    ],
  };
}

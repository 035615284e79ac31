import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../api';
import { formatDate } from '../../../utils';
import {
  IconBadge,
  ListRow,
  Notice,
  TransactionAmount,
  transactionIcons,
  useLanguage,
} from '../../common';
import { useReceipt } from '../hooks/useReceipt';

interface SavedReceiptRowProps {
  transaction: Transaction;
}

export function SavedReceiptRow({ transaction }: SavedReceiptRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { saveOrOpenReceipt, errorMessage } = useReceipt(transaction);
  const { type, counterpartyName, reference, createdAt } = transaction;

  return (
    <>
      <ListRow
        title={t(`history.types.${type}`)}
        subtitle={`${counterpartyName ?? reference} · ${formatDate(createdAt, language)}`}
        leading={<IconBadge {...transactionIcons[type]} />}
        trailing={<TransactionAmount transaction={transaction} />}
        onPress={saveOrOpenReceipt}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </>
  );
}

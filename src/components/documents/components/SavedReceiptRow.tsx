import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../api';
import { formatDate, preventLineBreaks } from '../../../utils';
import {
  AmountRow,
  CounterpartyBadge,
  Notice,
  TransactionAmount,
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
  const typeLabel = t(`history.types.${type}`);
  const date = preventLineBreaks(formatDate(createdAt, language));

  return (
    <>
      <AmountRow
        title={counterpartyName ?? typeLabel}
        subtitle={`${counterpartyName ? typeLabel : reference} · ${date}`}
        leading={<CounterpartyBadge type={type} name={counterpartyName} />}
        trailing={<TransactionAmount transaction={transaction} />}
        onPress={saveOrOpenReceipt}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </>
  );
}

import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../common';

type NoTransactionsProps = Pick<ComponentProps<typeof EmptyState>, 'action'>;

export function NoTransactions({ action }: NoTransactionsProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ReceiptText}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={action}
    />
  );
}

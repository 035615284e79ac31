import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RootScreenProps } from '../../navigation/stack';
import {
  QueryPlaceholder,
  RefreshError,
  Screen,
  usePullToRefresh,
} from '../common';
import { ReceiptButtons } from '../documents';
import { GetHelpButton } from '../support';
import { OutcomeScreen } from './components/OutcomeScreen';
import { PendingStatus } from './components/PendingStatus';
import { Receipt } from './components/Receipt';
import { RepeatActions, RetryButton } from './components/RepeatActions';
import { useTransaction } from './hooks/useTransaction';

export function ResultScreen({ navigation, route }: RootScreenProps<'Result'>) {
  const { t } = useTranslation();
  const { transaction, error, isFetching, fetchedAtMs, refetch } =
    useTransaction(route.params.transactionId);
  const refreshControl = usePullToRefresh(refetch);
  const hasWithdrawalCode =
    transaction?.type === 'cashout' && transaction.status === 'pending';

  useEffect(() => {
    if (hasWithdrawalCode) {
      navigation.replace('CashOutCode', route.params);
    }
  }, [hasWithdrawalCode, navigation, route.params]);

  if (!transaction || hasWithdrawalCode) {
    return (
      <Screen title={t('payment.receipt.title')} onBack={navigation.goBack}>
        <QueryPlaceholder
          error={error}
          onRetry={refetch}
          isRetrying={isFetching}
          cardHeights={[160, 220]}
        />
      </Screen>
    );
  }

  const { status } = transaction;
  // The timeline's other times are the server's, and the phone's clock may be behind.
  const checkedAtMs =
    fetchedAtMs && Math.max(fetchedAtMs, Date.parse(transaction.createdAt));
  const isPending = status === 'pending';
  return (
    <OutcomeScreen
      isFinal={!isPending}
      isCentered={isPending}
      cachedAtMs={fetchedAtMs}
      refreshControl={refreshControl}
      actions={!isPending && <ReceiptButtons transaction={transaction} />}
      retryButton={<RetryButton transaction={transaction} />}
    >
      {isPending ? (
        <>
          <PendingStatus transaction={transaction} checkedAtMs={checkedAtMs} />
          <RefreshError error={error} onRetry={refetch} />
        </>
      ) : (
        <Receipt transaction={transaction} status={status} />
      )}
      <View>
        {!isPending && <RepeatActions transaction={transaction} />}
        <GetHelpButton transaction={transaction} />
      </View>
    </OutcomeScreen>
  );
}

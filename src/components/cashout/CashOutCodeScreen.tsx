import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RootScreenProps } from '../../navigation/stack';
import { selectUser, useAppSelector } from '../../store';
import {
  formatAmount,
  formatPhoneNumber,
  preventLineBreaks,
} from '../../utils';
import {
  AppText,
  Button,
  Card,
  DetailRow,
  EmptyState,
  ErrorState,
  Notice,
  RefreshError,
  Screen,
  useAnnouncement,
  useErrorMessage,
  useLanguage,
  usePullToRefresh,
} from '../common';
import { useTransaction } from '../payment';
import { CancelCashOutSheet } from './components/CancelCashOutSheet';
import { CodeCard } from './components/CodeCard';
import { useActiveCashOut } from './hooks/useActiveCashOut';

/** A pending cash-out. Its receipt replaces this screen once it is settled. */
export function CashOutCodeScreen({
  navigation,
  route,
}: RootScreenProps<'CashOutCode'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const phone = useAppSelector(selectUser)?.phone ?? '';
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const { transactionId } = route.params;
  const transactionQuery = useTransaction(transactionId);
  const { transaction } = transactionQuery;
  const { cashOut, remainingSeconds, error, isFetching, refetch } =
    useActiveCashOut();
  const code =
    cashOut?.transactionId === transactionId ? cashOut.code : undefined;
  const isSettled = transaction && transaction.status !== 'pending';
  const isExpired = code !== undefined && remainingSeconds === 0;
  const refetchAll = () => Promise.all([refetch(), transactionQuery.refetch()]);
  const refreshControl = usePullToRefresh(refetchAll);
  useAnnouncement(isExpired ? t('cashout.expired') : undefined);

  useEffect(() => {
    if (isSettled) {
      navigation.replace('Result', { transactionId });
    }
  }, [isSettled, navigation, transactionId]);

  function renderCode() {
    if (isExpired) {
      return (
        <View>
          <EmptyState
            icon={TimerOff}
            color="warning"
            title={t('cashout.expired')}
            message={t('cashout.expiredMessage')}
          />
        </View>
      );
    }
    if (!code && error) {
      return (
        <ErrorState
          message={getErrorMessage(error)}
          onRetry={refetchAll}
          isRetrying={isFetching}
        />
      );
    }
    return (
      <>
        <CodeCard code={code} remainingSeconds={remainingSeconds} />
        <AppText align="center">
          {t('cashout.instruction', {
            phone: preventLineBreaks(formatPhoneNumber(phone)),
          })}
        </AppText>
        <Notice tone="warning" message={t('cashout.warning')} />
      </>
    );
  }

  return (
    <Screen
      title={t('cashout.codeTitle')}
      onBack={navigation.goBack}
      cachedAtMs={transactionQuery.fetchedAtMs}
      refreshControl={refreshControl}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {renderCode()}
      {!transaction && code && (
        <RefreshError error={transactionQuery.error} onRetry={refetchAll} />
      )}
      {transaction && (
        <Card>
          <DetailRow
            label={t(isExpired ? 'payment.amountLabel' : 'cashout.cashAmount')}
            value={formatAmount(transaction.amount, language)}
          />
          <DetailRow
            label={t('payment.fee')}
            value={formatAmount(transaction.fee, language)}
          />
          <DetailRow
            label={t('payment.types.cashout.nameLabel')}
            value={transaction.counterpartyName ?? transaction.counterparty}
          />
        </Card>
      )}
      {transaction && !isExpired && (
        <>
          <Button
            variant="danger"
            label={t('cashout.cancel.action')}
            onPress={() => setIsCancelSheetOpen(true)}
          />
          <CancelCashOutSheet
            transaction={transaction}
            isOpen={isCancelSheetOpen}
            onClose={() => setIsCancelSheetOpen(false)}
          />
        </>
      )}
    </Screen>
  );
}

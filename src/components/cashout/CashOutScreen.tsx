import { useTranslation } from 'react-i18next';
import { useGetCashOutStatusQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { EmptyState, Notice, Screen, transactionIcons } from '../common';
import { CodePaymentEntry } from '../payment';

const QUICK_AMOUNTS = [5_000, 10_000, 20_000, 40_000];

export function CashOutScreen({ navigation }: RootScreenProps<'CashOut'>) {
  const { t } = useTranslation();
  const { data: status, isFetching, refetch } = useGetCashOutStatusQuery();
  const transactionId = status?.activeCashOut?.transactionId;

  // The form does not wait for the status: the agent lookup checks the same rules.
  if (!status || (status.isAvailable && !transactionId)) {
    return (
      <CodePaymentEntry
        type="cashout"
        hint={t('cashout.agentHint')}
        quickAmounts={QUICK_AMOUNTS}
      >
        <Notice message={t('cashout.overview')} />
      </CodePaymentEntry>
    );
  }

  return (
    <Screen title={t('payment.types.cashout.title')} onBack={navigation.goBack}>
      {transactionId ? (
        <EmptyState
          {...transactionIcons.cashout}
          message={t('errors.codes.cashout_already_active')}
          action={{
            label: t('cashout.showCode'),
            onPress: () => navigation.replace('CashOutCode', { transactionId }),
          }}
        />
      ) : (
        <EmptyState
          icon={transactionIcons.cashout.icon}
          color="warning"
          title={t('cashout.unavailable.title')}
          message={t('cashout.unavailable.message')}
          action={{
            label: t('common.tryAgain'),
            onPress: refetch,
            isLoading: isFetching,
          }}
        />
      )}
    </Screen>
  );
}

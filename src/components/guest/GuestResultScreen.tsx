import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/stack';
import {
  formatAmount,
  formatPhoneNumber,
  preventLineBreaks,
} from '../../utils';
import { SupportContacts } from '../auth';
import { Card, Notice, RefreshError, useLanguage } from '../common';
import { ReceiptButtons } from '../documents';
import {
  CheckingScreen,
  NotPaidOutcome,
  OutcomeScreen,
  Receipt,
} from '../payment';
import { GuestProgress } from './components/GuestProgress';
import { useGuestPurchase } from './hooks/useGuestPurchase';

export function GuestResultScreen({ route }: RootScreenProps<'GuestResult'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { purchaseKey } = route.params;
  const { purchase, isVoided, error, fetchedAtMs, refetch } =
    useGuestPurchase(purchaseKey);

  if (!purchase) {
    return isVoided ? <NotPaidOutcome /> : <CheckingScreen />;
  }

  const { stage, transaction } = purchase;
  const labels = {
    total: formatAmount(transaction.amount + transaction.fee, language),
    payer: preventLineBreaks(formatPhoneNumber(purchase.payerPhone)),
  };
  const supportCard = (
    <Card>
      <SupportContacts />
    </Card>
  );
  if (stage === 'collecting' || stage === 'vending') {
    return (
      <OutcomeScreen isFinal={false} isCentered cachedAtMs={fetchedAtMs}>
        <GuestProgress
          stage={stage}
          transaction={transaction}
          labels={labels}
        />
        <RefreshError error={error} onRetry={refetch} />
        {transaction.isDelayed && supportCard}
      </OutcomeScreen>
    );
  }

  const isDelivered = stage === 'delivered';
  const status = isDelivered ? 'success' : 'failed';
  return (
    <OutcomeScreen
      isFinal
      cachedAtMs={fetchedAtMs}
      actions={<ReceiptButtons transaction={{ ...transaction, status }} />}
    >
      <Receipt
        transaction={transaction}
        status={status}
        guestKey={purchaseKey}
        refundMessage={
          isDelivered ? undefined : t(`guest.failed.${stage}`, labels)
        }
      />
      {isDelivered && !transaction.electricity && (
        <Notice message={t('guest.confirmationSms', labels)} />
      )}
      {stage === 'refunding' && supportCard}
    </OutcomeScreen>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../api';
import { AmountText, formatAccount, Timeline } from '../../common';
import { ReferenceText, StatusMessage } from '../../payment';

interface GuestProgressProps {
  stage: 'collecting' | 'vending';
  transaction: Transaction;
  labels: { total: string; payer: string };
}

export function GuestProgress({
  stage,
  transaction,
  labels,
}: GuestProgressProps) {
  const { t } = useTranslation();
  const { type, counterparty, amount, fee, isDelayed, reference } = transaction;
  const isCollecting = stage === 'collecting';
  const timing = isDelayed ? 'delayed' : 'processing';
  const processingIcon = isCollecting ? Vibrate : undefined;

  return (
    <>
      <StatusMessage
        icon={isDelayed ? Clock : processingIcon}
        color={isDelayed ? 'warning' : 'accent'}
        title={t(
          `payment.pending.${timing}.${isCollecting ? 'in' : 'out'}.title`
        )}
        message={t(`guest.progress.${stage}.${timing}`, labels)}
      />
      <Timeline
        steps={[
          {
            state: isCollecting ? 'current' : 'done',
            title: t('guest.progress.payment'),
            subtitle: labels.payer,
            trailing: <AmountText amount={amount + fee} />,
          },
          {
            state: isCollecting ? 'upcoming' : 'current',
            title: t(`payment.types.${type}.title`),
            subtitle: formatAccount(type, counterparty),
          },
        ]}
      />
      <ReferenceText reference={reference} />
    </>
  );
}

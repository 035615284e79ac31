import Clock from 'lucide-react-native/icons/clock';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../api';
import {
  formatAmount,
  formatRecentTime,
  preventLineBreaks,
} from '../../../utils';
import {
  AmountText,
  formatAccount,
  Timeline,
  useLanguage,
  type TimelineStep,
} from '../../common';
import { ReferenceText } from './ReferenceText';
import { StatusMessage } from './StatusMessage';

interface PendingStatusProps {
  transaction: Transaction;
  checkedAtMs: number | undefined;
}

export function PendingStatus({
  transaction,
  checkedAtMs,
}: PendingStatusProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { type, direction, counterparty, amount, fee, isDelayed } = transaction;
  const total = amount + fee;
  // A pending credit is a collection, which its payer must approve.
  const needsApproval = direction === 'in';
  const stage = isDelayed ? 'delayed' : 'processing';
  const createdTime = formatRecentTime(transaction.createdAt, language);
  const lastChecked =
    checkedAtMs === undefined
      ? undefined
      : t('payment.pending.lastChecked', {
          time: formatRecentTime(checkedAtMs, language),
        });

  const steps: TimelineStep[] = needsApproval
    ? [
        {
          state: 'done',
          title: t('payment.pending.steps.requested'),
          subtitle: createdTime,
          trailing: <AmountText amount={total} />,
        },
        {
          state: 'current',
          title: t('payment.pending.steps.awaitingApproval'),
          subtitle: lastChecked,
        },
        { state: 'upcoming', title: t('payment.pending.steps.credited') },
      ]
    : [
        {
          state: 'done',
          title: t('payment.pending.steps.debited'),
          subtitle: createdTime,
          trailing: <AmountText amount={total} />,
        },
        {
          state: 'done',
          title: t('payment.pending.steps.sent'),
          subtitle: createdTime,
        },
        {
          state: 'current',
          title: t('payment.pending.steps.awaitingProvider'),
          subtitle: lastChecked,
        },
      ];
  const processingIcon = needsApproval ? Vibrate : undefined;

  return (
    <>
      <StatusMessage
        icon={isDelayed ? Clock : processingIcon}
        color={isDelayed ? 'warning' : 'accent'}
        title={t(`payment.pending.${stage}.${direction}.title`)}
        message={t(`payment.pending.${stage}.${direction}.message`, {
          total: formatAmount(total, language),
          account: preventLineBreaks(formatAccount(type, counterparty)),
        })}
      />
      {(isDelayed || needsApproval) && <Timeline steps={steps} />}
      <ReferenceText reference={transaction.reference} />
    </>
  );
}

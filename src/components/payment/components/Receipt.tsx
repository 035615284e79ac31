import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '../../../api';
import { formatAmount, formatDateTime } from '../../../utils';
import {
  AppText,
  Card,
  DetailRow,
  formatAccount,
  isPersonalPayment,
  LargeAmount,
  Notice,
  useAnnouncement,
  useLanguage,
} from '../../common';
import { useCatalog } from '../hooks/useCatalog';
import { FeeRow } from './FeeRow';
import { ReceiptBadge, type FinalStatus } from './ReceiptBadge';
import { TokenCard } from './TokenCard';

interface ReceiptProps {
  transaction: Transaction;
  status: FinalStatus;
  /** Where a failed payment's money is, if not in the wallet. */
  refundMessage?: string;
  /** The key of a guest's purchase, which authorizes Resend. */
  guestKey?: string;
}

export function Receipt({
  transaction,
  status,
  refundMessage,
  guestKey,
}: ReceiptProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const networkLabel = useCatalog().findNetworkLabel(transaction.network);
  const { type, direction, amount, fee, counterpartyName, electricity } =
    transaction;
  const total = formatAmount(amount + fee, language);
  const { destination, note } = transaction;
  const isReceived = direction === 'in' && isPersonalPayment(type);
  const isPartnerPayout = direction === 'in' && type === 'partner_fee';
  const successTitle = isPartnerPayout
    ? t('partner.payoutTitle')
    : t(
        isReceived
          ? 'transfer.receivedTitle'
          : `payment.types.${type}.successTitle`
      );
  const isRefundedCashOut = type === 'cashout' && status === 'failed';
  const title =
    status === 'success'
      ? successTitle
      : t(
          isRefundedCashOut
            ? 'cashout.refundedTitle'
            : `payment.receipt.${status}.title`
        );
  useAnnouncement(`${title}, ${formatAmount(amount, language)}`);

  return (
    <>
      <View style={styles.heading}>
        <ReceiptBadge status={isRefundedCashOut ? 'reversed' : status} />
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <LargeAmount
          amount={amount}
          color={status === 'success' ? 'text' : 'textSecondary'}
          testID="receipt-amount"
        />
      </View>
      {status === 'failed' && (
        <Notice
          tone={isRefundedCashOut ? 'info' : 'error'}
          message={[
            t(
              `payment.failureReasons.${transaction.failureReason ?? 'provider_refused'}`
            ),
            refundMessage ??
              t(`payment.receipt.failed.${direction}`, { total }),
          ].join(' ')}
        />
      )}
      {status === 'reversed' && (
        <Notice message={t(`payment.receipt.reversed.${direction}`)} />
      )}
      {electricity && (
        <TokenCard
          transactionId={transaction.id}
          delivery={electricity}
          guestKey={guestKey}
        />
      )}
      <Card>
        <DetailRow
          label={t(`payment.types.${type}.accountLabel`)}
          value={formatAccount(type, transaction.counterparty)}
        />
        {counterpartyName ? (
          <DetailRow
            label={t(
              isReceived ? 'transfer.sender' : `payment.types.${type}.nameLabel`
            )}
            value={counterpartyName}
          />
        ) : null}
        {transaction.description && !destination ? (
          <DetailRow
            label={t('payment.description')}
            value={transaction.description}
          />
        ) : null}
        {destination && (
          <DetailRow
            label={t('transfer.sentThrough')}
            value={
              transaction.description ??
              t(`transfer.destinations.${destination}`)
            }
          />
        )}
        {networkLabel ? (
          <DetailRow label={t('payment.network')} value={networkLabel} />
        ) : null}
        {note ? (
          <DetailRow label={t('transfer.note.label')} value={note} />
        ) : null}
        {!isReceived && type !== 'partner_fee' && <FeeRow fee={fee} />}
        {fee > 0 && (
          <DetailRow
            label={t(
              type === 'loan_disbursement'
                ? 'loans.keyFacts.rows.amount'
                : 'payment.total'
            )}
            value={total}
          />
        )}
        <DetailRow
          label={t('payment.receipt.date')}
          value={formatDateTime(transaction.createdAt, language)}
        />
        <DetailRow
          label={t('payment.receipt.reference')}
          value={transaction.reference}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' } });

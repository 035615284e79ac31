import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '../../../api';
import { formatAmount } from '../../../utils';
import {
  AppText,
  Card,
  DetailRow,
  LargeAmount,
  Notice,
  ReceiptBadge,
  useAnnouncement,
  useLanguage,
  type FinalStatus,
} from '../../common';
import { getReceiptTitle, listReceiptDetails } from '../../documents';
import { useCatalog } from '../hooks/useCatalog';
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
  const { type, direction, amount, fee, electricity } = transaction;
  const total = formatAmount(amount + fee, language);
  const isRefundedCashOut = type === 'cashout' && status === 'failed';
  const title = getReceiptTitle({ ...transaction, status }, t);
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
      {type === 'reversal' && (
        // The wording is that of the original, which has the other direction.
        <Notice
          message={t(
            `payment.receipt.reversed.${direction === 'in' ? 'out' : 'in'}`
          )}
        />
      )}
      {electricity && (
        <TokenCard
          transactionId={transaction.id}
          delivery={electricity}
          guestKey={guestKey}
        />
      )}
      <Card>
        {listReceiptDetails(transaction, t, language, networkLabel).map(
          (row, index) => (
            <DetailRow key={index} {...row} />
          )
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PaymentRequest, PaymentRequestStatus } from '../../../api';
import { spacing, type ColorName } from '../../../theme';
import { formatAmount, formatDateTime } from '../../../utils';
import {
  AppText,
  Avatar,
  Card,
  formatAccount,
  ListRow,
  StatusBadge,
  useLanguage,
} from '../../common';
import { CancelButton } from './CancelButton';
import { PayerActions } from './PayerActions';

const requestStatusColors: Record<PaymentRequestStatus, ColorName> = {
  pending: 'warning',
  approved: 'success',
  declined: 'error',
  cancelled: 'textSecondary',
  expired: 'textSecondary',
};

interface RequestCardProps {
  request: PaymentRequest;
}

export function RequestCard({ request }: RequestCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { role, status, counterpartyName, isFromMerchant, declineReason } =
    request;
  const account = formatAccount('request_pay', request.counterparty);
  const isUnanswered = status === 'pending' || status === 'expired';
  const timeLabel = isUnanswered
    ? t(status === 'pending' ? 'requests.expiresAt' : 'requests.expiredAt', {
        date: formatDateTime(request.expiresAt, language),
      })
    : t('requests.createdAt', {
        date: formatDateTime(request.createdAt, language),
      });

  return (
    <Card style={styles.card} testID="request-card">
      <ListRow
        title={counterpartyName}
        subtitle={
          isFromMerchant ? `${t('requests.merchant')} · ${account}` : account
        }
        leading={
          <Avatar
            name={counterpartyName}
            color={isFromMerchant ? 'warning' : 'accent'}
          />
        }
      />
      <View style={styles.amountRow}>
        <AppText
          variant="heading"
          color={status === 'pending' ? 'text' : 'textSecondary'}
        >
          {formatAmount(request.amount, language)}
        </AppText>
        <StatusBadge
          label={t(`requests.status.${status}`)}
          color={requestStatusColors[status]}
        />
      </View>
      <AppText>{request.reason}</AppText>
      {declineReason && (
        <AppText variant="secondary" color="textSecondary">
          {t('requests.declineAnswer', {
            reason: t(`requests.declineReasons.${declineReason}`),
          })}
        </AppText>
      )}
      <AppText variant="secondary" color="textSecondary">
        {timeLabel}
      </AppText>
      {role === 'payer' && isUnanswered && <PayerActions request={request} />}
      {role === 'requester' && status === 'pending' && (
        <CancelButton requestId={request.id} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.lg },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

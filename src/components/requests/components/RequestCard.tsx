import { StyleSheet, View } from 'react-native';
import type { PaymentRequest } from '../../../api';
import { spacing } from '../../../theme';
import { formatAmount } from '../../../utils';
import { AppText, Avatar, Card, ListRow, useLanguage } from '../../common';
import { useCounterparty } from '../hooks/useCounterparty';
import { RequestActions } from './RequestActions';
import { RequestDetails } from './RequestDetails';
import { RequestStatusBadge } from './RequestStatusBadge';

interface RequestCardProps {
  request: PaymentRequest;
}

export function RequestCard({ request }: RequestCardProps) {
  const language = useLanguage();
  const { name, account, color } = useCounterparty(request);
  const { amount, status } = request;

  return (
    <Card style={styles.card} testID="request-card">
      <ListRow
        title={name}
        subtitle={account}
        leading={<Avatar name={name} color={color} />}
      />
      <View style={styles.amountRow}>
        <AppText
          variant="heading"
          color={status === 'pending' ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {formatAmount(amount, language)}
        </AppText>
        <RequestStatusBadge status={status} />
      </View>
      <RequestDetails request={request} />
      <RequestActions request={request} />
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
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
});

import { StyleSheet, View } from 'react-native';
import type { PaymentRequest } from '../../../api';
import { spacing } from '../../../theme';
import { AppText, Avatar, Card, LargeAmount } from '../../common';
import { useCounterparty } from '../hooks/useCounterparty';
import { RequestDetails } from './RequestDetails';
import { RequestStatusBadge } from './RequestStatusBadge';

/** A request on a screen of its own, with its amount as the dominant number. */
export function RequestOverview({ request }: { request: PaymentRequest }) {
  const { name, account, color } = useCounterparty(request);
  const { amount, status } = request;

  return (
    <>
      <View style={styles.centered}>
        <Avatar name={name} color={color} size={64} />
        <AppText variant="section" align="center" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center">
          {account}
        </AppText>
      </View>
      <View style={styles.centered}>
        <LargeAmount
          amount={amount}
          color={status === 'pending' ? 'text' : 'textSecondary'}
        />
        <RequestStatusBadge status={status} />
      </View>
      <Card style={styles.details}>
        <RequestDetails request={request} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.xs },
  details: { gap: spacing.xs, paddingVertical: spacing.lg },
});

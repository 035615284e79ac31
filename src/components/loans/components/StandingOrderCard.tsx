import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useStopStandingOrderMutation,
  type Loan,
  type StandingOrder,
} from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { useIsOffline } from '../../../store';
import { colors, spacing } from '../../../theme';
import { formatDate } from '../../../utils';
import {
  AppText,
  Card,
  Divider,
  ErrorNotice,
  ListRow,
  Toggle,
} from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { LateDayWarning } from './LateDayWarning';

function RunStatus({ order }: { order: StandingOrder }) {
  const { t } = useTranslation();
  const { language, formatFrancs } = useLoanFormat();
  const { nextRunAt, lastRun, isRetrying } = order;

  return (
    <View style={styles.runs}>
      {lastRun && (
        <AppText
          variant="secondary"
          color={lastRun.result === 'paid' ? 'textSecondary' : 'warning'}
        >
          {t(`loans.standingOrder.results.${lastRun.result}`, {
            amount: formatFrancs(lastRun.amount),
            date: formatDate(lastRun.at, language),
          })}
        </AppText>
      )}
      {nextRunAt ? (
        <AppText variant="secondary" color="textSecondary">
          {isRetrying
            ? t('loans.standingOrder.retrying')
            : t('loans.standingOrder.nextRun', {
                date: formatDate(nextRunAt, language),
              })}
        </AppText>
      ) : null}
    </View>
  );
}

export function StandingOrderCard({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const { formatFrancs } = useLoanFormat();
  const [stopOrder, { error, isLoading }] = useStopStandingOrderMutation();
  const { id } = loan.summary;
  const order = loan.standingOrder;
  const isOn = Boolean(order?.isActive);
  const openForm = () => navigation.navigate('StandingOrder', { loanId: id });

  return (
    <>
      <Card testID="standing-order">
        <View style={styles.header}>
          <View style={styles.summary}>
            <ListRow
              title={t('loans.standingOrder.title')}
              subtitle={
                order?.isActive
                  ? t('loans.standingOrder.summary', {
                      amount: formatFrancs(order.amount),
                      day: order.dayOfMonth,
                    })
                  : t('loans.standingOrder.off')
              }
              leading={<Repeat size={20} color={colors.accent} />}
              onPress={openForm}
            />
          </View>
          <Toggle
            label={t('loans.standingOrder.title')}
            isOn={isOn}
            disabled={isLoading || (isOn && isOffline)}
            onChange={() => (isOn ? stopOrder({ id }) : openForm())}
          />
        </View>
        {order && (isOn || order.lastRun) && (
          <>
            <Divider />
            <RunStatus order={order} />
          </>
        )}
      </Card>
      {error && isOn && <ErrorNotice error={error} />}
      {order?.isActive && (
        <LateDayWarning loan={loan} dayOfMonth={order.dayOfMonth} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  runs: { gap: spacing.xs, paddingVertical: spacing.sm },
});

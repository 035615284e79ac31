import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../navigation/stack';
import { formatCountdown } from '../../../utils';
import { Card, IconBadge, ListRow, transactionIcons } from '../../common';
import { useActiveCashOut } from '../hooks/useActiveCashOut';

/** Home's link to the withdrawal code. Draws nothing without an active one. */
export function ActiveCashOutCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { cashOut, remainingSeconds } = useActiveCashOut();
  if (!cashOut) {
    return null;
  }

  return (
    <Card>
      <ListRow
        title={t('cashout.codeTitle')}
        subtitle={
          remainingSeconds > 0
            ? t('cashout.expiresIn', {
                time: formatCountdown(remainingSeconds),
              })
            : t('cashout.expired')
        }
        leading={<IconBadge {...transactionIcons.cashout} size={36} />}
        hasChevron
        onPress={() =>
          navigation.navigate('CashOutCode', {
            transactionId: cashOut.transactionId,
          })
        }
      />
    </Card>
  );
}

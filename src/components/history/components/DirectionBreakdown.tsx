import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DirectionTotals } from '../../../api';
import {
  AmountRow,
  AmountText,
  AppText,
  IconBadge,
  SectionHeader,
  transactionIcons,
} from '../../common';

interface DirectionBreakdownProps {
  direction: 'moneyIn' | 'moneyOut';
  totals: DirectionTotals;
  isHidden: boolean;
}

export function DirectionBreakdown({
  direction,
  totals,
  isHidden,
}: DirectionBreakdownProps) {
  const { t } = useTranslation();
  const sign = direction === 'moneyIn' ? 'credit' : 'debit';

  return (
    <View>
      <SectionHeader
        title={t(`history.summary.${direction}`)}
        action={
          <AmountText
            amount={totals.total}
            sign={totals.total > 0 ? sign : undefined}
            isHidden={isHidden}
          />
        }
      />
      {totals.types.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('history.summary.nothing')}
        </AppText>
      )}
      {totals.types.map(({ type, total, count }) => (
        <AmountRow
          key={type}
          title={t(`history.types.${type}`)}
          subtitle={t('history.summary.share', {
            count,
            percent: Math.round((total / totals.total) * 100),
          })}
          leading={<IconBadge {...transactionIcons[type]} />}
          trailing={<AmountText amount={total} isHidden={isHidden} />}
        />
      ))}
    </View>
  );
}

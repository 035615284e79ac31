import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MonthlySummary } from '../../../api';
import { selectIsBalanceHidden, useAppSelector } from '../../../store';
import { formatAmount, getMonthLabels } from '../../../utils';
import {
  AppText,
  BarChart,
  Card,
  IconButton,
  useAnnouncement,
  useLanguage,
} from '../../common';
import { DirectionBreakdown } from './DirectionBreakdown';

export function MonthlySummaryView({ months }: MonthlySummary) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isHidden = useAppSelector(selectIsBalanceHidden);
  const [index, setIndex] = useState(months.length - 1);
  const selected = months[index];
  const monthLabel = getMonthLabels(selected.month, language).label;
  useAnnouncement(monthLabel);

  return (
    <>
      <Card>
        <BarChart
          label={t('history.summary.title')}
          series={[
            { label: t('history.summary.moneyIn'), color: 'success' },
            { label: t('history.summary.moneyOut'), color: 'accent' },
          ]}
          groups={months.map(({ month, moneyIn, moneyOut }) => ({
            ...getMonthLabels(month, language),
            values: [moneyIn.total, moneyOut.total],
          }))}
          selectedIndex={index}
          formatValue={(value) =>
            isHidden ? t('common.amountHidden') : formatAmount(value, language)
          }
        />
      </Card>
      <Card style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          color="accent"
          label={t('history.summary.previous')}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <AppText weight="semibold" align="center" style={styles.month}>
          {monthLabel}
        </AppText>
        <IconButton
          icon={ChevronRight}
          color="accent"
          label={t('history.summary.next')}
          disabled={index === months.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Card>
      {(['moneyIn', 'moneyOut'] as const).map((direction) => (
        <DirectionBreakdown
          key={direction}
          direction={direction}
          totals={selected[direction]}
          isHidden={isHidden}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0 },
  month: { flex: 1, textTransform: 'capitalize' },
});

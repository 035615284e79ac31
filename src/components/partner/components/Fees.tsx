import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PartnerDashboard } from '../../../api';
import { spacing } from '../../../theme';
import { formatAmount, formatDate, getMonthLabels } from '../../../utils';
import {
  AppText,
  BarChart,
  Card,
  DetailRow,
  Divider,
  LinkButton,
  SectionHeader,
  useLanguage,
} from '../../common';

const CHART_MONTH_COUNT = 6;
const INITIAL_MONTH_COUNT = 2;

export function Fees({ dashboard }: { dashboard: PartnerDashboard }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [listedMonthCount, setListedMonthCount] = useState(INITIAL_MONTH_COUNT);
  const { months, totalFees } = dashboard;
  const formatFrancs = (amount: number) => formatAmount(amount, language);
  const owedAmount = totalFees.earnedAmount - totalFees.paidOutAmount;
  const monthsWithFees = months
    .filter(({ fees }) => fees.earnedAmount + fees.paidAmount > 0)
    .reverse();

  function renderRow(label: string, amount: number) {
    return <DetailRow label={label} value={formatFrancs(amount)} />;
  }

  return (
    <>
      <View>
        <SectionHeader title={t('partner.fees')} />
        <Card testID="partner-fee-totals">
          {renderRow(t('partner.earned'), totalFees.earnedAmount)}
          {renderRow(t('partner.paidOut'), totalFees.paidOutAmount)}
          {owedAmount > 0 &&
            renderRow(
              t('partner.nextPayout', {
                date: formatDate(dashboard.nextPayoutDate, language),
              }),
              owedAmount
            )}
          <Divider />
          {renderRow(t('partner.paid'), totalFees.paidAmount)}
        </Card>
      </View>
      {monthsWithFees.length > 0 && (
        <View>
          <SectionHeader title={t('partner.feesByMonth')} />
          <Card>
            <BarChart
              label={t('partner.feesByMonth')}
              series={[
                { label: t('partner.earned'), color: 'success' },
                { label: t('partner.paid'), color: 'brandGold' },
              ]}
              groups={months
                .slice(-CHART_MONTH_COUNT)
                .map(({ month, fees }) => ({
                  ...getMonthLabels(month, language),
                  values: [fees.earnedAmount, fees.paidAmount],
                }))}
              formatValue={formatFrancs}
            />
            {monthsWithFees
              .slice(0, listedMonthCount)
              .map(({ month, fees }) => (
                <View key={month}>
                  <Divider />
                  <AppText
                    role="heading"
                    weight="semibold"
                    style={styles.month}
                  >
                    {getMonthLabels(month, language).label}
                  </AppText>
                  {fees.earnedAmount > 0 &&
                    renderRow(t('partner.earned'), fees.earnedAmount)}
                  {fees.paidAmount > 0 &&
                    renderRow(t('partner.paid'), fees.paidAmount)}
                </View>
              ))}
            {monthsWithFees.length > listedMonthCount && (
              <LinkButton
                label={t('partner.earlierMonths')}
                onPress={() => setListedMonthCount(months.length)}
              />
            )}
          </Card>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: spacing.md, textTransform: 'capitalize' },
});

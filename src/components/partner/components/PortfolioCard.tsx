import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PartnerDashboard } from '../../../api';
import { spacing } from '../../../theme';
import { formatAmount, formatNumber } from '../../../utils';
import { AppText, BrandCard, LargeAmount, useLanguage } from '../../common';

const COUNT_NAMES = ['loanCount', 'activeLoanCount', 'lateLoanCount'] as const;

export function PortfolioCard({ dashboard }: { dashboard: PartnerDashboard }) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <BrandCard>
      <AppText variant="secondary" color="textOnBrand" align="center">
        {t('partner.outstanding')}
      </AppText>
      <LargeAmount
        amount={dashboard.outstandingAmount}
        testID="partner-outstanding"
      />
      <AppText variant="secondary" color="textOnBrand" align="center">
        {t('partner.disbursed', {
          amount: formatAmount(dashboard.disbursedAmount, language),
        })}
      </AppText>
      <View style={styles.counts}>
        {COUNT_NAMES.map((name) => (
          <View key={name} accessible style={styles.count}>
            <AppText
              variant="heading"
              color={
                name === 'lateLoanCount' && dashboard[name] ? 'error' : 'text'
              }
            >
              {formatNumber(dashboard[name], language)}
            </AppText>
            <AppText variant="label" color="textOnBrand" align="center">
              {t(`partner.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.lg,
  },
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailyLimit } from '../../../api';
import { colors, getTint, radii, spacing } from '../../../theme';
import { formatAmount } from '../../../utils';
import { AppText, BrandCard, LargeAmount, useLanguage } from '../../common';

export function DailyLimitCard({
  limitAmount,
  spentAmount,
  remainingAmount,
}: DailyLimit) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <>
      <BrandCard>
        <AppText variant="secondary" color="textOnBrand" align="center">
          {t('security.fees.remaining')}
        </AppText>
        <LargeAmount amount={remainingAmount} testID="remaining-limit" />
        <View style={styles.track}>
          <View style={[styles.spent, { flexGrow: spentAmount }]} />
          <View style={{ flexGrow: remainingAmount }} />
        </View>
        <AppText variant="secondary" color="textOnBrand" align="center">
          {t('security.fees.spent', {
            spent: formatAmount(spentAmount, language),
            limit: formatAmount(limitAmount, language),
          })}
        </AppText>
      </BrandCard>
      <AppText variant="secondary" color="textSecondary">
        {t('security.fees.limitRule')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    height: 6,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: getTint('text'),
  },
  spent: { borderRadius: radii.pill, backgroundColor: colors.accent },
});

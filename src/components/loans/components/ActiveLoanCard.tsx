import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LoanSummary } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { colors, spacing } from '../../../theme';
import { AppText, BrandCard, Touchable } from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { ProgressSegments } from './ProgressSegments';

/** Leads with the next payment. */
export function ActiveLoanCard({ loan }: { loan: LoanSummary }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { language, formatDue, formatFrancs } = useLoanFormat();
  const { nextDue } = loan;

  return (
    <Touchable
      onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
      testID="active-loan"
    >
      <BrandCard>
        <View style={styles.header}>
          <AppText weight="semibold" color="textOnBrand" style={styles.name}>
            {loan.productName[language]}
          </AppText>
          <ChevronRight size={20} color={colors.textOnBrand} />
        </View>
        {nextDue && (
          <>
            <AppText variant="title">{formatFrancs(nextDue.amount)}</AppText>
            <AppText
              weight="medium"
              color={nextDue.isLate ? 'error' : 'brandGold'}
            >
              {formatDue(nextDue)}
            </AppText>
          </>
        )}
        <ProgressSegments loan={loan} />
        <AppText variant="secondary" color="textOnBrand">
          {t('loans.tab.leftToPay', {
            amount: formatFrancs(loan.outstandingAmount),
          })}
        </AppText>
      </BrandCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.xs,
  },
  name: { flex: 1 },
});

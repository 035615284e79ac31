import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LoanProduct } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils';
import {
  AppText,
  Card,
  IconBadge,
  ListRow,
  StatusBadge,
  Touchable,
  useErrorMessage,
} from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { findBlockingLoanId } from '../utils/application';

/** Opens the application form, or the loan that prevents an application. */
export function ProductCard({ product }: { product: LoanProduct }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const getErrorMessage = useErrorMessage();
  const { language, formatFrancs, formatRate, formatTerm } = useLoanFormat();
  const { termsMonths, refusal, isBusiness } = product;
  const loanId = findBlockingLoanId(product);
  const [minTerm = 0] = termsMonths;
  const maxTerm = Math.max(...termsMonths);
  const term =
    minTerm === maxTerm
      ? formatTerm(maxTerm)
      : t('loans.tab.termRange', { minTerm, maxTerm });
  const tags = [
    term,
    t('loans.tab.rate', { rate: formatRate(product.monthlyRateBasisPoints) }),
    t('loans.tab.fee', { fee: formatRate(product.feeBasisPoints) }),
  ];
  const color = isBusiness ? 'brandGold' : 'accent';

  return (
    <Touchable
      onPress={() =>
        loanId
          ? navigation.navigate('Loan', { loanId })
          : navigation.navigate('ApplyForLoan', { productId: product.id })
      }
      testID="loan-product"
    >
      <Card>
        <ListRow
          title={product.name[language]}
          subtitle={t('loans.amountRange', {
            min: formatNumber(product.minAmount, language),
            max: formatFrancs(product.maxAmount),
          })}
          leading={
            <IconBadge icon={isBusiness ? Store : UserRound} color={color} />
          }
          hasChevron
        />
        <View style={styles.terms}>
          <View style={styles.tags}>
            {tags.map((tag) => (
              <StatusBadge key={tag} label={tag} color={color} />
            ))}
          </View>
          {refusal && (
            <AppText variant="secondary" color="warning">
              {getErrorMessage(refusal)}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

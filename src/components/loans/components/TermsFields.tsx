import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LoanProduct } from '../../../api';
import { AppText } from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { ChipGroup } from './ChipGroup';
import { FormAmountField } from './FormAmountField';

export function TermsFields({ product }: { product: LoanProduct }) {
  const { t } = useTranslation();
  const { formatTerm } = useLoanFormat();
  const { input: term } = useField<number>('termMonths');

  return (
    <>
      <FormAmountField
        name="amount"
        label={t('loans.apply.amount')}
        minAmount={product.minAmount}
        maxAmount={product.maxAmount}
      />
      <View>
        <AppText variant="secondary" weight="medium" color="textSecondary">
          {t('loans.apply.term')}
        </AppText>
        <ChipGroup
          label={t('loans.apply.term')}
          options={product.termsMonths}
          formatOption={formatTerm}
          value={term.value}
          onChange={term.onChange}
        />
      </View>
    </>
  );
}

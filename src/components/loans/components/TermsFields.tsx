import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { LoanProduct } from '../../../api';
import { Field } from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { OptionGrid } from './OptionGrid';
import { FormAmountField } from './FormAmountField';

const MAX_TERM_COLUMN_COUNT = 4;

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
        isLarge
      />
      <Field label={t('loans.apply.term')}>
        <OptionGrid
          label={t('loans.apply.term')}
          options={product.termsMonths}
          // Two lines: four terms do not fit in one row at 320 points.
          formatOption={(months) => formatTerm(months).replace(/\s/, '\n')}
          columnCount={Math.min(
            product.termsMonths.length,
            MAX_TERM_COLUMN_COUNT
          )}
          value={term.value}
          onChange={term.onChange}
        />
      </Field>
    </>
  );
}

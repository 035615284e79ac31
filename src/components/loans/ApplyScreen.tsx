import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useGetLoanOverviewQuery, type LoanProduct } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { Notice, QueryScreen } from '../common';
import { ApplicationForm } from './components/ApplicationForm';
import type { ApplicationValues } from './utils/application';

function ProductApplication({ product }: { product: LoanProduct }) {
  const [initialValues] = useState({ termMonths: product.termsMonths[0] });

  // ApplicationForm submits its own steps.
  return (
    <Form<ApplicationValues> initialValues={initialValues} onSubmit={() => {}}>
      {() => <ApplicationForm product={product} />}
    </Form>
  );
}

export function ApplyScreen({
  navigation,
  route,
}: RootScreenProps<'ApplyForLoan'>) {
  const { t } = useTranslation();
  const query = useGetLoanOverviewQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const product = query.data?.products.find(
    ({ id }) => id === route.params.productId
  );

  return product ? (
    <ProductApplication product={product} />
  ) : (
    <QueryScreen
      query={query}
      title={t('loans.apply.title')}
      onBack={navigation.goBack}
    >
      {() => (
        <Notice
          tone="warning"
          message={t('errors.codes.loan_product_unavailable')}
        />
      )}
    </QueryScreen>
  );
}

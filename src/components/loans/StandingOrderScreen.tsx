import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useGetLoanQuery, type Loan } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { QueryScreen } from '../common';
import { StandingOrderForm } from './components/StandingOrderForm';
import {
  useStandingOrderForm,
  type StandingOrderValues,
} from './hooks/useStandingOrderForm';

function StandingOrderEditor({ loan }: { loan: Loan }) {
  const flow = useStandingOrderForm(loan);

  return (
    <Form<StandingOrderValues>
      initialValues={flow.initialValues}
      onSubmit={flow.openSheet}
    >
      {() => <StandingOrderForm loan={loan} flow={flow} />}
    </Form>
  );
}

export function StandingOrderScreen({
  navigation,
  route,
}: RootScreenProps<'StandingOrder'>) {
  const { t } = useTranslation();
  const query = useGetLoanQuery(
    { id: route.params.loanId },
    { refetchOnMountOrArgChange: false }
  );

  return query.currentData ? (
    <StandingOrderEditor loan={query.currentData} />
  ) : (
    <QueryScreen
      query={query}
      title={t('loans.standingOrder.title')}
      onBack={navigation.goBack}
    />
  );
}

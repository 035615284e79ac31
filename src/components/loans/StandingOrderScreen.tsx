import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useGetLoanQuery, type Loan } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { parseAmount } from '../../utils';
import { PinSheet } from '../auth';
import {
  AppText,
  ErrorNotice,
  Notice,
  QueryScreen,
  Screen,
  SubmitButton,
} from '../common';
import { FormAmountField } from './components/FormAmountField';
import { FormOptionField } from './components/FormOptionField';
import { LateDayWarning } from './components/LateDayWarning';
import { useLoanFormat } from './hooks/useLoanFormat';
import {
  MAX_DAY_OF_MONTH,
  useStandingOrderForm,
  type StandingOrderValues,
} from './hooks/useStandingOrderForm';

const MIN_AMOUNT = 100;
const DAYS = Array.from({ length: MAX_DAY_OF_MONTH }, (_, index) => index + 1);

interface StandingOrderFormProps {
  loan: Loan;
  title: string;
  onBack: () => void;
}

function StandingOrderForm({ loan, ...header }: StandingOrderFormProps) {
  const { t } = useTranslation();
  const { formatFrancs } = useLoanFormat();
  const { order, error, ...flow } = useStandingOrderForm(loan);
  const { installmentAmount, totalAmount } = loan.keyFacts;
  const installment = formatFrancs(installmentAmount);

  function isBelowInstallment({ amount: text = '' }: StandingOrderValues) {
    const { amount = 0 } = parseAmount(text);
    return amount >= MIN_AMOUNT && amount < installmentAmount;
  }

  return (
    <Form<StandingOrderValues>
      initialValues={flow.initialValues}
      onSubmit={flow.openSheet}
    >
      {({ form, values = flow.initialValues }) => (
        <Screen
          {...header}
          footer={
            <>
              <ErrorNotice error={error} />
              <SubmitButton
                label={t(
                  loan.standingOrder?.isActive
                    ? 'loans.standingOrder.save'
                    : 'loans.standingOrder.turnOn'
                )}
                onPress={form.submit}
              />
            </>
          }
        >
          <FormAmountField
            name="amount"
            label={t('loans.standingOrder.amount')}
            hint={t('loans.standingOrder.amountHint', { installment })}
            minAmount={MIN_AMOUNT}
            maxAmount={totalAmount}
            isLarge
          />
          <FormOptionField
            name="dayOfMonth"
            label={t('loans.standingOrder.day')}
            options={DAYS}
            columnCount={5}
            formatOption={String}
          />
          <LateDayWarning loan={loan} dayOfMonth={values.dayOfMonth} />
          {isBelowInstallment(values) && (
            <Notice
              tone="warning"
              message={t('loans.standingOrder.lowAmount')}
            />
          )}
          <AppText variant="secondary" color="textSecondary">
            {t('loans.standingOrder.explanation')}
          </AppText>
          <PinSheet
            isOpen={flow.isSheetOpen}
            onClose={flow.closeSheet}
            title={t('loans.standingOrder.pinTitle', {
              amount: formatFrancs(order.amount),
              day: order.dayOfMonth,
            })}
            onSubmit={flow.submitCredential}
          />
        </Screen>
      )}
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
  const header = {
    title: t('loans.standingOrder.title'),
    onBack: navigation.goBack,
  };

  return query.currentData ? (
    <StandingOrderForm {...header} loan={query.currentData} />
  ) : (
    <QueryScreen {...header} query={query} />
  );
}

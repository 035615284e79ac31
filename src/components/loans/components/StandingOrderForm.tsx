import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { Loan } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { parseAmount } from '../../../utils';
import { PinSheet } from '../../auth';
import {
  AppText,
  ErrorNotice,
  Notice,
  Screen,
  SubmitButton,
  useDiscardPrompt,
  useScreenBack,
} from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import {
  MAX_DAY_OF_MONTH,
  type StandingOrderFlow,
  type StandingOrderValues,
} from '../hooks/useStandingOrderForm';
import { FormAmountField } from './FormAmountField';
import { FormOptionField } from './FormOptionField';
import { LateDayWarning } from './LateDayWarning';

const MIN_AMOUNT = 100;
const DAYS = Array.from({ length: MAX_DAY_OF_MONTH }, (_, index) => index + 1);

interface StandingOrderFormProps {
  loan: Loan;
  flow: StandingOrderFlow;
}

export function StandingOrderForm({ loan, flow }: StandingOrderFormProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatFrancs } = useLoanFormat();
  const form = useForm<StandingOrderValues>();
  const { values = flow.initialValues, dirty: hasUnsavedInput = false } =
    useFormState<StandingOrderValues>();
  const { requestLeave, discardSheet } = useDiscardPrompt({
    hasUnsavedInput,
    onLeave: navigation.goBack,
  });
  useScreenBack(requestLeave, hasUnsavedInput);

  const { order, error } = flow;
  const { installmentAmount, totalAmount } = loan.keyFacts;
  const installment = formatFrancs(installmentAmount);
  const { amount = 0 } = parseAmount(values.amount ?? '');
  const isBelowInstallment = amount >= MIN_AMOUNT && amount < installmentAmount;

  return (
    <Screen
      title={t('loans.standingOrder.title')}
      onBack={requestLeave}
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
      {isBelowInstallment && (
        <Notice tone="warning" message={t('loans.standingOrder.lowAmount')} />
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
      {discardSheet}
    </Screen>
  );
}

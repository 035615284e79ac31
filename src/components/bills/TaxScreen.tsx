import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toApiError, useLookupRecipientMutation } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import {
  FormDigitsField,
  Notice,
  Screen,
  SubmitButton,
  useErrorMessage,
} from '../common';

interface TaxValues {
  account?: string;
}

/** Refusals that describe a bill, and not a mistake in its reference. */
const BILL_STATE_TONES: Partial<Record<string, 'success' | 'warning'>> = {
  tax_already_paid: 'success',
  tax_payment_pending: 'warning',
  tax_above_limit: 'warning',
};

export function TaxScreen({ navigation }: RootScreenProps<'Tax'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [lookupRecipient, lookup] = useLookupRecipientMutation();
  const billStateTone = BILL_STATE_TONES[toApiError(lookup.error).code];
  const errorMessage = lookup.error && getErrorMessage(lookup.error);

  async function lookupBill({ account = '' }: TaxValues) {
    const { data: bill } = await lookupRecipient({
      paymentTarget: { type: 'tax', account },
    });
    if (bill) {
      Keyboard.dismiss();
      navigation.navigate('TaxBill', { bill });
    }
  }

  return (
    <Form<TaxValues> onSubmit={lookupBill}>
      {({ form, submitting, modifiedSinceLastSubmit }) => (
        <Screen
          title={t('payment.types.tax.title')}
          onBack={navigation.goBack}
          footer={
            <SubmitButton
              label={t('bills.tax.lookup')}
              onPress={form.submit}
              isLoading={submitting}
            />
          }
        >
          <FormDigitsField
            name="account"
            label={t('payment.types.tax.accountLabel')}
            hint={t('bills.tax.referenceHint')}
            errorMessage={
              billStateTone || modifiedSinceLastSubmit
                ? undefined
                : errorMessage
            }
            autoFocus
            validate={(reference) =>
              reference ? undefined : t('bills.tax.referenceRequired')
            }
          />
          {billStateTone && errorMessage && !modifiedSinceLastSubmit && (
            <Notice tone={billStateTone} message={errorMessage} />
          )}
        </Screen>
      )}
    </Form>
  );
}

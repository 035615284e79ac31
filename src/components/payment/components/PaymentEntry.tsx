import { useCallback, useState, type ReactNode } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  useLookupRecipientMutation,
  type PaymentType,
  type Recipient,
} from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { useIsOffline } from '../../../store';
import { Button, Screen, useScreenBack } from '../../common';
import { useAmountInput } from '../hooks/useAmountInput';
import type { EntryOverrides, EntryStep, PaymentDraft } from '../types';
import { AmountStep, type ContinueState } from './AmountStep';

interface PaymentEntryProps<Values> extends EntryOverrides {
  type: PaymentType;
  /** The type's title by default. */
  title?: string;
  /** The recipient form's fields. A failed lookup is the submit error of `account`. */
  children: ReactNode;
  initialValues: Values;
  createDetails: (values: Values) => PaymentDraft['details'];
  /** The initial values name a recipient, so the amount comes first. */
  hasDefaultRecipient?: boolean;
  /** Resolves the holder's name before the amount. */
  requiresLookup?: boolean;
  allowsNote?: boolean;
  continueState?: ContinueState;
  initialAmount?: number;
  quickAmounts?: readonly number[];
  /** Replaces the keypad, for a type whose amount comes from a catalog. */
  renderAmountStep?: (step: EntryStep) => ReactNode;
}

/** The steps of every payment type before Confirm: recipient, then amount. */
export function PaymentEntry<Values extends { account?: string }>({
  type,
  title,
  children,
  initialValues,
  createDetails,
  hasDefaultRecipient = false,
  requiresLookup = false,
  allowsNote = false,
  continueState,
  initialAmount,
  quickAmounts = [],
  renderAmountStep,
  onContinue,
  lookupRecipient: lookupOverride,
}: PaymentEntryProps<Values>) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const [lookupAsUser] = useLookupRecipientMutation();
  const lookupRecipient = lookupOverride ?? lookupAsUser;
  const [recipient, setRecipient] = useState<Recipient>();
  const amountInput = useAmountInput(type, initialAmount, recipient);
  const [draft, setDraft] = useState<PaymentDraft | undefined>(() =>
    hasDefaultRecipient ? { details: createDetails(initialValues) } : undefined
  );
  const [note, setNote] = useState('');
  const [isFormShown, setIsFormShown] = useState(!hasDefaultRecipient);

  const isFirstStep = isFormShown !== hasDefaultRecipient;
  const toggleStep = useCallback(
    () => setIsFormShown((isShown) => !isShown),
    []
  );
  useScreenBack(toggleStep, !isFirstStep);
  const header = {
    title: title ?? t(`payment.types.${type}.title`),
    onBack: isFirstStep ? navigation.goBack : toggleStep,
  };

  async function submitRecipient(values: Values) {
    const details = createDetails(values);
    const lookup = requiresLookup
      ? await lookupRecipient({ paymentTarget: details.target })
      : undefined;
    if (lookup?.error) {
      return { account: lookup.error };
    }
    Keyboard.dismiss();
    setRecipient(lookup?.data);
    setDraft({ details, recipientName: lookup?.data?.name });
    setIsFormShown(false);
    return undefined;
  }

  function renderKeypad(step: EntryStep) {
    return (
      <AmountStep
        {...step}
        input={amountInput}
        quickAmounts={quickAmounts}
        onContinue={onContinue}
        continueState={continueState}
        note={allowsNote ? { text: note, onChange: setNote } : undefined}
      />
    );
  }

  return (
    <Form<Values>
      initialValues={initialValues}
      onSubmit={submitRecipient}
      subscription={{ submitting: true }}
    >
      {({ form, submitting }) =>
        draft && !isFormShown ? (
          (renderAmountStep ?? renderKeypad)({
            ...header,
            draft,
            onChangeRecipient: toggleStep,
          })
        ) : (
          <Screen
            {...header}
            footer={
              <Button
                label={t('common.continue')}
                onPress={form.submit}
                isLoading={submitting}
                disabledReason={
                  requiresLookup && isOffline
                    ? t('common.offline.disabledReason')
                    : undefined
                }
              />
            }
          >
            {children}
          </Screen>
        )
      }
    </Form>
  );
}

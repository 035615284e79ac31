import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { NetworkCode, PaymentType, SavedRecipient } from '../../../api';
import { selectUser, useAppSelector } from '../../../store';
import {
  detectNetwork,
  formatPhoneNumber,
  normalizePhoneInput,
  parsePhoneNumber,
} from '../../../utils';
import { FormPhoneField, SegmentedControl, TextField } from '../../common';
import { SavedRecipientPicker } from '../../recipients';
import type { EntryOverrides, EntryStep } from '../types';
import { NetworkPicker } from './NetworkPicker';
import { PaymentEntry } from './PaymentEntry';

export interface PhoneValues {
  owner: 'own' | 'other';
  account?: string;
  /** Applies only to the number for which it was chosen. */
  networkOverride?: { phone: string; network: NetworkCode };
}

const INITIAL_VALUES: PhoneValues = { owner: 'own' };
const GUEST_INITIAL_VALUES: PhoneValues = { owner: 'other' };

export function resolvePhone(values: PhoneValues, ownPhone = '') {
  const { owner, account = '', networkOverride } = values;
  const text = owner === 'own' ? ownPhone : account;
  const phone = parsePhoneNumber(text).phone ?? text;
  const network =
    networkOverride?.phone === phone
      ? networkOverride.network
      : detectNetwork(phone);
  return { phone, network };
}

interface PhoneFieldsProps {
  /** Without it, the number is always typed. */
  ownPhone?: string;
  label?: string;
  hint?: string;
}

export function PhoneFields({ ownPhone, ...fieldProps }: PhoneFieldsProps) {
  const { t } = useTranslation();
  const form = useForm<PhoneValues>();
  const { values = INITIAL_VALUES } = useFormState<PhoneValues>();
  const { phone, network } = resolvePhone(values, ownPhone);

  return (
    <>
      {ownPhone ? (
        <SegmentedControl
          label={t('payment.phone.owner')}
          options={[
            { value: 'own', label: t('payment.phone.own') },
            { value: 'other', label: t('payment.phone.other') },
          ]}
          value={values.owner}
          onChange={(owner) => form.change('owner', owner)}
        />
      ) : null}
      {ownPhone && values.owner === 'own' ? (
        <TextField
          label={t('common.phoneNumber')}
          value={formatPhoneNumber(ownPhone)}
          readOnly
        />
      ) : (
        <FormPhoneField
          {...fieldProps}
          name="account"
          autoComplete="off"
          autoFocus
          onSubmitEditing={form.submit}
        />
      )}
      {network && (
        <NetworkPicker
          value={network}
          onChange={(chosenNetwork) =>
            form.change('networkOverride', { phone, network: chosenNetwork })
          }
        />
      )}
    </>
  );
}

function createSavedValues({ account, network }: SavedRecipient): PhoneValues {
  return {
    owner: 'other',
    account: normalizePhoneInput(account),
    networkOverride: network && { phone: account, network },
  };
}

interface PhonePaymentEntryProps extends EntryOverrides {
  type: PaymentType;
  initialAmount?: number;
  quickAmounts?: readonly number[];
  renderAmountStep?: (step: EntryStep) => ReactNode;
}

/** The entry of a type whose account is a phone number, the user's by default. */
export function PhonePaymentEntry(props: PhonePaymentEntryProps) {
  const ownPhone = useAppSelector(selectUser)?.phone;

  function createDetails(values: PhoneValues) {
    const { phone, network } = resolvePhone(values, ownPhone);
    return { target: { type: props.type, account: phone, network } };
  }

  return (
    <PaymentEntry
      {...props}
      initialValues={ownPhone ? INITIAL_VALUES : GUEST_INITIAL_VALUES}
      createDetails={createDetails}
      hasDefaultRecipient={Boolean(ownPhone)}
    >
      <PhoneFields ownPhone={ownPhone} />
      <SavedRecipientPicker
        isOffered={({ kind }) => kind === 'phone'}
        createValues={createSavedValues}
      />
    </PaymentEntry>
  );
}

import type { ReactNode } from 'react';
import type { PaymentType, SavedRecipient } from '../../../api';
import { selectUser, useAppSelector } from '../../../store';
import { normalizePhoneInput } from '../../../utils';
import { SavedRecipientPicker } from '../../recipients';
import type { EntryOverrides, EntryStep } from '../types';
import { PaymentEntry } from './PaymentEntry';
import {
  INITIAL_VALUES,
  PhoneFields,
  resolvePhone,
  type PhoneValues,
} from './PhoneFields';

const GUEST_INITIAL_VALUES: PhoneValues = { owner: 'other' };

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

import { useTranslation } from 'react-i18next';
import { selectUser, useAppSelector } from '../../store';
import { parsePhoneNumber } from '../../utils';
import { FormDigitsField, FormPhoneField } from '../common';
import {
  PaymentEntry,
  type EntryOverrides,
  type PaymentDraft,
} from '../payment';
import { SavedRecipientPicker, useHasSavedRecipient } from '../recipients';

interface MeterValues {
  account?: string;
  smsPhone?: string;
}

const INITIAL_VALUES: MeterValues = {};
const QUICK_AMOUNTS = [1_000, 2_000, 5_000, 10_000];

function createDetails({
  account = '',
  smsPhone = '',
}: MeterValues): PaymentDraft['details'] {
  return {
    target: { type: 'electricity', account },
    smsPhone: parsePhoneNumber(smsPhone).phone,
  };
}

export function ElectricityScreen() {
  return <ElectricityEntry />;
}

export function ElectricityEntry(overrides: EntryOverrides) {
  const { t } = useTranslation();
  const isGuest = !useAppSelector(selectUser);
  // The keyboard would cover the saved meters.
  const hasSavedMeter = useHasSavedRecipient('meter');

  return (
    <PaymentEntry
      {...overrides}
      type="electricity"
      initialValues={INITIAL_VALUES}
      createDetails={createDetails}
      requiresLookup
      quickAmounts={QUICK_AMOUNTS}
    >
      <FormDigitsField
        name="account"
        label={t('bills.meterNumber')}
        hint={t('bills.meterHint')}
        placeholder="XXXX XXXX XXX"
        autoFocus={!hasSavedMeter}
        validate={(meter) => (meter ? undefined : t('bills.meterRequired'))}
      />
      <FormPhoneField
        name="smsPhone"
        label={t('bills.smsPhone')}
        hint={t(isGuest ? 'guest.smsPhoneHint' : 'bills.smsPhoneHint')}
        isOptional
      />
      <SavedRecipientPicker<MeterValues>
        isOffered={({ kind }) => kind === 'meter'}
        createValues={({ account }) => ({ account })}
      />
    </PaymentEntry>
  );
}

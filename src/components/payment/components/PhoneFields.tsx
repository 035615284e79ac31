import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { NetworkCode } from '../../../api';
import {
  detectNetwork,
  formatPhoneNumber,
  parsePhoneNumber,
} from '../../../utils';
import { FormPhoneField, SegmentedControl, TextField } from '../../common';
import { NetworkPicker } from './NetworkPicker';

export interface PhoneValues {
  owner: 'own' | 'other';
  account?: string;
  /** Applies only to the number for which it was chosen. */
  networkOverride?: { phone: string; network: NetworkCode };
}

export const INITIAL_VALUES: PhoneValues = { owner: 'own' };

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

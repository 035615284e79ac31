import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TransferDestination } from '../../../api';
import { normalizePhoneInput } from '../../../utils';
import {
  FormDigitsField,
  FormPhoneField,
  Notice,
  SegmentedControl,
} from '../../common';
import { SavedRecipientPicker } from '../../recipients';
import {
  INITIAL_VALUES,
  isInstitutionDestination,
  type TransferValues,
} from '../utils/transferValues';
import { InstitutionField } from './InstitutionField';

const DESTINATIONS = ['user', 'mobile_money', 'bank', 'ewallet'] as const;

export function TransferFields() {
  const { t } = useTranslation();
  const form = useForm<TransferValues>();
  const {
    values = INITIAL_VALUES,
    submitErrors,
    dirtySinceLastSubmit,
  } = useFormState<TransferValues>();
  const { destination, account } = values;
  const hasNoWallet =
    submitErrors?.account?.code === 'recipient_has_no_wallet' &&
    !dirtySinceLastSubmit;

  /** Clears the errors, and keeps the account if the next field is of its kind. */
  function changeDestination(nextDestination: TransferDestination) {
    if (nextDestination === destination) {
      return;
    }
    const isSameKind =
      isInstitutionDestination(nextDestination) ===
      isInstitutionDestination(destination);
    form.restart({
      destination: nextDestination,
      account: isSameKind ? account : undefined,
    });
  }

  function sendToMobileMoney() {
    changeDestination('mobile_money');
    form.submit();
  }

  return (
    <>
      <SegmentedControl
        label={t('transfer.destinationLabel')}
        options={DESTINATIONS.map((value) => ({
          value,
          label: t(`transfer.segments.${value}`),
        }))}
        value={destination}
        onChange={changeDestination}
      />
      {isInstitutionDestination(destination) ? (
        <>
          <InstitutionField destination={destination} />
          <FormDigitsField
            name="account"
            label={t('transfer.accountNumber')}
            hint={t('transfer.hints.account')}
            validate={(digits) =>
              digits ? undefined : t('transfer.accountRequired')
            }
          />
        </>
      ) : (
        <FormPhoneField
          name="account"
          hint={t(`transfer.hints.${destination}`)}
          autoComplete="off"
        />
      )}
      {hasNoWallet && (
        <Notice
          message={t('transfer.mobileMoneyOffer.message')}
          action={{
            label: t('transfer.mobileMoneyOffer.action'),
            onPress: sendToMobileMoney,
          }}
        />
      )}
      <SavedRecipientPicker<TransferValues>
        isOffered={(saved) =>
          isInstitutionDestination(destination)
            ? saved.destination === destination
            : saved.kind === 'phone'
        }
        createValues={(saved) =>
          saved.kind === 'phone'
            ? { account: normalizePhoneInput(saved.account) }
            : { account: saved.account, institutionCode: saved.institutionCode }
        }
      />
    </>
  );
}

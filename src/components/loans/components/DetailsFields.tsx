import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { FormDigitsField, FormTextField } from '../../common';
import { MAX_MONTHLY_SALES } from '../utils/application';
import { districts, sectors } from '../utils/businessOptions';
import { FormAmountField } from './FormAmountField';
import { FormOptionField } from './FormOptionField';

const MAX_PURPOSE_LENGTH = 140;
const MAX_BUSINESS_NAME_LENGTH = 100;
const TIN_LENGTH = 9;

export function DetailsFields({ isBusiness }: { isBusiness: boolean }) {
  const { t } = useTranslation();
  const businessNameRef = useRef<ComponentRef<typeof TextInput>>(null);

  function createTextValidator(
    code: 'loan_purpose_invalid' | 'business_name_invalid',
    maxLength: number
  ) {
    return (text: string) => {
      const { length } = Array.from(text.trim());
      return length > 0 && length <= maxLength
        ? undefined
        : t(`errors.codes.${code}`, { maxLength });
    };
  }

  return (
    <>
      <FormTextField
        name="purpose"
        label={t('loans.details.purposeQuestion')}
        enterKeyHint={isBusiness ? 'next' : 'done'}
        submitBehavior={isBusiness ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => businessNameRef.current?.focus()}
        hint={t(
          isBusiness
            ? 'loans.details.businessPurposeHint'
            : 'loans.details.purposeHint'
        )}
        validate={createTextValidator(
          'loan_purpose_invalid',
          MAX_PURPOSE_LENGTH
        )}
      />
      {isBusiness && (
        <>
          <FormTextField
            ref={businessNameRef}
            name="businessName"
            label={t('loans.details.businessName')}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            validate={createTextValidator(
              'business_name_invalid',
              MAX_BUSINESS_NAME_LENGTH
            )}
          />
          <FormOptionField
            name="sector"
            label={t('loans.details.sector')}
            options={sectors}
            columnCount={2}
            formatOption={(sector) => t(`loans.sectors.${sector}`)}
          />
          <FormOptionField
            name="district"
            label={t('loans.details.district')}
            options={districts}
            columnCount={2}
            formatOption={String}
          />
          <FormAmountField
            name="monthlySales"
            label={t('loans.details.monthlySales')}
            hint={t('loans.details.monthlySalesHint')}
            minAmount={1}
            maxAmount={MAX_MONTHLY_SALES}
          />
          <FormDigitsField
            name="tin"
            label={t('loans.details.tin')}
            hint={t('common.optional')}
            groupSizes={[3]}
            inputAccessoryViewButtonLabel={t('common.done')}
            validate={(tin) =>
              tin === '' || tin.length === TIN_LENGTH
                ? undefined
                : t('errors.codes.tin_invalid')
            }
          />
        </>
      )}
    </>
  );
}

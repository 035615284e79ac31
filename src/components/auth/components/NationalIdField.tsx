import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDigitsField } from '../../common';

const NATIONAL_ID_LENGTH = 16;
// The groups printed on the card.
const GROUP_SIZES = [1, 4, 1, 7, 1, Infinity];

type NationalIdFieldProps = Omit<
  ComponentProps<typeof FormDigitsField>,
  'name' | 'label'
>;

export function NationalIdField(fieldProps: NationalIdFieldProps) {
  const { t } = useTranslation();
  return (
    <FormDigitsField
      name="nationalId"
      label={t('auth.identity.nationalId')}
      hint={t('auth.identity.nationalIdHint')}
      placeholder="1 XXXX X XXXXXXX X XX"
      autoComplete="off"
      groupSizes={GROUP_SIZES}
      validate={(digits) =>
        digits.length === NATIONAL_ID_LENGTH
          ? undefined
          : t('errors.codes.national_id_invalid')
      }
      {...fieldProps}
    />
  );
}

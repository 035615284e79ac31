import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fonts, typography } from '../../../theme';
import {
  CURRENCY,
  formatAmount,
  formatNumber,
  parseAmount,
} from '../../../utils';
import {
  AppText,
  FormTextField,
  useLanguage,
  type TextFieldProps,
} from '../../common';
import { formatAmountEdit } from '../utils/amountText';

interface FormAmountFieldProps extends Pick<
  TextFieldProps,
  'label' | 'autoFocus' | 'onSubmitEditing'
> {
  name: string;
  minAmount: number;
  maxAmount: number;
  /** The valid range by default. */
  hint?: string;
  /** For the dominant number of a screen. */
  isLarge?: boolean;
}

/** Validates itself. Pass the submitted value to `parseAmount`. */
export function FormAmountField({
  minAmount,
  maxAmount,
  hint,
  isLarge,
  ...fieldProps
}: FormAmountFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value } = useField<string>(fieldProps.name).input;
  const range = {
    min: formatNumber(minAmount, language),
    max: formatAmount(maxAmount, language),
  };
  const rangeError = t('payment.amount.range', range);

  function validateAmount(text: string) {
    const { amount = 0, error } = parseAmount(text, maxAmount);
    if (error && error !== 'empty' && error !== 'tooLarge') {
      return t(`common.amountError.${error}`);
    }
    return error || amount < minAmount ? rangeError : undefined;
  }

  return (
    <FormTextField
      {...fieldProps}
      hint={hint ?? t('loans.amountRange', range)}
      inputMode="numeric"
      // The iOS number pad has no return key.
      inputAccessoryViewButtonLabel={t('common.done')}
      style={isLarge && styles.large}
      trailing={<AppText color="textSecondary">{CURRENCY}</AppText>}
      normalize={(text) => formatAmountEdit(value, text, language)}
      validate={validateAmount}
      // An amount below the minimum may be incomplete, so it waits for blur.
      errorMessage={
        parseAmount(value, maxAmount).error === 'tooLarge'
          ? rangeError
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  large: { fontFamily: fonts.bold, fontSize: typography.title.fontSize },
});

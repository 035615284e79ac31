import { useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import {
  formatPhoneNumber,
  groupDigits,
  normalizeDigits,
  normalizePhoneInput,
  parsePhoneNumber,
} from '../../utils';
import { useErrorMessage } from './hooks/useErrorMessage';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  name: string;
  /** Returns the translated error, or undefined for a valid value. */
  validate?: (value: string) => string | undefined;
  /** Converts typed or pasted text to the form's value. */
  normalize?: (text: string) => string;
  /** Converts the form's value to the displayed text. */
  format?: (value: string) => string;
}

/**
 * A react-final-form field. A validation error shows after blur or submit; a
 * submit error, which is an ApiError, shows until the value changes.
 */
export function FormTextField({
  name,
  validate,
  normalize,
  format,
  errorMessage,
  ...fieldProps
}: FormTextFieldProps) {
  const getErrorMessage = useErrorMessage();
  const { input, meta } = useField<string>(name, {
    validate: (value: string | undefined) => validate?.(value ?? ''),
  });
  // `meta.error` would keep the language of the last change.
  const validationError = meta.touched ? validate?.(input.value) : undefined;
  const submitError =
    meta.submitError && !meta.dirtySinceLastSubmit
      ? getErrorMessage(meta.submitError)
      : undefined;

  return (
    <TextField
      {...fieldProps}
      value={format ? format(input.value) : input.value}
      errorMessage={validationError ?? submitError ?? errorMessage}
      onChangeText={(text) =>
        input.onChange(normalize ? normalize(text) : text)
      }
      onFocus={() => input.onFocus()}
      onBlur={() => input.onBlur()}
    />
  );
}

type MaskedFieldProps = Omit<FormTextFieldProps, 'normalize' | 'format'>;

interface FormPhoneFieldProps extends Omit<MaskedFieldProps, 'label'> {
  label?: string;
  isOptional?: boolean;
}

/** Validates itself. Pass the submitted value to `parsePhoneNumber`. */
export function FormPhoneField({
  label,
  isOptional,
  validate,
  ...fieldProps
}: FormPhoneFieldProps) {
  const { t } = useTranslation();
  const form = useForm();

  function validatePhone(value: string) {
    if (isOptional && value === '') {
      return undefined;
    }
    const { error } = parsePhoneNumber(value);
    return error ? t(`common.phoneError.${error}`) : validate?.(value);
  }

  return (
    <FormTextField
      label={label ?? t('common.phoneNumber')}
      placeholder="07XX XXX XXX"
      inputMode="tel"
      autoComplete="tel"
      onSubmitEditing={form.submit}
      {...fieldProps}
      validate={validatePhone}
      normalize={normalizePhoneInput}
      format={formatPhoneNumber}
    />
  );
}

interface FormDigitsFieldProps extends MaskedFieldProps {
  /** The last size repeats. The default is groups of four. */
  groupSizes?: readonly number[];
}

/** Shows grouped digits. The form's value holds the digits alone. */
export function FormDigitsField({
  groupSizes,
  ...fieldProps
}: FormDigitsFieldProps) {
  const form = useForm();
  return (
    <FormTextField
      inputMode="numeric"
      onSubmitEditing={form.submit}
      {...fieldProps}
      normalize={normalizeDigits}
      format={(digits) => groupDigits(digits, groupSizes)}
    />
  );
}

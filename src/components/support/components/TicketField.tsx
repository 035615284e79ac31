import { useTranslation } from 'react-i18next';
import { FormTextField, type TextFieldProps } from '../../common';
import { MAX_LENGTHS } from '../utils/limits';

interface TicketFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  name: keyof typeof MAX_LENGTHS;
  /** An empty field shows no error. */
  allowsEmpty?: boolean;
}

/** Has no `maxLength`, which would silently truncate pasted text. */
export function TicketField({
  name,
  allowsEmpty,
  ...fieldProps
}: TicketFieldProps) {
  const { t } = useTranslation();
  const maxLength = MAX_LENGTHS[name];

  function validateText(text: string) {
    const { length } = Array.from(text.trim());
    if (length === 0 && !allowsEmpty) {
      return t(`support.form.missing.${name}`);
    }
    return length > maxLength
      ? t(`errors.codes.ticket_${name}_invalid`, { maxLength })
      : undefined;
  }

  return (
    <FormTextField
      {...fieldProps}
      name={name}
      multiline={name === 'body'}
      validate={validateText}
    />
  );
}

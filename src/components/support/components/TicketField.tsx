import { useTranslation } from 'react-i18next';
import { FormTextField, type TextFieldProps } from '../../common';
import { MAX_LENGTHS } from '../utils/limits';

interface TicketFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'editable' | 'style' | 'trailing'
> {
  name: keyof typeof MAX_LENGTHS;
}

/** Has no `maxLength`, which would cut pasted text without a word. */
export function TicketField({ name, ...fieldProps }: TicketFieldProps) {
  const { t } = useTranslation();
  const maxLength = MAX_LENGTHS[name];

  function validateText(text: string) {
    const { length } = Array.from(text.trim());
    if (length === 0) {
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

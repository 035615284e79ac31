import { useRef, type ComponentRef } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useIsOffline } from '../../../store';
import { FormPhoneField, FormTextField } from '../../common';
import { MAX_NOTE_LENGTH } from '../../payment';

/** The payer and the reason of a new request. */
export function RequestFields() {
  const { t } = useTranslation();
  const form = useForm();
  const isOffline = useIsOffline();
  const reasonInput = useRef<ComponentRef<typeof TextInput>>(null);

  return (
    <>
      <FormPhoneField
        name="account"
        hint={t('requests.create.phoneHint')}
        autoComplete="off"
        autoFocus
        enterKeyHint="next"
        inputAccessoryViewButtonLabel={t('common.continue')}
        submitBehavior="submit"
        onSubmitEditing={() => reasonInput.current?.focus()}
      />
      <FormTextField
        ref={reasonInput}
        name="reason"
        label={t('requests.create.reason')}
        placeholder={t('requests.create.reasonPlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => isOffline || form.submit()}
        validate={(reason) =>
          reason.trim() ? undefined : t('errors.codes.request_reason_required')
        }
      />
    </>
  );
}

import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { FormTextField } from '../../common';
import type { Identity } from '../hooks/useSignUp';
import { FormStep } from './FormStep';
import { NationalIdField } from './NationalIdField';
import type { StepProgress } from './StepProgressBar';

const MAX_NAME_LENGTH = 100;

interface IdentityStepProps {
  progress: StepProgress;
  initialValues: Identity;
  initialRefusal?: unknown;
  onSubmit: (identity: Identity) => void;
  onBack: (identity: Partial<Identity>) => void;
}

export function IdentityStep(stepProps: IdentityStepProps) {
  const { t } = useTranslation();
  const nationalIdInput = useRef<ComponentRef<typeof TextInput>>(null);

  function validateName(fullName: string) {
    const { length } = Array.from(fullName.trim());
    if (length === 0) {
      return t('errors.codes.name_invalid');
    }
    return length > MAX_NAME_LENGTH
      ? t('errors.codes.name_too_long', { maxLength: MAX_NAME_LENGTH })
      : undefined;
  }

  return (
    <FormStep
      {...stepProps}
      title={t('auth.identity.title')}
      description={t('auth.identity.description')}
    >
      {({ submit, getRefusalMessage }) => (
        <>
          <FormTextField
            name="fullName"
            label={t('auth.identity.fullName')}
            autoFocus={!stepProps.initialValues.fullName}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            validate={validateName}
            errorMessage={getRefusalMessage('fullName')}
            onSubmitEditing={() => nationalIdInput.current?.focus()}
          />
          <NationalIdField
            ref={nationalIdInput}
            errorMessage={getRefusalMessage('nationalId')}
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormStep>
  );
}

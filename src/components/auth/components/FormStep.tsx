import { useState, type ReactNode } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../store';
import { ErrorNotice, SubmitButton, useErrorMessage } from '../../common';
import { findRefusedField, type FieldName } from '../utils/errors';
import type { StepProgress } from './StepProgressBar';
import { StepScreen } from './StepScreen';

interface FormControls {
  submit: () => void;
  /** The server's refusal of the field, until the user changes its value. */
  getRefusalMessage: (field: FieldName) => string | undefined;
}

interface FormStepProps<Values> {
  title: string;
  description: string;
  progress?: StepProgress;
  submitLabel?: string;
  initialValues: Values;
  /** The server's refusal of `initialValues`, raised in a later step. */
  initialRefusal?: unknown;
  /** A rejection is shown at the field that caused it, or else above the form. */
  onSubmit: (values: Values) => void | Promise<void>;
  /** Receives the unvalidated values, without the emptied fields. */
  onBack: (values: Partial<Values>) => void;
  children: (controls: FormControls) => ReactNode;
}

export function FormStep<Values extends Partial<Record<FieldName, string>>>({
  submitLabel,
  initialValues,
  initialRefusal,
  onSubmit,
  onBack,
  children,
  ...heading
}: FormStepProps<Values>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState({
    values: initialValues,
    refusal: initialRefusal,
  });
  const refusedField = findRefusedField(attempt.refusal);

  async function submitValues(values: Values) {
    setAttempt({ values, refusal: undefined });
    try {
      await onSubmit(values);
    } catch (refusal) {
      setAttempt({ values, refusal });
    }
  }

  return (
    <Form<Values> initialValues={initialValues} onSubmit={submitValues}>
      {({ form, submitting, values }) => (
        <StepScreen
          {...heading}
          onBack={() => onBack(values)}
          footer={
            <SubmitButton
              label={submitLabel ?? t('common.continue')}
              onPress={form.submit}
              isLoading={submitting}
            />
          }
        >
          {Boolean(attempt.refusal) && !refusedField && (
            <ErrorNotice error={attempt.refusal} />
          )}
          {children({
            submit: () => isOffline || form.submit(),
            getRefusalMessage: (field) =>
              field === refusedField && values[field] === attempt.values[field]
                ? getErrorMessage(attempt.refusal)
                : undefined,
          })}
        </StepScreen>
      )}
    </Form>
  );
}

import { normalizePhoneInput, parsePhoneNumber } from '../../../utils';
import { FormPhoneField } from '../../common';
import { FormStep } from './FormStep';
import type { StepProgress } from './StepProgressBar';

interface PhoneStepProps {
  title: string;
  description: string;
  progress?: StepProgress;
  initialPhone: string;
  initialRefusal?: unknown;
  /** Receives the number as `+2507XXXXXXXX`. */
  onSubmit: (phone: string) => Promise<void>;
  onBack: () => void;
}

export function PhoneStep({
  initialPhone,
  onSubmit,
  onBack,
  ...stepProps
}: PhoneStepProps) {
  return (
    <FormStep
      {...stepProps}
      initialValues={{ phone: normalizePhoneInput(initialPhone) }}
      onSubmit={({ phone }) => onSubmit(parsePhoneNumber(phone).phone ?? phone)}
      onBack={() => onBack()}
    >
      {({ submit, getRefusalMessage }) => (
        <FormPhoneField
          name="phone"
          autoFocus
          errorMessage={getRefusalMessage('phone')}
          onSubmitEditing={submit}
        />
      )}
    </FormStep>
  );
}

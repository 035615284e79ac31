import { useState } from 'react';
import { signOut, useAppDispatch } from '../../../store';
import { hasErrorCode } from '../utils/errors';
import { useAccountActions } from './useAccountActions';
import { useOneTimeCode, type Verification } from './useOneTimeCode';

const INPUT_STEP_NAMES = ['intro', 'code', 'nationalId', 'pin'] as const;

/** `refusal` is the server error that led to the step. */
interface PinResetStep {
  name: (typeof INPUT_STEP_NAMES)[number] | 'done';
  refusal?: unknown;
}

export function usePinReset(phone: string) {
  const dispatch = useAppDispatch();
  const { resetPin, signIn } = useAccountActions();
  const oneTimeCode = useOneTimeCode('reset_pin');
  const [step, setStep] = useState<PinResetStep>({ name: 'intro' });
  const [verificationToken, setVerificationToken] = useState('');
  const [nationalId, setNationalId] = useState('');

  async function startReset() {
    if (verificationToken) {
      setStep({ name: 'nationalId' });
    } else {
      await oneTimeCode.sendCode(phone);
      setStep({ name: 'code' });
    }
  }

  function acceptVerification({ verifiedPhone }: Verification) {
    setVerificationToken(verifiedPhone.verificationToken);
    setStep({ name: 'nationalId' });
  }

  function leaveNationalId(value: string, nextStep: 'intro' | 'pin') {
    setNationalId(value);
    setStep({ name: nextStep });
  }

  async function signInAfterReset(pin: string) {
    try {
      await signIn({ phone, credential: { pin } });
      setStep({ name: 'done' });
    } catch (refusal) {
      // The reset revoked the session that this device may still hold.
      await dispatch(signOut());
      setStep({ name: 'done', refusal });
    }
  }

  async function submitPin(newPin: string) {
    try {
      await resetPin(phone, { verificationToken, nationalId, newPin });
      await signInAfterReset(newPin);
    } catch (refusal) {
      if (hasErrorCode(refusal, 'verification_expired', 'pin_reset_limit')) {
        setVerificationToken('');
        setStep({ name: 'intro', refusal });
      } else if (
        hasErrorCode(refusal, 'national_id_invalid', 'national_id_mismatch')
      ) {
        setStep({ name: 'nationalId', refusal });
      } else {
        throw refusal;
      }
    }
  }

  return {
    step,
    progress: {
      stepIndex: INPUT_STEP_NAMES.findIndex((name) => name === step.name),
      stepCount: INPUT_STEP_NAMES.length,
    },
    nationalId,
    oneTimeCode,
    startReset,
    acceptVerification,
    leaveNationalId,
    submitPin,
    openStep: (name: PinResetStep['name']) => setStep({ name }),
  };
}

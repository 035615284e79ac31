import { useState } from 'react';
import { signOut, useAppDispatch } from '../../../store';
import { hasErrorCode } from '../utils/errors';
import { useAccountActions } from './useAccountActions';
import { useOneTimeCode } from './useOneTimeCode';

/** `refusal` is the server error that led to the step. */
interface PinResetStep {
  name: 'intro' | 'code' | 'nationalId' | 'pin' | 'done';
  refusal?: unknown;
}

export function usePinReset(phone: string) {
  const dispatch = useAppDispatch();
  const { resetPin, signIn } = useAccountActions();
  const { sentCode, sendCode, verifyCode } = useOneTimeCode('reset_pin');
  const [step, setStep] = useState<PinResetStep>({ name: 'intro' });
  const [verificationToken, setVerificationToken] = useState('');
  const [nationalId, setNationalId] = useState('');

  async function startReset() {
    if (verificationToken) {
      setStep({ name: 'nationalId' });
    } else {
      await sendCode(phone);
      setStep({ name: 'code' });
    }
  }

  async function submitCode(code: string) {
    const { verifiedPhone } = await verifyCode(code);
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
    nationalId,
    sentCode,
    sendCode,
    startReset,
    submitCode,
    leaveNationalId,
    submitPin,
    openStep: (name: PinResetStep['name']) => setStep({ name }),
  };
}

import { useState } from 'react';
import type { RootScreenProps } from '../../../navigation/stack';
import { useLanguage } from '../../common';
import { findRefusedField, hasErrorCode } from '../utils/errors';
import { useAccountActions } from './useAccountActions';
import { useOneTimeCode, type Verification } from './useOneTimeCode';

export type Identity = { fullName: string; nationalId: string };

const EMPTY_IDENTITY: Identity = { fullName: '', nationalId: '' };

const STEP_NAMES = ['phone', 'code', 'identity', 'pin'] as const;

/** `refusal` is the server error that returned the flow to the step. */
type SignUpStep = {
  name: (typeof STEP_NAMES)[number];
  refusal?: unknown;
};

export function useSignUp({ navigation, route }: RootScreenProps<'SignUp'>) {
  const language = useLanguage();
  const { signUp } = useAccountActions();
  const oneTimeCode = useOneTimeCode('sign_in');
  const [step, setStep] = useState<SignUpStep>({
    name: route.params ? 'identity' : 'phone',
  });
  const [phone, setPhone] = useState(route.params?.phone ?? '');
  const [verificationToken, setVerificationToken] = useState(
    route.params?.verificationToken ?? ''
  );
  const [identity, setIdentity] = useState(EMPTY_IDENTITY);

  async function submitPhone(submittedPhone: string) {
    if (submittedPhone === phone && verificationToken) {
      setStep({ name: 'identity' });
      return;
    }
    await oneTimeCode.sendCode(submittedPhone);
    setPhone(submittedPhone);
    setVerificationToken('');
    setStep({ name: 'code' });
  }

  function acceptVerification({ verifiedPhone, hasAccount }: Verification) {
    if (hasAccount) {
      navigation.replace('SignIn', verifiedPhone);
    } else {
      setVerificationToken(verifiedPhone.verificationToken);
      setStep({ name: 'identity' });
    }
  }

  function submitIdentity(values: Identity) {
    setIdentity(values);
    setStep({ name: 'pin' });
  }

  function leaveIdentity(values: Partial<Identity>) {
    setIdentity({ ...EMPTY_IDENTITY, ...values });
    setStep({ name: 'phone' });
  }

  async function submitPin(pin: string) {
    try {
      await signUp({ ...identity, verificationToken, pin, language });
    } catch (refusal) {
      if (hasErrorCode(refusal, 'verification_expired', 'phone_taken')) {
        setVerificationToken('');
        setStep({ name: 'phone', refusal });
      } else if (findRefusedField(refusal)) {
        setStep({ name: 'identity', refusal });
      } else {
        throw refusal;
      }
    }
  }

  return {
    step,
    progress: {
      stepIndex: STEP_NAMES.indexOf(step.name),
      stepCount: STEP_NAMES.length,
    },
    phone,
    identity,
    oneTimeCode,
    submitPhone,
    acceptVerification,
    submitIdentity,
    leaveIdentity,
    submitPin,
    openStep: (name: SignUpStep['name']) => setStep({ name }),
  };
}

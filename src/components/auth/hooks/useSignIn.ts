import { useEffect, useState } from 'react';
import type { Credential } from '../../../api';
import type { RootScreenProps } from '../../../navigation/stack';
import { hasErrorCode } from '../utils/errors';
import { useAccountActions } from './useAccountActions';
import { useOneTimeCode, type Verification } from './useOneTimeCode';
import { useTrustedDevice } from './useTrustedDevice';

interface SignInStep {
  name: 'loading' | 'phone' | 'code' | 'pin';
  phone: string;
  verificationToken?: string;
}

export function useSignIn({ navigation, route }: RootScreenProps<'SignIn'>) {
  const trustedDevice = useTrustedDevice();
  const { signIn, removeDeviceSecrets } = useAccountActions();
  const oneTimeCode = useOneTimeCode('sign_in');
  const [step, setStep] = useState<SignInStep>(
    route.params
      ? { name: 'pin', ...route.params }
      : { name: 'loading', phone: '' }
  );
  const isLoading = step.name === 'loading';

  useEffect(() => {
    if (isLoading) {
      trustedDevice
        .readLastPhone()
        .then((phone) =>
          setStep(phone ? { name: 'pin', phone } : { name: 'phone', phone: '' })
        );
    }
  }, [isLoading, trustedDevice]);

  async function startVerification(phone: string) {
    await oneTimeCode.sendCode(phone);
    setStep({ name: 'code', phone });
  }

  async function submitPhone(phone: string) {
    if (phone === step.phone && step.verificationToken) {
      setStep({ ...step, name: 'pin' });
    } else if (await trustedDevice.readToken(phone)) {
      setStep({ name: 'pin', phone });
    } else {
      await startVerification(phone);
    }
  }

  function acceptVerification({ verifiedPhone, hasAccount }: Verification) {
    if (hasAccount) {
      setStep({ name: 'pin', ...verifiedPhone });
    } else {
      navigation.replace('SignUp', verifiedPhone);
    }
  }

  async function submitCredential(credential: Credential) {
    const { phone, verificationToken } = step;
    try {
      await signIn({ phone, credential, verificationToken });
    } catch (error) {
      if (!hasErrorCode(error, 'device_not_trusted', 'verification_expired')) {
        throw error;
      }
      await removeDeviceSecrets(phone);
      await startVerification(phone);
    }
  }

  return {
    step,
    oneTimeCode,
    submitPhone,
    acceptVerification,
    submitCredential,
    returnToPhone: () => setStep({ ...step, name: 'phone' }),
  };
}

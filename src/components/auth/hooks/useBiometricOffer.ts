import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError, Credential } from '../../../api';
import { useServices } from '../../../services';
import type { CornerKey } from '../../common';
import { hasErrorCode } from '../utils/errors';
import { useBiometricKeyStore } from './useBiometricKeyStore';

const INVALIDATED_ERROR: ApiError = {
  code: 'biometric_key_rejected',
  params: {},
};

export const sensorIcons = { fingerprint: Fingerprint, face: ScanFace };

interface Options {
  /** The account to offer biometrics for, or undefined to offer none. */
  phone?: string;
  /** The title of the system prompt. */
  title: string;
  /** Whether the system prompt opens once on mount. */
  shouldPromptAtOnce: boolean;
  onSubmit: (credential: Credential) => Promise<unknown>;
  onError: (error: unknown) => void;
}

/** Returns the keypad's biometric key, while the account has a usable one. */
export function useBiometricOffer({
  phone,
  title,
  shouldPromptAtOnce,
  onSubmit,
  onError,
}: Options) {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const keyStore = useBiometricKeyStore();
  const [sensor, setSensor] = useState<keyof typeof sensorIcons>();
  const [isBusy, setIsBusy] = useState(false);
  const isMountedRef = useRef(false);

  async function submitKey(accountPhone: string) {
    setIsBusy(true);
    try {
      const result = await biometrics.readKey({
        title,
        cancel: t('auth.biometrics.usePin'),
      });
      if (result.status === 'invalidated') {
        throw INVALIDATED_ERROR;
      }
      // A prompt that was closed meanwhile authorizes nothing.
      if (result.status === 'unlocked' && isMountedRef.current) {
        await onSubmit({ biometricKey: result.key });
      }
    } catch (error) {
      if (hasErrorCode(error, 'biometric_key_rejected')) {
        await keyStore.removeKey(accountPhone);
      }
      if (
        hasErrorCode(
          error,
          'biometric_key_rejected',
          'pin_required',
          'account_locked'
        )
      ) {
        setSensor(undefined);
      }
      onError(error);
    } finally {
      setIsBusy(false);
    }
  }

  const startOffer = useEffectEvent(async (accountPhone: string) => {
    if (!(await keyStore.hasKey(accountPhone))) {
      return;
    }
    const currentSensor = await biometrics.getSensor();
    if (
      isMountedRef.current &&
      (currentSensor === 'fingerprint' || currentSensor === 'face')
    ) {
      setSensor(currentSensor);
      if (shouldPromptAtOnce) {
        await submitKey(accountPhone);
      }
    }
  });

  useEffect(() => {
    isMountedRef.current = true;
    if (phone) {
      startOffer(phone);
    }
    return () => {
      isMountedRef.current = false;
    };
  }, [phone]);

  const cornerKey: CornerKey | undefined =
    phone && sensor
      ? {
          icon: sensorIcons[sensor],
          label: t(`auth.biometrics.use.${sensor}`),
          onPress: () => submitKey(phone),
        }
      : undefined;
  return { cornerKey, isBusy };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  api,
  useDeleteBiometricKeyMutation,
  type Credential,
} from '../../../api';
import { useServices, type BiometricSensor } from '../../../services';
import {
  selectSessionStatus,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { useBiometricKeyStore } from '../../auth';

export function useBiometricSetting(phone: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { biometrics } = useServices();
  const keyStore = useBiometricKeyStore();
  const [deleteServerKey] = useDeleteBiometricKeyMutation();
  const [sensor, setSensor] = useState<BiometricSensor>();
  const [isOn, setIsOn] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const isAppVisible = useAppSelector(
    (state) =>
      state.connectivity.isForeground &&
      selectSessionStatus(state) === 'signedIn'
  );

  // The phone's settings and any PIN prompt can change both while the row is hidden.
  useEffect(() => {
    if (isFocused && isAppVisible) {
      biometrics.getSensor().then(setSensor);
      keyStore.hasKey(phone).then(setIsOn);
    }
  }, [isFocused, isAppVisible, biometrics, keyStore, phone]);

  /** Works offline too: without the local key, the server key is unusable. */
  async function turnOff() {
    await keyStore.removeKey(phone);
    setIsOn(false);
    deleteServerKey();
  }

  async function turnOn({ pin = '' }: Credential) {
    // An untracked mutation leaves no key in the Redux store.
    const { biometricKey } = await dispatch(
      api.endpoints.createBiometricKey.initiate(
        { pinAuthorization: { pin } },
        { track: false }
      )
    ).unwrap();
    const isSaved = await keyStore.saveKey(phone, biometricKey, {
      title: t('security.biometrics.prompt'),
      cancel: t('common.cancel'),
    });
    setIsSheetOpen(false);
    setIsOn(isSaved);
    setHasFailed(!isSaved);
    if (!isSaved) {
      deleteServerKey();
    }
  }

  return {
    sensor,
    isOn,
    hasFailed,
    isSheetOpen,
    setIsSheetOpen,
    turnOn,
    turnOff,
  };
}

import { useEffect } from 'react';
import {
  selectSessionStatus,
  startSession,
  useAppDispatch,
  useAppSelector,
} from '../../../src/store';
import type { PreviewServices } from './previewServices';
import { switchLanguage } from './switchLanguage';

interface Props {
  services: PreviewServices;
}

/** Publishes `window.previewControls`. */
export function PreviewBridge({ services }: Props) {
  const dispatch = useAppDispatch();
  const isRestored = useAppSelector(selectSessionStatus) !== 'restoring';

  useEffect(() => {
    if (!isRestored) {
      return;
    }
    window.previewControls = {
      emitEvent: services.push.emitEvent,
      enrollFingerprint: services.biometrics.enrollFingerprint,
      listNotifications: services.notificationDisplay.listDisplayed,
      pressNotification: services.notificationDisplay.press,
      readClipboard: services.clipboard.readText,
      setBiometricPromptRefused: services.biometrics.setPromptRefused,
      setBiometricSensor: services.biometrics.setSensor,
      setCameraPermission: services.camera.setPermission,
      setLanguage: (language) => dispatch(switchLanguage(language)),
      setNetworkConnected: services.network.setValue,
      setNotificationPermission: services.notificationDisplay.setPermission,
      setScreenLockResult: services.screenLock.setResult,
      showQrCode: services.camera.showCode,
      simulateBackground(seconds) {
        services.appLifecycle.setValue(false);
        services.clock.advanceByMs(seconds * 1_000);
        services.appLifecycle.setValue(true);
      },
      startSession: (session) => dispatch(startSession(session)),
    };
  }, [dispatch, isRestored, services]);

  return null;
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices, type CameraPermission } from '../../../services';
import { selectSessionStatus, useAppSelector } from '../../../store';

/** Asks for the camera, and reports whether it may run now. */
export function useCamera() {
  const { appLifecycle, camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>();
  const [isForeground, setIsForeground] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isUnlocked = useAppSelector(selectSessionStatus) === 'signedIn';
  const isRunning =
    permission === 'granted' && isFocused && isForeground && isUnlocked;

  // The torch goes off with the camera, and must not light again by itself.
  if (isTorchOn && !isRunning) {
    setIsTorchOn(false);
  }

  const markUnavailable = useCallback(() => setPermission('unavailable'), []);
  const requestPermission = useCallback(
    () => camera.requestPermission().then(setPermission, markUnavailable),
    [camera, markUnavailable]
  );

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  useEffect(
    () =>
      appLifecycle.subscribe((isNowForeground) => {
        setIsForeground(isNowForeground);
        // A return from Settings must not prompt: Android's prompt backgrounds
        // the app too, so a refusal would prompt again.
        if (isNowForeground) {
          camera
            .hasPermission()
            .then(
              (isGranted) => isGranted && setPermission('granted'),
              markUnavailable
            );
        }
      }),
    [appLifecycle, camera, markUnavailable]
  );

  return {
    /** Undefined until the first request is answered. */
    permission,
    isRunning,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    requestPermission,
    markUnavailable,
  };
}

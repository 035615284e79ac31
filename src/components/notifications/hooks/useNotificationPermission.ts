import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../../services';

// Android reports "denied" before the first prompt too, so the answer is stored.
const ANSWER_KEY = 'notificationPermissionAnswer';

/** After `postponed`, Home stops offering; after `denied`, only Settings can grant it. */
type Permission = 'granted' | 'undetermined' | 'postponed' | 'denied';

/** The permission is read again on each focus and foreground change. */
export function useNotificationPermission() {
  const { appLifecycle, notificationDisplay, storage } = useServices();
  const [permission, setPermission] = useState<Permission>();

  useFocusEffect(
    useCallback(() => {
      function readPermission() {
        Promise.all([
          notificationDisplay.hasPermission(),
          storage.getItem(ANSWER_KEY) as Promise<Permission | null>,
        ]).then(
          ([isGranted, answer]) =>
            setPermission(isGranted ? 'granted' : (answer ?? 'undetermined')),
          () => setPermission(undefined)
        );
      }
      readPermission();
      return appLifecycle.subscribe(readPermission);
    }, [appLifecycle, notificationDisplay, storage])
  );

  function saveAnswer(answer: Permission) {
    storage.setItem(ANSWER_KEY, answer).catch(() => undefined);
    setPermission(answer);
  }

  async function requestPermission() {
    const isGranted = await notificationDisplay
      .requestPermission()
      .catch(() => false);
    // Also stored after a grant, for when the user later revokes it.
    saveAnswer('denied');
    if (isGranted) {
      setPermission('granted');
    }
  }

  return {
    permission,
    requestPermission,
    postponeRequest: () => saveAnswer('postponed'),
    openSettings: notificationDisplay.openSettings,
  };
}

import type { Notification } from '../../src/api';
import type {
  NotificationDisplay,
  NotificationPress,
} from '../../src/services';

/** `undetermined` becomes `granted` when the app asks. */
export type FakeNotificationPermission = 'granted' | 'undetermined' | 'denied';

/** `launchPress` is the press that launched the app. */
export function createFakeNotificationDisplay(launchPress?: NotificationPress) {
  let permission: FakeNotificationPermission = 'granted';
  let displayed: Notification[] = [];
  let pressListener: ((press: NotificationPress) => void) | undefined;

  const display: NotificationDisplay = {
    hasPermission: async () => permission === 'granted',
    async requestPermission() {
      permission = permission === 'denied' ? 'denied' : 'granted';
      return permission === 'granted';
    },
    async openSettings() {
      permission = 'granted';
    },
    async display(notification) {
      if (permission === 'granted') {
        displayed = [notification, ...displayed];
      }
    },
    async removeAll() {
      displayed = [];
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      if (launchPress) {
        listener(launchPress);
      }
      return () => {
        pressListener = undefined;
      };
    },
  };

  return {
    ...display,
    /** Newest first. */
    listDisplayed: () => displayed,
    press({ id, subject }: Notification) {
      displayed = displayed.filter((notification) => notification.id !== id);
      pressListener?.({ subject });
    },
    setPermission(newPermission: FakeNotificationPermission) {
      permission = newPermission;
    },
  };
}

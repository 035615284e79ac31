import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { colors } from '../../theme';
import type {
  NotificationDisplay,
  NotificationPress,
} from '../notificationDisplay';

function isAuthorized({ authorizationStatus }: NotificationSettings) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android reads a title and a body as HTML, and these hold users' text. */
function escapeText(text: string) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** Call it once, from the entry point: a press can arrive before any screen. */
export function createNotificationDisplay(): NotificationDisplay {
  let listener: ((press: NotificationPress) => void) | undefined;
  let unreportedPress: NotificationPress | undefined;

  function reportPress({ data }: Notification) {
    const press: NotificationPress = JSON.parse(String(data?.press ?? '{}'));
    unreportedPress = listener ? undefined : press;
    listener?.(press);
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    async display({ id, category, title, body, subject }, channelName) {
      // Creating a channel again only updates its name, to the current language.
      await notifee.createChannel({
        id: category,
        name: channelName,
        importance:
          category === 'promotions'
            ? AndroidImportance.LOW
            : AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: { press: JSON.stringify({ subject }) },
        android: {
          channelId: category,
          smallIcon: 'ic_notification',
          color: colors.brandGold,
          visibility: AndroidVisibility.PRIVATE,
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
        },
        ios: { threadId: category },
      });
    },

    removeAll: () => notifee.cancelAllNotifications(),

    subscribeToPresses(newListener) {
      listener = newListener;
      if (unreportedPress) {
        listener(unreportedPress);
        unreportedPress = undefined;
      }
      notifee.getInitialNotification().then(
        (initial) => initial && reportPress(initial.notification),
        () => undefined
      );
      return () => {
        listener = undefined;
      };
    },
  };
}

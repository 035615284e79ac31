import { Stack } from '../../navigation/stack';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type NotificationsParamList = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens = (
  <>
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
  </>
);

import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NotificationPress, useServices } from '../../services';
import {
  notificationHandled,
  selectIsForeground,
  selectNextNotification,
  selectSessionStatus,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { createOpenAction, isShownByRoute } from './utils/subjectRoutes';

/** Displays arriving notifications, and opens a pressed one once the app is unlocked. */
export function NotificationRouter() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigator = use(NavigationContainerRefContext);
  const { notificationDisplay } = useServices();
  const status = useAppSelector(selectSessionStatus);
  const isForeground = useAppSelector(selectIsForeground);
  const notification = useAppSelector(selectNextNotification);
  const [press, setPress] = useState<NotificationPress>();

  useEffect(
    () => notificationDisplay.subscribeToPresses(setPress),
    [notificationDisplay]
  );

  useEffect(() => {
    if (press && status !== 'locked') {
      setPress(undefined);
      if (status === 'signedIn') {
        navigator?.dispatch(createOpenAction(press.subject));
      }
    }
  }, [navigator, press, status]);

  useEffect(() => {
    if (!notification) {
      return;
    }
    dispatch(notificationHandled(notification.id));
    const visibleRoute =
      isForeground && status === 'signedIn' && navigator?.getCurrentRoute();
    if (!visibleRoute || !isShownByRoute(notification, visibleRoute)) {
      const channelName = t(
        `notifications.categories.${notification.category}`
      );
      // If the phone refuses, the inbox still has the notification.
      notificationDisplay
        .display(notification, channelName)
        .catch(() => undefined);
    }
  }, [
    dispatch,
    isForeground,
    navigator,
    notification,
    notificationDisplay,
    status,
    t,
  ]);

  useEffect(() => {
    if (status === 'signedOut') {
      notificationDisplay.removeAll().catch(() => undefined);
    }
  }, [notificationDisplay, status]);

  return null;
}

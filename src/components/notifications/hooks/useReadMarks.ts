import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  api,
  type Notification,
  useMarkNotificationsReadMutation,
} from '../../../api';
import {
  selectIsForeground,
  selectSessionStatus,
  useAppSelector,
  useIsOffline,
} from '../../../store';

/**
 * Marks the inbox as read while the user sees it. Returns the IDs that were
 * unread during this visit, which stay highlighted.
 */
export function useReadMarks(notifications: Notification[]): string[] {
  const [markRead] = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isUnlocked = useAppSelector(selectSessionStatus) === 'signedIn';
  const canMark = !useIsOffline() && isFocused && isForeground && isUnlocked;
  const { data: home } = api.endpoints.getHome.useQueryState();
  // Home also knows of an unread notification beyond the loaded pages.
  const hasUnread =
    home?.hasUnreadNotifications || notifications.some(({ isRead }) => !isRead);
  const idToMark = hasUnread ? notifications.at(0)?.id : undefined;
  const [newIds, setNewIds] = useState<string[]>([]);

  const addedIds = notifications
    .filter(({ id, isRead }) => !isRead && !newIds.includes(id))
    .map(({ id }) => id);
  if (addedIds.length > 0) {
    setNewIds([...newIds, ...addedIds]);
  }

  useEffect(() => {
    if (canMark && idToMark) {
      markRead({ id: idToMark });
    }
  }, [canMark, markRead, idToMark]);

  return newIds;
}

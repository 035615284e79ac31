import type { Notification } from '../api';
import type { Unsubscribe } from './types';

/** A notification without a subject opens the inbox. */
export type NotificationPress = Pick<Notification, 'subject'>;

/** The phone's banners and notification list. */
export interface NotificationDisplay {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts, unless the phone has stopped asking. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** `channelName` names the notification's category in Android's settings. */
  display(notification: Notification, channelName: string): Promise<void>;
  removeAll(): Promise<void>;
  /** Also reports the press that launched the app. There is one listener. */
  subscribeToPresses(listener: (press: NotificationPress) => void): Unsubscribe;
}

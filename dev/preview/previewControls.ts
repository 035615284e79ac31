import type { Language, Notification, PushEvent, Session } from '../../src/api';
import type {
  BiometricSensor,
  CameraPermission,
  ScreenLockResult,
} from '../../src/services';
import type { FakeNotificationPermission } from '../fakes/fakeNotificationDisplay';

/** What the dev panel and the end-to-end tests can do to the simulated phone. */
export interface PreviewControls {
  emitEvent(event: PushEvent): void;
  /** Adds a fingerprint in the phone's settings, which invalidates the biometric key. */
  enrollFingerprint(): Promise<void>;
  /** The notifications that the phone shows, newest first. */
  listNotifications(): Notification[];
  pressNotification(notification: Notification): void;
  readClipboard(): Promise<string>;
  setBiometricPromptRefused(isRefused: boolean): Promise<void>;
  setBiometricSensor(sensor: BiometricSensor): Promise<void>;
  setCameraPermission(permission: CameraPermission): void;
  /** Resolves once the server's texts have been refetched in `language`. */
  setLanguage(language: Language): Promise<void>;
  setNetworkConnected(isConnected: boolean): void;
  setNotificationPermission(permission: FakeNotificationPermission): void;
  setScreenLockResult(result: ScreenLockResult): void;
  /** Makes the open scanner read a QR code with this text. */
  showQrCode(text: string): void;
  /** Sends the app to the background for `seconds`, and brings it back. */
  simulateBackground(seconds: number): void;
  startSession(session: Session): Promise<void>;
}

declare global {
  interface Window {
    /** Set in app.html, once the app has restored its state. */
    previewControls?: PreviewControls;
  }
}

/** A sessionStorage key, so that the network stays off through a restart. */
export const NETWORK_OFF_KEY = 'isNetworkOff';

/** A query parameter with the JSON of the notification whose press launches the app. */
export const LAUNCH_PRESS_PARAM = 'press';

/** A sessionStorage key for the phone's font size setting, which is read at launch. */
export const FONT_SCALE_KEY = 'fontScale';

export function getFontScale(): number {
  return Number(sessionStorage.getItem(FONT_SCALE_KEY) ?? 1);
}

import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type {
  DeviceDescription,
  Language,
  NotificationPreferences,
  PushEvent,
} from '../api';
import type { AttachmentPicker } from './attachmentPicker';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { NotificationDisplay } from './notificationDisplay';

export type Unsubscribe = () => void;

/** String storage. Every method rejects when the storage is unavailable. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkStatus {
  /** Reports the current state, then each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Reports each move to or from the background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): void;
  readText(): Promise<string>;
}

export interface CrashReporter {
  /** Never throws. The report holds no personal data, and may be dropped. */
  reportError(error: unknown): void;
}

export interface DeviceInfo {
  getDescription(): DeviceDescription;
}

export interface DeviceLocale {
  /** ISO 639 codes, in the user's order of preference. */
  getLanguageCodes(): string[];
}

export interface RandomSource {
  /** A version 4 UUID from a cryptographically secure generator. */
  createUuid(): string;
  /** 128 bits from the same generator, in UUID notation; a version 4 UUID has 122. */
  createSecretKey(): string;
}

export interface ScreenLockLabels {
  title: string;
  cancel: string;
}

/** `unavailable` means that the phone has no screen lock that an app can use. */
export type ScreenLockResult = 'unlocked' | 'refused' | 'unavailable';

/** The phone's own passcode, pattern or biometric prompt. */
export interface ScreenLock {
  requestUnlock(labels: ScreenLockLabels): Promise<ScreenLockResult>;
}

export interface UptimeClock {
  /** Milliseconds since boot, sleep included. The date setting has no effect. */
  getUptimeMs(): number;
}

export interface PushListener {
  onEvent(event: PushEvent): void;
  /** Delivery resumed after an interruption, so events may have been missed. */
  onReconnect(): void;
}

export interface PushGateway {
  /** Delivers the session's events to `listener` until unsubscribed. */
  registerDevice(sessionToken: string, listener: PushListener): Unsubscribe;
  /** Applies to all of the user's devices. Rejects unless it is stored. */
  setCategoryPreferences(
    sessionToken: string | null,
    preferences: NotificationPreferences
  ): Promise<void>;
}

/** The app's private files. Content is Base64, and a name has no directory. */
export interface FileStorage {
  /** Reads a bundled font, by its family in the theme. */
  readFont(family: string): Promise<string>;
  readFile(name: string): Promise<string>;
  writeFile(name: string, content: string): Promise<void>;
  /** Also removes the copies that were made for sharing. */
  removeAllFiles(): Promise<void>;
}

export interface SharedFile {
  name: string;
  content: string;
  encoding: 'base64' | 'utf8';
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also when the user dismisses it. */
  shareFile(file: SharedFile): Promise<void>;
}

/** The picker is open while it is mounted. A day has the form `2027-01-10`. */
export interface DatePickerProps {
  day: string;
  maxDay: string;
  language: Language;
  onChange(day: string): void;
  onClose(): void;
}

/** Every device capability of the app. An entry point supplies them. */
export interface Services {
  appLifecycle: AppLifecycle;
  attachmentPicker: AttachmentPicker;
  biometrics: Biometrics;
  camera: Camera;
  clipboard: Clipboard;
  clock: UptimeClock;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  device: DeviceInfo;
  files: FileStorage;
  httpAdapter: AxiosAdapter;
  locale: DeviceLocale;
  network: NetworkStatus;
  notificationDisplay: NotificationDisplay;
  push: PushGateway;
  random: RandomSource;
  screenLock: ScreenLock;
  /** The keychain, for secrets. Its items never leave this device. */
  secureStorage: KeyValueStorage;
  shareSheet: ShareSheet;
  /** Unencrypted storage. Sign-out does not clear keys that a feature adds. */
  storage: KeyValueStorage;
}

import type { Language, PushEvent, Session } from '../../src/api';
import type { CameraPermission, ScreenLockResult } from '../../src/services';

/** What the dev panel and the end-to-end tests can do to the simulated phone. */
export interface PreviewControls {
  emitEvent(event: PushEvent): void;
  readClipboard(): Promise<string>;
  setCameraPermission(permission: CameraPermission): void;
  setLanguage(language: Language): void;
  setNetworkConnected(isConnected: boolean): void;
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

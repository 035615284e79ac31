import type { ComponentType } from 'react';

/** After `denied` the app may ask again; after `blocked` only Settings can grant it. */
export type CameraPermission = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface CameraViewProps {
  isTorchOn: boolean;
  /** Called again and again while a QR code is in view. */
  onReadCode: (text: string) => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface Camera {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts, unless the permission is granted or blocked. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** The back camera's picture, which fills its parent. */
  View: ComponentType<CameraViewProps>;
}

/** `notEnrolled` is a sensor without a fingerprint or face in the phone's settings. */
export type BiometricSensor =
  'fingerprint' | 'face' | 'notEnrolled' | 'unavailable';

export interface BiometricPromptLabels {
  title: string;
  cancel: string;
}

/** `invalidated` means that the key is lost, as it is after a new enrollment. */
export type BiometricKeyResult =
  { status: 'unlocked'; key: string } | { status: 'refused' | 'invalidated' };

/** Holds one key, which only the biometrics enrolled at `saveKey` can unlock. No method rejects. */
export interface Biometrics {
  getSensor(): Promise<BiometricSensor>;
  /** Replaces the key, and reports whether the new one was stored. May prompt. */
  saveKey(key: string, labels: BiometricPromptLabels): Promise<boolean>;
  readKey(labels: BiometricPromptLabels): Promise<BiometricKeyResult>;
  removeKey(): Promise<void>;
}

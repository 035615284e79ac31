import uuid from 'react-native-uuid';
import type { ScreenLockResult, Services } from '../../src/services';
import { createFakeApi } from './fakeApi';
import { createFakeBiometrics } from './fakeBiometrics';
import { createFakeCamera } from './fakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFiles, createFakeShareSheet } from './fakeFiles';
import { createFakeFlag } from './fakeFlag';
import { createFakeNotificationDisplay } from './fakeNotificationDisplay';
import { createFakePushGateway } from './fakePushGateway';
import { createFakeStorage } from './fakeStorage';

function createFakeClipboard() {
  let copiedText = '';
  return {
    copyText(text: string) {
      copiedText = text;
    },
    readText: async () => copiedText,
  };
}

/** Stands still until a test advances it. */
function createFakeClock() {
  let uptimeMs = 0;
  return {
    getUptimeMs: () => uptimeMs,
    advanceByMs(durationMs: number) {
      uptimeMs += durationMs;
    },
  };
}

function createFakeCrashReporter() {
  const errors: unknown[] = [];
  return {
    errors,
    reportError(error: unknown) {
      errors.push(error);
    },
  };
}

function createFakeScreenLock() {
  let nextResult: ScreenLockResult = 'unlocked';
  return {
    requestUnlock: async () => nextResult,
    setResult(result: ScreenLockResult) {
      nextResult = result;
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** In-memory services, each with the controls that a test needs. */
export function createFakeServices() {
  const fakeApi = createFakeApi();
  const services = {
    appLifecycle: createFakeFlag(true),
    attachmentPicker: { pickFiles: async () => [] },
    biometrics: createFakeBiometrics(),
    camera: createFakeCamera(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
    DatePicker: FakeDatePicker,
    device: {
      getDescription: () => ({ name: 'Test phone', platform: 'android' }),
    },
    files: createFakeFiles(),
    httpAdapter: fakeApi.adapter,
    locale: { getLanguageCodes: () => ['en'] },
    network: createFakeFlag(true),
    notificationDisplay: createFakeNotificationDisplay(),
    push: createFakePushGateway(),
    random: { createUuid: () => uuid.v4(), createSecretKey: () => uuid.v4() },
    screenLock: createFakeScreenLock(),
    secureStorage: createFakeStorage(),
    shareSheet: createFakeShareSheet(),
    storage: createFakeStorage(),
  } satisfies Services;
  return { ...services, fakeApi };
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import {
  getBuildNumber,
  getBundleId,
  getManufacturerSync,
  getModel,
  getVersion,
} from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import NativeUptime from '../../../modules/device/src/NativeUptime';
import type { AppConfig } from '../../config';
import type { Services } from '../types';
import { createWebSocketPushGateway } from '../webSocketPushGateway';
import { appLifecycle } from './appLifecycle';
import { attachmentPicker } from './attachmentPicker';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { files, shareSheet } from './files';
import { createNetworkStatus } from './network';
import { createNotificationDisplay } from './notificationDisplay';
import { random } from './random';
import { screenLock } from './screenLock';
import { secureStorage } from './secureStorage';

/** Reads the settings that the native build took from `.env`. */
export function readNativeConfig(): AppConfig {
  const apiUrl = Config.API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, but is "${apiUrl}"`);
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), sentryDsn: Config.SENTRY_DSN };
}

export function createNativeServices({
  apiUrl,
  sentryDsn,
}: AppConfig): Services {
  const httpAdapter = axios.getAdapter('xhr');
  return {
    appLifecycle,
    attachmentPicker,
    biometrics,
    camera,
    clipboard: {
      copyText: (text) => Clipboard.setString(text),
      readText: () => Clipboard.getString(),
    },
    clock: { getUptimeMs: () => NativeUptime.getUptimeMs() },
    crashReporter: createCrashReporter({
      dsn: sentryDsn,
      release: `${getBundleId()}@${getVersion()}+${getBuildNumber()}`,
      dist: getBuildNumber(),
    }),
    DatePicker,
    device: {
      getDescription: () => ({
        name: `${getManufacturerSync()} ${getModel()}`,
        platform: Platform.OS,
      }),
    },
    files,
    httpAdapter,
    locale: {
      getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
    },
    network: createNetworkStatus(apiUrl),
    notificationDisplay: createNotificationDisplay(),
    push: createWebSocketPushGateway(apiUrl, httpAdapter),
    random,
    screenLock,
    secureStorage,
    shareSheet,
    storage: createAsyncStorage('agaseke'),
  };
}

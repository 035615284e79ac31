import axios, { type AxiosAdapter, AxiosError } from 'axios';
import type { AppConfig } from '../../../src/config';
import type { KeyValueStorage, Services } from '../../../src/services';
import { createWebSocketPushGateway } from '../../../src/services/webSocketPushGateway';
import { createFakeServices } from '../../fakes';
import { createFakeBiometrics } from '../../fakes/fakeBiometrics';
import { createFakeNotificationDisplay } from '../../fakes/fakeNotificationDisplay';
import { createFakePushGateway } from '../../fakes/fakePushGateway';
import { LAUNCH_PRESS_PARAM, NETWORK_OFF_KEY } from '../previewControls';
import { previewAttachmentPicker } from './previewAttachmentPicker';
import { previewFiles, previewShareSheet } from './previewFiles';

function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;

/** Fake device services that survive a reload and reach the dev server. */
export function createPreviewServices({ apiUrl }: AppConfig) {
  const fakes = createFakeServices();
  fakes.network.setValue(sessionStorage.getItem(NETWORK_OFF_KEY) !== 'true');
  fakes.network.subscribe((isConnected) =>
    sessionStorage.setItem(NETWORK_OFF_KEY, String(!isConnected))
  );

  const httpAdapter: AxiosAdapter = async (request) => {
    if (!fakes.network.getValue()) {
      throw new AxiosError('The fake network is off', AxiosError.ERR_NETWORK);
    }
    return axios.getAdapter('xhr')(request);
  };

  const launchPress = new URLSearchParams(location.search).get(
    LAUNCH_PRESS_PARAM
  );

  return {
    ...fakes,
    attachmentPicker: previewAttachmentPicker,
    biometrics: createFakeBiometrics(createBrowserStorage('biometrics:')),
    device: {
      getDescription: () => ({ name: 'Browser preview', platform: 'web' }),
    },
    files: previewFiles,
    httpAdapter,
    locale: {
      getLanguageCodes: () =>
        navigator.languages.map((tag) => new Intl.Locale(tag).language),
    },
    notificationDisplay: createFakeNotificationDisplay(
      launchPress ? JSON.parse(launchPress) : undefined
    ),
    push: createFakePushGateway(
      createWebSocketPushGateway(apiUrl, httpAdapter)
    ),
    secureStorage: createBrowserStorage('keychain:'),
    shareSheet: previewShareSheet,
    storage: createBrowserStorage('storage:'),
  } satisfies Services;
}

import Clipboard from '@react-native-clipboard/clipboard';
import Config from 'react-native-config';
import { createNativeServices, readNativeConfig } from '.';

// These services have their own tests, and their libraries need a phone at import.
jest.mock('./attachmentPicker', () => ({}));
jest.mock('./biometrics', () => ({}));
jest.mock('./camera', () => ({}));
jest.mock('./DatePicker', () => ({}));
jest.mock('./files', () => ({}));
jest.mock('./network', () => ({ createNetworkStatus: jest.fn() }));
jest.mock('./notificationDisplay', () => ({
  createNotificationDisplay: jest.fn(),
}));
jest.mock('./secureStorage', () => ({}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock')
);
jest.mock('axios', () => ({ create: jest.fn(), getAdapter: jest.fn() }));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({
  ...jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock'
  ),
  getManufacturerSync: () => 'TECNO',
  getModel: () => 'KG5',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'rw', languageTag: 'rw-RW' },
    { languageCode: 'fr', languageTag: 'fr-FR' },
  ],
}));
jest.mock('../../../modules/device/src/NativeUptime', () => ({
  getUptimeMs: () => 1_000,
}));

const services = createNativeServices({ apiUrl: 'https://api.example.com' });

it.each([undefined, '', 'http://api.example.com'])(
  'refuses to start with an API_URL of %j',
  (apiUrl) => {
    Config.API_URL = apiUrl;

    expect(readNativeConfig).toThrow('API_URL must start with https://');
  }
);

it('removes the trailing slash of API_URL', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readNativeConfig().apiUrl).toBe('https://api.example.com');
});

it('names the device by its manufacturer and model', () => {
  expect(services.device.getDescription().name).toBe('TECNO KG5');
});

it('lists the phone’s languages in order, without regions', () => {
  expect(services.locale.getLanguageCodes()).toEqual(['rw', 'fr']);
});

it('copies text to the clipboard', () => {
  services.clipboard.copyText('0402');

  expect(Clipboard.setString).toHaveBeenCalledWith('0402');
});

it('reads the uptime from the native clock', () => {
  expect(services.clock.getUptimeMs()).toBe(1_000);
});

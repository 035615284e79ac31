import {
  exists,
  readFile,
  readFileAssets,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { files, shareSheet } from './files';

const mockOpen = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  MainBundlePath: '/bundle',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () =>
  require('../../../dev/testing/nativeModules').createRegistry({
    RNShare: () => ({ getConstants: () => ({}), open: mockOpen }),
  })
);

test('dismissing the share sheet is not an error', async () => {
  mockOpen.mockResolvedValue({ success: false, message: 'CANCELED' });

  const result = shareSheet.shareFile({
    name: 'statement.csv',
    content: 'Date',
    encoding: 'utf8',
    mimeType: 'text/csv',
  });

  await expect(result).resolves.toBeUndefined();
  expect(mockOpen).toHaveBeenCalledWith(
    expect.objectContaining({ urls: ['file:///cache/shared/statement.csv'] })
  );
});

test('a share sheet that cannot open is an error', async () => {
  mockOpen.mockRejectedValue(new Error('not_available'));

  const result = shareSheet.shareFile({
    name: 'receipt.pdf',
    content: '',
    encoding: 'base64',
    mimeType: 'application/pdf',
  });

  await expect(result).rejects.toThrow('not_available');
});

test.each([
  ['android', 'fonts/Inter-Bold.ttf', readFileAssets],
  ['ios', '/bundle/fonts/Inter-Bold.ttf', readFile],
] as const)('on %s a font is read from %s', async (platform, path, read) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await files.readFont('Inter-Bold');

  expect(read).toHaveBeenCalledWith(path, 'base64');
});

test('removal skips a missing directory, for which unlink rejects', async () => {
  jest
    .mocked(exists)
    .mockImplementation(async (path) => path === '/cache/shared');

  await files.removeAllFiles();

  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/shared']]);
});

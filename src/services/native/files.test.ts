import { shareSheet } from './files';

const mockOpen = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));

// Only the native module is replaced, so the library's handling of its result runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry'
  );
  const shareModule = {
    getConstants: () => ({}),
    open: (options: unknown) => mockOpen(options),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'RNShare' ? shareModule : registry.getEnforcing(name),
  };
});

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

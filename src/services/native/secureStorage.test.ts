import { secureStorage } from './secureStorage';

const mockKeychain = {
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () =>
  require('../../../dev/testing/nativeModules').createRegistry({
    RNKeychainManager: () => mockKeychain,
  })
);

const SERVICE = 'rw.agaseke.wallet.sessionToken';

it.each([
  [{ password: 'secret' }, 'secret'],
  [false, null],
])('reads the result %j as %s', async (result, expected) => {
  mockKeychain.getGenericPasswordForOptions.mockResolvedValue(result);

  expect(await secureStorage.getItem('sessionToken')).toBe(expected);
});

it('rejects when an item cannot be decrypted', async () => {
  mockKeychain.getGenericPasswordForOptions.mockRejectedValue(
    new Error('E_CRYPTO_FAILED')
  );

  await expect(secureStorage.getItem('sessionToken')).rejects.toThrow(
    'E_CRYPTO_FAILED'
  );
});

it('stores an item for this device only, without a prompt', async () => {
  mockKeychain.setGenericPasswordForOptions.mockResolvedValue({
    service: SERVICE,
  });

  await secureStorage.setItem('sessionToken', 'secret');

  expect(mockKeychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: SERVICE,
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'sessionToken',
    'secret'
  );
});

it('rejects when an item was not stored', async () => {
  mockKeychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(secureStorage.setItem('sessionToken', 'secret')).rejects.toThrow(
    'returned false'
  );
});

it('removes only the item of its key', async () => {
  await secureStorage.removeItem('sessionToken');

  expect(mockKeychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: SERVICE,
  });
});

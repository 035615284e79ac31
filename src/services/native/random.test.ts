import { random } from './random';

// The library keeps Node's own crypto.getRandomValues, which these tests replace.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

beforeEach(() =>
  jest
    .spyOn(crypto, 'getRandomValues')
    .mockImplementation((bytes) => bytes.fill(0xff))
);

it('makes a version 4 UUID from the secure generator’s bytes', () => {
  expect(random.createUuid()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});

it('keeps all 128 bits in a secret key', () => {
  expect(random.createSecretKey()).toBe('ffffffff-ffff-ffff-ffff-ffffffffffff');
});

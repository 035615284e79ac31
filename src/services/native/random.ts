import 'react-native-get-random-values';
import uuid from 'react-native-uuid';
import type { RandomSource } from '../types';

// Installed by react-native-get-random-values, which has no type declarations.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const UUID_BYTE_COUNT = 16;

function createRandomBytes(): number[] {
  return [...crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT))];
}

export const random: RandomSource = {
  // Without `random`, the library uses Math.random.
  createUuid: () => uuid.v4({ random: createRandomBytes() }),
  createSecretKey: () => uuid.unparse(createRandomBytes()),
};

import { pbkdf2, randomBytes, randomUUID } from 'react-native-quick-crypto';
import type { CryptoProvider } from '../../domain/platform/device';

export const nativeCryptoProvider: CryptoProvider = {
  derivePbkdf2Key: (password, salt, iterations) =>
    new Promise((resolve, reject) => {
      pbkdf2(password, salt, iterations, 32, 'sha256', (error, key) =>
        key ? resolve(key) : reject(error ?? new Error('PBKDF2 returned no key')),
      );
    }),
  getRandomBytes: byteCount => randomBytes(byteCount),
  createUuid: () => randomUUID(),
};

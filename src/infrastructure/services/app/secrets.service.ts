import { AppError } from '../../../domain/errors';
import type { Platform } from '../../../domain/platform/platform';

function throwKeychainError(): never {
  throw new AppError('keychainUnavailable', 'Keychain is locked or not available');
}

/** Resolves to undefined for a missing key. A locked keychain is an error, not a missing secret. */
export function readSecret({ credentials }: Platform, key: string): Promise<string | undefined> {
  return credentials.read(key).catch(throwKeychainError);
}

export function writeSecret({ credentials }: Platform, key: string, secret: string): Promise<void> {
  return credentials.write(key, secret).catch(throwKeychainError);
}

export function removeSecret({ credentials }: Platform, key: string): Promise<void> {
  return credentials.remove(key).catch(throwKeychainError);
}

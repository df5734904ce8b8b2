export interface CryptoProvider {
  /** Derives 32 bytes with PBKDF2-HMAC-SHA256, off the JavaScript thread. */
  derivePbkdf2Key(password: Uint8Array, salt: Uint8Array, iterations: number): Promise<Uint8Array>;
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
}

export type PermissionName = 'notifications' | 'location' | 'backgroundLocation';

/** `denied` can still be requested; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionManager {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe: (onChange: (isForeground: boolean) => void) => () => void;
}

export interface Haptics {
  triggerSelection(): void;
}

export interface DeviceInfo {
  operatingSystem: 'android' | 'ios';
  /** A BCP 47 tag such as `de-AT`. */
  locale: string;
}

export interface KeyValueStore {
  readAll(): Promise<Record<string, string | null>>;
  write(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** The keychain. Keys of a router's secrets start with `getRouterPrefix(routerId)`. */
export interface CredentialStore {
  /** Resolves to undefined for a missing key, and rejects while the keychain is locked. */
  read(key: string): Promise<string | undefined>;
  write(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

/** The app's private files. Paths are relative; a router's start with `getRouterPrefix(routerId)`. */
export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  /** Creates missing parent directories. An interrupted write leaves no partial file at `path`. */
  write(path: string, content: Uint8Array): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Returns the names of a directory's entries. A missing directory has none. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the URI that players, viewers and the share sheet open. */
  getUri(path: string): string;
}

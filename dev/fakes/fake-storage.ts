import type { CredentialStore, FileStore, KeyValueStore } from '../../src/domain/platform/storage';

/** Settles like a native call: rejects with `failure`, or resolves with the result of `operation`. */
function runNativeCall<T>(failure: Error | undefined, operation: () => T): Promise<T> {
  return failure ? Promise.reject(failure) : Promise.resolve(operation());
}

export class FakeKeyValueStore implements KeyValueStore {
  writeFailure: Error | undefined;

  constructor(readonly values: Map<string, string>) {}

  readAll(): Promise<Record<string, string>> {
    return Promise.resolve(Object.fromEntries(this.values));
  }

  write(key: string, value: string): Promise<void> {
    return runNativeCall(this.writeFailure, () => void this.values.set(key, value));
  }

  remove(keys: string[]): Promise<void> {
    return runNativeCall(this.writeFailure, () => keys.forEach(key => this.values.delete(key)));
  }
}

export class FakeCredentialStore implements CredentialStore {
  failure: Error | undefined;

  constructor(readonly values: Map<string, string>) {}

  read(key: string): Promise<string | undefined> {
    return runNativeCall(this.failure, () => this.values.get(key));
  }

  write(key: string, secret: string): Promise<void> {
    return runNativeCall(this.failure, () => void this.values.set(key, secret));
  }

  remove(key: string): Promise<void> {
    return runNativeCall(this.failure, () => void this.values.delete(key));
  }

  listKeys(): Promise<string[]> {
    return runNativeCall(this.failure, () => [...this.values.keys()]);
  }
}

function toDirectoryPrefix(path: string): string {
  return path.replace(/\/?$/, '/');
}

export class FakeFileStore implements FileStore {
  readonly contents = new Map<string, Uint8Array>();
  writeFailure: Error | undefined;

  read(path: string): Promise<Uint8Array> {
    const content = this.contents.get(path);
    return content ? Promise.resolve(content) : Promise.reject(new Error(`No file at ${path}`));
  }

  write(path: string, content: Uint8Array): Promise<void> {
    return runNativeCall(this.writeFailure, () => void this.contents.set(path, content));
  }

  exists(path: string): Promise<boolean> {
    return Promise.resolve(this.contents.has(path));
  }

  listDirectory(path: string): Promise<string[]> {
    const directory = toDirectoryPrefix(path);
    const names = [...this.contents.keys()]
      .filter(key => key.startsWith(directory))
      .map(key => key.slice(directory.length).replace(/\/.*/, ''));
    return Promise.resolve([...new Set(names)]);
  }

  remove(path: string): Promise<void> {
    const directory = toDirectoryPrefix(path);
    const paths = [...this.contents.keys()].filter(
      key => key === path || key.startsWith(directory),
    );
    return runNativeCall(this.writeFailure, () => paths.forEach(key => this.contents.delete(key)));
  }

  getUri(path: string): string {
    return `file:///files/${path}`;
  }
}

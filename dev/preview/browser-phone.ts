import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CryptoProvider } from '../../src/domain/platform/device';
import type { FileStore } from '../../src/domain/platform/storage';
import type { NetworkLocation } from '../fakes/fake-network-monitor';
import type { FakePhone } from '../fakes/fake-phone';
import { relaySockets } from './relay-sockets';

/** A map that mirrors its changes to localStorage. */
class PersistentMap extends Map<string, string> {
  constructor(private readonly prefix: string) {
    super();
    for (const key of Object.keys(localStorage).filter(candidate => candidate.startsWith(prefix))) {
      super.set(key.slice(prefix.length), localStorage.getItem(key) ?? '');
    }
  }

  override set(key: string, value: string): this {
    localStorage.setItem(this.prefix + key, value);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    localStorage.removeItem(this.prefix + key);
    return super.delete(key);
  }
}

const webCrypto: CryptoProvider = {
  async derivePbkdf2Key(password, salt, iterations) {
    const key = await crypto.subtle.importKey('raw', new Uint8Array(password), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: new Uint8Array(salt), iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256));
  },
  getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => crypto.randomUUID(),
};

const getUri = (path: string) =>
  `${window.location.origin}/files/${path.split('/').map(encodeURIComponent).join('/')}`;

const serverFileStore: FileStore = {
  getUri,
  async read(path) {
    const response = await fetch(getUri(path));
    if (response.status !== 200) {
      throw new Error(`No file at ${path}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
  write: async (path, content) =>
    void (await fetch(getUri(path), { method: 'PUT', body: new Uint8Array(content) })),
  exists: async path => (await fetch(getUri(path), { method: 'HEAD' })).status === 200,
  listDirectory: async path => (await (await fetch(`${getUri(path)}?list`)).json()) as string[],
  remove: async path => void (await fetch(getUri(path), { method: 'DELETE' })),
};

function followLocation(): Promise<StoreApi<NetworkLocation>> {
  const location = createStore<NetworkLocation>(() => 'home');
  return new Promise(resolve => {
    new WebSocket(`ws://${window.location.host}/location`).onmessage = event => {
      location.setState(event.data as NetworkLocation);
      resolve(location);
    };
  });
}

export async function createBrowserPhone(query: URLSearchParams): Promise<FakePhone> {
  const maps: Record<string, PersistentMap> = {};
  return {
    sockets: relaySockets,
    crypto: webCrypto,
    device: { operatingSystem: query.has('ios') ? 'ios' : 'android', locale: navigator.language },
    location: await followLocation(),
    files: serverFileStore,
    openMap: name => (maps[name] ??= new PersistentMap(`${name}:`)),
  };
}

import type {
  AppLifecycle,
  CryptoProvider,
  DeviceInfo,
  Haptics,
  PermissionManager,
} from './device';
import type { NetworkMonitor, ServiceDiscovery } from './network';
import type { SocketFactory } from './sockets';
import type { CredentialStore, FileStore, KeyValueStore } from './storage';
import type { ShareSheet, UrlOpener } from './sharing';

/** Every native capability of the app. An entry point creates it and hands it to `initializeApp`. */
export interface Platform {
  credentials: CredentialStore;
  crypto: CryptoProvider;
  device: DeviceInfo;
  discovery: ServiceDiscovery;
  files: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  permissions: PermissionManager;
  shareSheet: ShareSheet;
  sockets: SocketFactory;
  urlOpener: UrlOpener;
}

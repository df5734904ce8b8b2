import type { AudioPlatform } from './audio';
import type { BackgroundPlatform } from './background';
import type {
  AppLifecycle,
  CryptoProvider,
  DeviceInfo,
  Haptics,
  PermissionManager,
} from './device';
import type { FaxPlatform } from './fax';
import type { NetworkMonitor, ServiceDiscovery } from './network';
import type { ShareSheet, UrlOpener } from './sharing';
import type { SocketFactory } from './sockets';
import type { CredentialStore, FileStore, KeyValueStore } from './storage';
import type { ViewCapturePlatform } from './view-capture';
import type { WidgetsPlatform } from './widgets';

/** Every native capability of the app. An entry point creates it and hands it to `initializeApp`. */
export interface Platform
  extends AudioPlatform, BackgroundPlatform, FaxPlatform, ViewCapturePlatform, WidgetsPlatform {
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

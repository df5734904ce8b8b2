import type { Platform } from '../../domain/platform/platform';
import { nativeCredentialStore } from './credential-store';
import { nativeCryptoProvider } from './crypto-provider';
import { nativeDeviceInfo, nativeHaptics, nativeLifecycle } from './device';
import { nativeFileStore } from './file-store';
import { nativeKeyValueStore } from './key-value-store';
import { nativeNetworkMonitor } from './network-monitor';
import { nativePermissionManager } from './permission-manager';
import { nativeServiceDiscovery } from './service-discovery';
import { nativeSockets } from './sockets';
import { nativeShareSheet, nativeUrlOpener } from './sharing';

export const nativePlatform: Platform = {
  credentials: nativeCredentialStore,
  crypto: nativeCryptoProvider,
  device: nativeDeviceInfo,
  discovery: nativeServiceDiscovery,
  files: nativeFileStore,
  haptics: nativeHaptics,
  keyValueStore: nativeKeyValueStore,
  lifecycle: nativeLifecycle,
  network: nativeNetworkMonitor,
  permissions: nativePermissionManager,
  shareSheet: nativeShareSheet,
  sockets: nativeSockets,
  urlOpener: nativeUrlOpener,
};

import type { Platform } from '../../domain/platform/platform';
import { nativeAudioPlatform } from './audio-platform';
import { nativeBackgroundPlatform } from './background-platform';
import { nativeCredentialStore } from './credential-store';
import { nativeCryptoProvider } from './crypto-provider';
import { nativeDeviceInfo, nativeHaptics, nativeLifecycle } from './device';
import { nativeFaxPlatform } from './fax-platform';
import { nativeFileStore } from './file-store';
import { nativeKeyValueStore } from './key-value-store';
import { nativeNetworkMonitor } from './network-monitor';
import { nativePermissionManager } from './permission-manager';
import { nativeServiceDiscovery } from './service-discovery';
import { nativeShareSheet, nativeUrlOpener } from './sharing';
import { nativeSockets } from './sockets';
import { nativeViewCapturePlatform } from './view-capture-platform';
import { nativeWidgetsPlatform } from './widgets-platform';

/** index.js adds `widgetHost`, which needs the layouts of the presentation layer. */
export const nativePlatform: Omit<Platform, 'widgetHost'> = {
  ...nativeAudioPlatform,
  ...nativeBackgroundPlatform,
  ...nativeFaxPlatform,
  ...nativeViewCapturePlatform,
  ...nativeWidgetsPlatform,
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

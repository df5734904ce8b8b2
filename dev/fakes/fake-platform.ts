import type { StoreApi } from 'zustand/vanilla';
import type { CryptoProvider, DeviceInfo } from '../../src/domain/platform/device';
import type { Platform } from '../../src/domain/platform/platform';
import type { SocketFactory } from '../../src/domain/platform/sockets';
import type { FileStore } from '../../src/domain/platform/storage';
import { ActivityLog } from './activity-log';
import { FakeLifecycle, FakePermissions } from './fake-device';
import { FakeDiscovery } from './fake-discovery';
import { createFakeNetworkMonitor, type NetworkLocation } from './fake-network-monitor';
import { FakeCredentialStore, FakeKeyValueStore } from './fake-storage';
import { createFakeShareSheet, createFakeUrlOpener } from './fake-sharing';

/** What differs between Node and the browser, and what outlives a relaunch of the app. */
export interface FakePhone<Files extends FileStore = FileStore> {
  sockets: SocketFactory;
  crypto: CryptoProvider;
  device: DeviceInfo;
  location: StoreApi<NetworkLocation>;
  files: Files;
  /** Returns the same persistent map for the same name. */
  openMap: (name: string) => Map<string, string>;
}

export function createFakePlatform<Files extends FileStore>(phone: FakePhone<Files>) {
  const { sockets, crypto, device, files, location, openMap } = phone;
  const activity = new ActivityLog();
  const platform = {
    sockets,
    crypto,
    device,
    files,
    credentials: new FakeCredentialStore(openMap('keychain')),
    discovery: new FakeDiscovery(),
    haptics: { triggerSelection: () => activity.record('haptics', 'selection') },
    keyValueStore: new FakeKeyValueStore(openMap('storage')),
    lifecycle: new FakeLifecycle(),
    network: createFakeNetworkMonitor(location),
    permissions: new FakePermissions(openMap('permissions'), activity),
    shareSheet: createFakeShareSheet(activity),
    urlOpener: createFakeUrlOpener(activity),
  } satisfies Platform;
  return { ...platform, activity };
}

export type FakePlatform<Files extends FileStore = FileStore> = ReturnType<
  typeof createFakePlatform<Files>
>;

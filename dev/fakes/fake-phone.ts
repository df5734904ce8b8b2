import type { StoreApi } from 'zustand/vanilla';
import type { CryptoProvider, DeviceInfo } from '../../src/domain/platform/device';
import type { SocketFactory } from '../../src/domain/platform/sockets';
import type { FileStore } from '../../src/domain/platform/storage';
import type { ActivityLog } from './activity-log';
import type { NetworkLocation } from './fake-network-monitor';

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

/** What a feature's fakes are built from. */
export interface FakeContext extends FakePhone {
  activity: ActivityLog;
}

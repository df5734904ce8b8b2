import type { Platform } from '../../src/domain/platform/platform';
import type { FileStore } from '../../src/domain/platform/storage';
import { ActivityLog } from './activity-log';
import { createFakeAudioPlatform } from './fake-audio-platform';
import { createFakeBackgroundPlatform } from './fake-background-platform';
import { FakeLifecycle, FakePermissions } from './fake-device';
import { FakeDiscovery } from './fake-discovery';
import { createFakeFaxPlatform } from './fake-fax-platform';
import { createFakeNetworkMonitor } from './fake-network-monitor';
import type { FakePhone } from './fake-phone';
import { createFakeShareSheet, createFakeUrlOpener } from './fake-sharing';
import { FakeCredentialStore, FakeKeyValueStore } from './fake-storage';
import { createFakeViewCapturePlatform } from './fake-view-capture-platform';
import { createFakeWidgetsPlatform } from './fake-widgets-platform';

export function createFakePlatform<Files extends FileStore>(phone: FakePhone<Files>) {
  const { sockets, crypto, device, files, location, openMap } = phone;
  const activity = new ActivityLog();
  const context = { ...phone, activity };
  const platform = {
    ...createFakeAudioPlatform(context),
    ...createFakeBackgroundPlatform(context),
    ...createFakeFaxPlatform(context),
    ...createFakeViewCapturePlatform(context),
    ...createFakeWidgetsPlatform(context),
    sockets,
    crypto,
    device,
    files,
    credentials: new FakeCredentialStore(openMap('keychain')),
    discovery: new FakeDiscovery(),
    haptics: { triggerSelection: () => activity.recordActivity('haptics', 'selection') },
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

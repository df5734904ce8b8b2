import { deviceIconsSchema, type DeviceIcons } from '../../domain/network/device-icons';
import type { RecordDefinition } from '../storage/record';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

const DEVICE_ICONS_RECORD: RecordDefinition<DeviceIcons> = {
  name: 'device-icons',
  kind: 'userData',
  schema: deviceIconsSchema,
  initialValue: {},
};

export function getDeviceIconsStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<DeviceIcons> {
  return storage.getStore(DEVICE_ICONS_RECORD, routerId);
}

/** The app-wide record of storage format 1, which `migrateDeviceIcons` empties. */
export function getLegacyDeviceIconsStore(storage: RecordStorage): RecordStore<DeviceIcons> {
  return storage.getStore(DEVICE_ICONS_RECORD);
}

import { deviceIconsSchema, type DeviceIcons } from '../../domain/network/device-icons';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

/** App-wide, so that a device keeps its icon on every router. */
export function getDeviceIconsStore(storage: RecordStorage): RecordStore<DeviceIcons> {
  return storage.getStore({
    name: 'device-icons',
    kind: 'userData',
    schema: deviceIconsSchema,
    initialValue: {},
  });
}

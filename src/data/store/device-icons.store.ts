import { z } from 'zod';
import { deviceClassSchema } from '../../domain/network/device-class';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

// `name` identifies the entry in Settings after the device has left the host list.
const deviceIconsSchema = z.record(
  z.string(),
  z.object({ iconClass: deviceClassSchema, name: z.string() }),
);

type DeviceIcons = z.infer<typeof deviceIconsSchema>;

/** The user's choices by MAC address. App-wide, so a device keeps its icon on every router. */
export function getDeviceIconsStore(storage: RecordStorage): RecordStore<DeviceIcons> {
  return storage.getStore({
    name: 'device-icons',
    kind: 'userData',
    schema: deviceIconsSchema,
    initialValue: {},
  });
}

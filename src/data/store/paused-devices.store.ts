import { z } from 'zod';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

/** The Unix time in milliseconds of the pause, by MAC address. */
type PausedDevices = Record<string, number>;

/** The router has one kind of block, so only this record tells a pause from a lasting block. */
export function getPausedDevicesStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<PausedDevices> {
  return storage.getStore(
    {
      name: 'paused-devices',
      kind: 'userData',
      schema: z.record(z.string(), z.number()),
      initialValue: {},
    },
    routerId,
  );
}

export function removePauses(store: RecordStore<PausedDevices>, macs: string[]): Promise<void> {
  return store.update(pauses =>
    macs.some(mac => mac in pauses)
      ? Object.fromEntries(Object.entries(pauses).filter(([mac]) => !macs.includes(mac)))
      : pauses,
  );
}

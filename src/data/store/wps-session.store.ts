import { wpsSessionSchema, type WpsSession } from '../../domain/network/wps';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

/** The router reports no remaining time, so the countdown depends on this record. */
export function getWpsSessionStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<WpsSession | null> {
  return storage.getStore(
    { name: 'wps-session', kind: 'cache', schema: wpsSessionSchema.nullable(), initialValue: null },
    routerId,
  );
}

import { z } from 'zod';
import type { RouterDateTime } from '../../domain/routers/router-time';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

const callbackDatesSchema = z.record(z.string(), z.string());

/** When each normalised number was last called back from this phone. The router misses such calls. */
export function getCallbacksStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<Record<string, RouterDateTime>> {
  return storage.getStore(
    { name: 'callbacks', kind: 'cache', schema: callbackDatesSchema, initialValue: {} },
    routerId,
  );
}

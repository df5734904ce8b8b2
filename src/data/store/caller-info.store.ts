import { z } from 'zod';
import { callerInfoSchema } from '../../domain/phonebook/caller-lookup';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

const cacheSchema = z.record(
  z.string(),
  z.object({ info: callerInfoSchema, fetchedAt: z.number() }),
);

/** Lookup results by E.164 number. `fetchedAt` is Unix time in milliseconds. */
export type CallerInfoCache = z.infer<typeof cacheSchema>;

/** Each language has its own record, because the results hold translated names. */
export function getCallerInfoStore(
  storage: RecordStorage,
  routerId: string,
  language: string,
): RecordStore<CallerInfoCache> {
  return storage.getStore(
    { name: `cache/caller-info-${language}`, kind: 'cache', schema: cacheSchema, initialValue: {} },
    routerId,
  );
}

import type { CallerLookup } from '../../domain/phonebook/caller-lookup';
import type { RecordStore } from '../storage/record-storage';
import type { CallerInfoCache } from '../store/caller-info.store';

const MAX_AGE_MS = 30 * 24 * 3600_000;
const MAX_STORED_COUNT = 300;

/** Keeps the results of `lookup` for 30 days, so that a start of the app need not load its tables. */
export function createCachedLookup(
  lookup: CallerLookup,
  store: RecordStore<CallerInfoCache>,
): CallerLookup {
  const entries = new Map(Object.entries(store.getState()));
  let hasUnsavedEntries = false;

  /** The first queued update stores all new entries, so one screen of rows costs one write. */
  function collectEntries(stored: CallerInfoCache): CallerInfoCache {
    if (!hasUnsavedEntries) {
      return stored;
    }
    hasUnsavedEntries = false;
    const freshEntries = [...entries].filter(([, entry]) => isFresh(entry.fetchedAt));
    return Object.fromEntries(freshEntries.slice(-MAX_STORED_COUNT));
  }

  return {
    lookUpNumber(number) {
      const entry = entries.get(number);
      if (entry && isFresh(entry.fetchedAt)) {
        return entry.info;
      }
      const info = lookup.lookUpNumber(number);
      entries.set(number, { info, fetchedAt: Date.now() });
      hasUnsavedEntries = true;
      void store.update(collectEntries);
      return info;
    },
  };
}

function isFresh(fetchedAt: number): boolean {
  return Date.now() - fetchedAt < MAX_AGE_MS;
}

import { z } from 'zod';
import { callEntrySchema, type CallEntry } from './call';

const MAX_STORED_CALLS = 4000;

export const callHistorySchema = z.object({
  /** Newest first. Hidden calls stay here, so that a refresh recognises them. */
  entries: z.array(callEntrySchema),
  hiddenIds: z.array(z.string()),
  /** False until the router's list has been read once. */
  isSynced: z.boolean(),
});

export type CallHistory = z.infer<typeof callHistorySchema>;

export const EMPTY_CALL_HISTORY: CallHistory = { entries: [], hiddenIds: [], isSynced: false };

/** True when `newestCalls` reaches back into the history and includes each of its active calls. */
export function coversAllChanges(history: CallHistory, newestCalls: CallEntry[]): boolean {
  const fetchedIds = new Set(newestCalls.map(call => call.id));
  const oldestFetchedId = newestCalls.at(-1)?.id;
  return (
    history.entries.some(call => call.id === oldestFetchedId) &&
    history.entries.every(call => call.type !== 'active' || fetchedIds.has(call.id))
  );
}

function compareNewestFirst(first: CallEntry, second: CallEntry): number {
  if (first.date === second.date) {
    return 0;
  }
  return first.date > second.date ? -1 : 1;
}

/** Adds fetched calls to the history. A stored active call is replaced by its result, or dropped. */
export function mergeCalls(history: CallHistory, fetchedCalls: CallEntry[]): CallHistory {
  const fetchedIds = new Set(fetchedCalls.map(call => call.id));
  const olderCalls = history.entries.filter(
    call => call.type !== 'active' && !fetchedIds.has(call.id),
  );
  const entries = [...fetchedCalls, ...olderCalls]
    .sort(compareNewestFirst)
    .slice(0, MAX_STORED_CALLS);
  const storedIds = new Set(entries.map(call => call.id));
  return { entries, hiddenIds: history.hiddenIds.filter(id => storedIds.has(id)), isSynced: true };
}

export function listVisibleCalls({ entries, hiddenIds }: CallHistory): CallEntry[] {
  const hidden = new Set(hiddenIds);
  return entries.filter(call => !hidden.has(call.id));
}

import {
  callHistorySchema,
  EMPTY_CALL_HISTORY,
  type CallHistory,
} from '../../domain/calls/call-history';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

/** User data, not a cache: the history outlives the router's 400 entries. */
export function getCallHistoryStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<CallHistory> {
  return storage.getStore(
    {
      name: 'call-history',
      kind: 'userData',
      schema: callHistorySchema,
      initialValue: EMPTY_CALL_HISTORY,
    },
    routerId,
  );
}

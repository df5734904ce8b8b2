import { replaceEqualDeep } from '@tanstack/react-query';
import { readBack } from '../../data/router/client/read-back';
import type { RouterClient } from '../../data/router/client/router-client';
import {
  clearCallList,
  fetchCallList,
  fetchCallListUrl,
} from '../../data/router/telephony/calls.api';
import { getCallHistoryStore } from '../../data/store/call-history.store';
import type { CallEntry } from '../../domain/calls/call';
import {
  coversAllChanges,
  EMPTY_CALL_HISTORY,
  mergeCalls,
  type CallHistory,
} from '../../domain/calls/call-history';
import { defineRouterLock, type AppContext } from '../app-context';
import { saveReferencedFaxes } from '../services/fax/fax-archive.service';
import { defineRouterQuery } from './router-query';

const NEWEST_CALL_COUNT = 5;

// A refresh that overlapped with clearing the list would restore the cleared calls.
const runExclusively = defineRouterLock();

async function fetchChangedCalls(client: RouterClient, history: CallHistory): Promise<CallEntry[]> {
  const url = await fetchCallListUrl(client);
  if (history.entries.length > 0) {
    const newestCalls = await fetchCallList(client, url, NEWEST_CALL_COUNT);
    if (newestCalls.length === 0 || coversAllChanges(history, newestCalls)) {
      return newestCalls;
    }
  }
  return fetchCallList(client, url);
}

async function storeChangedCalls(client: RouterClient, app: AppContext): Promise<void> {
  const store = getCallHistoryStore(app.storage, client.routerId);
  const calls = await fetchChangedCalls(client, store.getState());
  // An unchanged history keeps its identity, so it is neither written nor rendered again.
  await store.update(history => replaceEqualDeep(history, mergeCalls(history, calls)));
}

async function syncCallHistory(client: RouterClient, app: AppContext): Promise<null> {
  await runExclusively(app, client.routerId, () => storeChangedCalls(client, app));
  return null;
}

/** Brings the call history store up to date. The calls are in that store, not in the query. */
export const callsQuery = defineRouterQuery({ name: 'calls', fetchData: syncCallHistory });

/** The router cannot delete a single call, so it is hidden on this phone. */
export function setCallHidden(
  app: AppContext,
  { id: callId, routerId }: CallEntry,
  isHidden: boolean,
): Promise<void> {
  return getCallHistoryStore(app.storage, routerId).update(history => {
    const otherIds = history.hiddenIds.filter(id => id !== callId);
    return { ...history, hiddenIds: isHidden ? [...otherIds, callId] : otherIds };
  });
}

/** Clears the router's list, and the phone's history once the router's list is confirmed as cleared. */
export function clearCalls(app: AppContext, routerId: string): Promise<void> {
  const store = getCallHistoryStore(app.storage, routerId);
  return app.connections.runOperation(routerId, client =>
    runExclusively(app, routerId, async () => {
      // Only the call list leads to a received fax, also to one that arrived since the last refresh.
      await storeChangedCalls(client, app);
      await saveReferencedFaxes(app, routerId);
      await clearCallList(client);
      const finishedIds = new Set(
        store
          .getState()
          .entries.filter(call => call.type !== 'active')
          .map(call => call.id),
      );
      const remainingCalls = await readBack(
        fetchCallListUrl(client).then(url => fetchCallList(client, url)),
        calls => !calls.some(call => finishedIds.has(call.id)),
      );
      await store.update(() => mergeCalls(EMPTY_CALL_HISTORY, remainingCalls));
    }),
  );
}

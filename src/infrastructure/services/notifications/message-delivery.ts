import { getCallHistoryStore } from '../../../data/store/call-history.store';
import { getDeliveryLogStore } from '../../../data/store/delivery-log.store';
import {
  listNewEventKinds,
  markDelivered,
  pruneDelivered,
  type ConnectionProblem,
} from '../../../domain/notifications/delivery-log';
import type { PushListener } from '../../../domain/notifications/push-channel';
import { defineRouterLock, type AppContext } from '../../app-context';

// The monitor, a screen and a poll can finish their syncs at the same time.
const runExclusively = defineRouterLock();

/**
 * Call it after a successful sync. It delivers what the call history has and the delivery log lacks,
 * oldest first. A message is logged after its delivery, so a failure loses none.
 */
export function deliverNewEvents(
  app: AppContext,
  routerId: string,
  deliver: PushListener,
): Promise<void> {
  const logStore = getDeliveryLogStore(app.storage, routerId);
  return runExclusively(app, routerId, async () => {
    const { entries } = getCallHistoryStore(app.storage, routerId).getState();
    const { calls: delivered, problem } = logStore.getState();
    if (problem) {
      await deliver({ type: 'connectionRestored', routerId });
      await logStore.update(({ calls }) => ({ calls }));
    }
    if (!delivered) {
      // The calls of the first sync are not new.
      await logStore.update(() => ({ calls: markDelivered({}, entries) }));
      return;
    }
    for (const call of [...entries].reverse()) {
      const eventKinds = listNewEventKinds(delivered, call);
      if (eventKinds.length > 0) {
        await deliver({ type: 'call', call, eventKinds });
        await logStore.update(({ calls = {} }) => ({
          calls: markDelivered(pruneDelivered(calls, entries), [call]),
        }));
      }
    }
  });
}

/** Delivers a problem once, until a sync has succeeded again. */
export function deliverProblem(
  app: AppContext,
  routerId: string,
  problem: ConnectionProblem,
  deliver: PushListener,
): Promise<void> {
  const logStore = getDeliveryLogStore(app.storage, routerId);
  return runExclusively(app, routerId, async () => {
    if (logStore.getState().problem !== problem) {
      await deliver({ type: 'connectionProblem', routerId, problem });
      await logStore.update(log => ({ ...log, problem }));
    }
  });
}

import { createStore } from 'zustand/vanilla';
import type { LiveCall } from '../../../domain/call-monitor/live-calls';
import type { CallerIdentity } from '../../../domain/phonebook/caller-directory';
import { defineSingleton, type AppContext } from '../../app-context';
import { blockListQuery } from '../../queries/block-list.query';
import { phonebookQuery } from '../../queries/phonebook.query';
import { createRingingNotification } from '../notifications/notification-content';
import { identifyCaller } from '../phonebook/caller-lookup.service';
import { announceCaller } from './announcement';
import { getCallMonitor } from './call-monitor';

const CALLER_DATA_TIMEOUT_MS = 3000;

export interface CallAlert {
  /** Also the id of the alert's notification. */
  id: string;
  routerId: string;
  number: string;
  caller: CallerIdentity;
}

/** The ringing calls of all routers that the user has not dismissed, oldest first. */
export const getCallAlertStore = defineSingleton(() => createStore<CallAlert[]>(() => []));

const getAlertId = (routerId: string, call: LiveCall) => `${routerId}/ringing/${call.id}`;

/** Removes the banner and the notification. The landline keeps ringing. */
export function dismissCallAlert(app: AppContext, alertId: string): void {
  const { notifier, speech } = app.platform;
  const store = getCallAlertStore(app);
  const remainingAlerts = store.getState().filter(({ id }) => id !== alertId);
  if (remainingAlerts.length < store.getState().length) {
    store.setState(remainingAlerts, true);
    void Promise.allSettled([
      notifier.cancel(alertId),
      remainingAlerts.length === 0 && speech.stop(),
    ]);
  }
}

/** Fetches the phone book and the block list if they are stale. Resolves by the timeout at the latest. */
function refreshCallerData(app: AppContext, routerId: string): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, CALLER_DATA_TIMEOUT_MS);
    const fetches = [phonebookQuery, blockListQuery].map(query => query.fetch(app, routerId));
    void Promise.allSettled(fetches).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** For a caller who has no name in the cache, and can have been saved or blocked since. */
async function identifyAndAnnounce(app: AppContext, alert: CallAlert): Promise<void> {
  const store = getCallAlertStore(app);
  await refreshCallerData(app, alert.routerId);
  const caller = identifyCaller(app, alert.routerId, alert.number);
  if (caller.isBlocked) {
    dismissCallAlert(app, alert.id);
  } else if (store.getState().includes(alert)) {
    store.setState(
      alerts => alerts.map(other => (other === alert ? { ...alert, caller } : other)),
      true,
    );
    await announceCaller(app, alert.number, caller);
  }
}

async function notifyRinging(app: AppContext, alert: CallAlert): Promise<void> {
  const { notifier } = app.platform;
  await notifier.display(createRingingNotification(app, alert));
  // A cancellation can overtake the display, which takes longer.
  const alerts = getCallAlertStore(app).getState();
  if (!alerts.some(({ id }) => id === alert.id)) {
    await notifier.cancel(alert.id);
  }
}

function raiseCallAlert(app: AppContext, routerId: string, call: LiveCall): void {
  const caller = identifyCaller(app, routerId, call.number);
  if (caller.isBlocked) {
    return;
  }
  const alert = { id: getAlertId(routerId, call), routerId, number: call.number, caller };
  getCallAlertStore(app).setState(alerts => [...alerts, alert], true);
  // A phone without a speech engine still shows the banner and the notification.
  void Promise.allSettled([
    caller.name ? announceCaller(app, call.number, caller) : identifyAndAnnounce(app, alert),
    !app.platform.lifecycle.isForeground() && notifyRinging(app, alert),
  ]);
}

/** Alerts for each call while it rings. Returns the function that unsubscribes. */
export function subscribeCallAlerts(app: AppContext, routerId: string): () => void {
  return getCallMonitor(app, routerId).state.subscribe(({ calls }, { calls: previousCalls }) => {
    previousCalls
      .filter(call => !calls.includes(call))
      .forEach(call => dismissCallAlert(app, getAlertId(routerId, call)));
    calls
      .filter(call => call.phase === 'ringing' && !previousCalls.includes(call))
      .forEach(call => raiseCallAlert(app, routerId, call));
  });
}

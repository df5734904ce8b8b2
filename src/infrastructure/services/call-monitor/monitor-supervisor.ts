import type { AppContext } from '../../app-context';
import { getServiceStateStore, syncForegroundService } from './background-monitor';
import { subscribeCallAlerts } from './call-alerts';
import { getCallMonitor } from './call-monitor';

/** Returns the function that stops the monitor and ends its alerts. */
function startMonitor(app: AppContext, routerId: string): () => void {
  const monitor = getCallMonitor(app, routerId);
  const unsubscribeAlerts = subscribeCallAlerts(app, routerId);
  monitor.start();
  return () => {
    monitor.stop();
    unsubscribeAlerts();
  };
}

/** Runs a monitor for each router while the app is visible or its foreground service runs. */
export function superviseCallMonitors(app: AppContext): void {
  const { lifecycle } = app.platform;
  const serviceState = getServiceStateStore(app);
  const stopByRouterId = new Map<string, () => void>();

  function syncMonitors() {
    const shouldRun = lifecycle.isForeground() || serviceState.getState() === 'running';
    const routerIds = shouldRun ? app.routers.getState().map(({ id }) => id) : [];
    stopByRouterId.forEach((stopMonitor, routerId) => {
      if (!routerIds.includes(routerId)) {
        stopByRouterId.delete(routerId);
        stopMonitor();
      }
    });
    routerIds
      .filter(routerId => !stopByRouterId.has(routerId))
      .forEach(routerId => stopByRouterId.set(routerId, startMonitor(app, routerId)));
  }
  function handleChange() {
    syncMonitors();
    void syncForegroundService(app);
  }

  lifecycle.subscribe(handleChange);
  app.routers.subscribe(handleChange);
  app.preferences.subscribe(handleChange);
  serviceState.subscribe(syncMonitors);
  handleChange();
}

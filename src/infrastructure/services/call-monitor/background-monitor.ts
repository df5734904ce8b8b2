import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { defineSingleton, type AppContext } from '../../app-context';
import { createMonitorNotification } from '../notifications/notification-content';

type ServiceState = 'stopped' | 'running' | 'failed';

/** The state of Android's foreground service, which keeps the call monitors connected. */
export const getServiceStateStore = defineSingleton(() =>
  createStore<ServiceState>(() => 'stopped'),
);

const getServiceLock = defineSingleton(() => pLimit(1));

async function startOrStopService(app: AppContext, state: ServiceState): Promise<ServiceState> {
  const { device, foregroundService, lifecycle } = app.platform;
  const defaultRouter = app.routers.getState().find(({ isDefault }) => isDefault);
  const isEnabled =
    device.operatingSystem === 'android' && app.preferences.getState().monitorInBackground;

  if (!isEnabled || !defaultRouter) {
    if (state !== 'stopped') {
      await foregroundService.stop();
    }
    return 'stopped';
  }
  if (lifecycle.isForeground()) {
    await foregroundService.start(createMonitorNotification(app, defaultRouter.id));
    return 'running';
  }
  return state;
}

/** Makes the service follow its setting. After a reboot, it starts when the app is next opened. */
export function syncForegroundService(app: AppContext): Promise<void> {
  const store = getServiceStateStore(app);
  const runExclusively = getServiceLock(app);
  return runExclusively(async () => {
    store.setState(await startOrStopService(app, store.getState()).catch(() => 'failed' as const));
  });
}

import { ignoreFailure } from '../domain/errors';
import type { Platform } from '../domain/platform/platform';
import type { AppContext } from './app-context';
import { initializeApp } from './initialize-app';
import { runBackgroundTask } from './services/app/background-task.service';
import { subscribeToLinks } from './services/app/links.service';
import { superviseCallMonitors } from './services/call-monitor/monitor-supervisor';
import { startNotifications } from './services/notifications/notifications.service';
import { getPollingPushChannel } from './services/notifications/polling-push-channel';
import { getHomeScreenPublisher } from './services/widgets/home-screen-publisher';

export type AppLoader = () => Promise<AppContext>;

/** Starts what runs for the lifetime of the process, with or without a screen. */
export function startServices(app: AppContext): void {
  void startNotifications(app, getPollingPushChannel(app));
  superviseCallMonitors(app);
  getHomeScreenPublisher(app).start();
  // The permissions screen shows when the system refuses background tasks.
  void ignoreFailure(app.platform.scheduler.schedule(signal => runBackgroundTask(app, signal)));
}

/** Returns the loader that all entry points of a process share. It tries again after a failure. */
export function createAppLoader(platform: Platform): AppLoader {
  let appPromise: Promise<AppContext> | undefined;

  async function startApp(): Promise<AppContext> {
    try {
      const app = await initializeApp(platform);
      startServices(app);
      return app;
    } catch (error) {
      appPromise = undefined;
      throw error;
    }
  }

  const loadApp = () => (appPromise ??= startApp());
  subscribeToLinks(platform, loadApp);
  return loadApp;
}

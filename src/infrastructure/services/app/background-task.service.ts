import { ignoreFailure } from '../../../domain/errors';
import type { AppContext } from '../../app-context';
import { getPollingPushChannel } from '../notifications/polling-push-channel';
import { recordTemperatureHistoryIfDue } from '../smart-home/temperature-history.service';
import { getHomeScreenPublisher } from '../widgets/home-screen-publisher';
import { refreshWidgetData } from '../widgets/widgets.service';

type RouterTask = (app: AppContext, routerId: string) => Promise<void>;

/** These run in order after a router's poll has succeeded, outside the poll's request budget. */
const FOLLOW_UP_TASKS: RouterTask[] = [refreshWidgetData, recordTemperatureHistoryIfDue];

async function runRouterTasks(app: AppContext, routerId: string, signal: AbortSignal) {
  const { lifecycle } = app.platform;
  const connection = app.connections.getConnection(routerId);
  // Android can pause the timers that would end a request. A visible app keeps its requests.
  const abortRequests = () => !lifecycle.isForeground() && connection.reset();
  signal.addEventListener('abort', abortRequests);
  try {
    await getPollingPushChannel(app).pollRouter(routerId);
    for (const runTask of FOLLOW_UP_TASKS) {
      if (!signal.aborted) {
        await ignoreFailure(runTask(app, routerId));
      }
    }
  } finally {
    signal.removeEventListener('abort', abortRequests);
    if (!lifecycle.isForeground()) {
      connection.suspend();
    }
  }
}

/** What the system runs every 15 minutes. Routers run in parallel, so none delays another. */
export async function runBackgroundTask(app: AppContext, signal: AbortSignal): Promise<void> {
  await Promise.allSettled(app.routers.getState().map(({ id }) => runRouterTasks(app, id, signal)));
  // The system can suspend the process as soon as this task settles.
  await getHomeScreenPublisher(app).publishChanges();
}

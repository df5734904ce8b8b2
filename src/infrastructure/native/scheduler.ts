import notifee from '@notifee/react-native';
import { AppState, Linking, Platform } from 'react-native';
import BackgroundFetch, { type HeadlessEvent } from 'react-native-background-fetch';
import type { BackgroundScheduler, BackgroundTask } from '../../domain/platform/scheduler';

const FETCH_CONFIG = {
  minimumFetchInterval: 15,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

const isAndroid = Platform.OS === 'android';

let runningTask: AbortController | undefined;

async function handleFetchEvent({ taskId, timeout }: HeadlessEvent, task: BackgroundTask) {
  try {
    if (timeout) {
      runningTask?.abort();
    } else {
      runningTask = new AbortController();
      await task(runningTask.signal);
    }
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

function waitForActiveState(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Android runs this task in place of the scheduled one while the app has no window. */
export function registerHeadlessTask(task: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(event => handleFetchEvent(event, task));
}

export const nativeScheduler: BackgroundScheduler = {
  async schedule(task) {
    // On Android, `configure` cancels the job that started a headless process.
    if (isAndroid && AppState.currentState !== 'active') {
      await waitForActiveState();
    }
    await BackgroundFetch.configure(
      FETCH_CONFIG,
      taskId => void handleFetchEvent({ taskId, timeout: false }, task),
      taskId => void handleFetchEvent({ taskId, timeout: true }, task),
    );
  },

  isRestricted: async () =>
    isAndroid
      ? notifee.isBatteryOptimizationEnabled()
      : (await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE,

  openRestrictionSettings: () =>
    isAndroid ? notifee.openBatteryOptimizationSettings() : Linking.openSettings(),
};

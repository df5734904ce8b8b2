import type { MonitorStatus } from '../../src/domain/call-monitor/monitor-event';
import type { Settings } from '../../src/domain/settings';
import { callsQuery } from '../../src/infrastructure/queries/calls.query';
import { regionQuery } from '../../src/infrastructure/queries/region.query';
import { updateSettings } from '../../src/infrastructure/services/app/settings.service';
import { getCallMonitor } from '../../src/infrastructure/services/call-monitor/call-monitor';
import { startServices } from '../../src/infrastructure/start-app';
import { addCleanup } from './cleanup';
import { launchApp, startTestApp, type TestApp } from './test-app';
import { waitUntil } from './wait-until';

type AppOptions = Parameters<typeof startTestApp>[0] & { settings?: Partial<Settings> };

/** Waits for the status, and for `connected` also until the router has accepted the socket. */
export function waitForMonitorStatus(
  { app, router, routerId }: Pick<TestApp, 'app' | 'router' | 'routerId'>,
  status: MonitorStatus,
): Promise<void> {
  return waitUntil(
    () =>
      getCallMonitor(app, routerId).state.getState().status === status &&
      router.callMonitor.server.clientCount === (status === 'connected' ? 1 : 0),
  );
}

/** The app after its first sync, with its services running and its call monitor connected. */
export async function startMonitoringApp({ settings = {}, ...options }: AppOptions = {}) {
  const context = await startTestApp(options);
  const { app, routerId } = context;
  addCleanup(() => updateSettings(app, { monitorInBackground: false }));
  await updateSettings(app, settings);
  startServices(app);
  await callsQuery.fetch(app, routerId);
  await regionQuery.fetch(app, routerId);
  await waitForMonitorStatus(context, 'connected');
  context.router.requests.clear();
  return { ...context, monitor: getCallMonitor(app, routerId) };
}

/** Starts a process in the background, as the system does for a poll. No screen is rendered. */
export async function launchHeadless(phone: TestApp['phone']) {
  const context = await launchApp(phone);
  context.platform.lifecycle.setForeground(false);
  startServices(context.app);
  return context;
}

/** A headless process after its first poll. */
export async function startPollingApp({ settings = {}, ...options }: AppOptions = {}) {
  const setup = await startTestApp(options);
  await updateSettings(setup.app, settings);
  await regionQuery.fetch(setup.app, setup.routerId);
  const context = { ...setup, ...(await launchHeadless(setup.phone)) };
  await context.platform.scheduler.runTask();
  context.router.requests.clear();
  return context;
}

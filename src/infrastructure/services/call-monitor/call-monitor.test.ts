import { KNOWN_PARTIES } from '../../../../dev/fake-router/sample-household';
import { addCleanup } from '../../../../dev/testing/cleanup';
import { startMonitoringApp, waitForMonitorStatus } from '../../../../dev/testing/running-app';
import { startTestApp, type TestApp } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import { getCallHistoryStore } from '../../../data/store/call-history.store';
import { startServices } from '../../start-app';
import { deleteRouter, updateRouter } from '../routers/routers.service';
import { getCallMonitor } from './call-monitor';

const { anna } = KNOWN_PARTIES;

function getNewestCall({ app, routerId }: TestApp) {
  return getCallHistoryStore(app.storage, routerId).getState().entries[0];
}

/** Sockets and `waitUntil` keep running in real time. */
function enableFakeTimeouts(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'] });
  addCleanup(() => jest.useRealTimers());
}

describe('connecting', () => {
  test('sends no request to connect', async () => {
    const context = await startTestApp();

    startServices(context.app);
    await waitForMonitorStatus(context, 'connected');

    expect(context.router.requests.entries).toEqual([]);
  });

  test.each([false, true])('connects over a VPN with hasRemoteAccess %s', async hasRemoteAccess => {
    const { app, network, routerId } = await startTestApp({ hasRemoteAccess });
    const monitor = getCallMonitor(app, routerId);
    network.moveTo('vpn');

    startServices(app);
    await monitor.reconnect();

    expect(monitor.state.getState().status).toBe('connected');
  });

  test('is unreachable away from home, also with remote access', async () => {
    const { monitor, network } = await startMonitoringApp({ hasRemoteAccess: true });

    network.moveTo('away');
    await monitor.reconnect();

    expect(monitor.state.getState().status).toBe('unreachable');
  });

  test('does not contact the port of a host with an unknown certificate', async () => {
    const context = await startTestApp();
    await context.router.changeCertificate();

    startServices(context.app);
    await waitForMonitorStatus(context, 'unreachable');

    expect(context.router.callMonitor.server.attemptCount).toBe(0);
  });
});

describe('reconnecting', () => {
  async function recoverFromSilenceAndTwoRefusals() {
    enableFakeTimeouts();
    const context = await startMonitoringApp();
    const { server } = context.router.callMonitor;
    const startTime = Date.now();
    const updates: string[] = [];
    context.monitor.state.subscribe(({ status }) =>
      updates.push(`${Date.now() - startTime} ${status}`),
    );
    server.silenceClients();
    server.remainingRefusalCount = 2;
    context.router.calls.add({ type: 'missed', number: '03023125177' });

    jest.advanceTimersByTime(180_000);
    await waitUntil(() => updates.length === 1);
    jest.advanceTimersToNextTimer();
    await waitUntil(() => updates.length === 2);
    jest.advanceTimersToNextTimer();
    await waitUntil(() => updates.length === 4);
    return { ...context, updates };
  }

  test('replaces a silent socket with backoff, and never reports a closed port', async () => {
    const { updates } = await recoverFromSilenceAndTwoRefusals();

    expect([...new Set(updates)]).toEqual([
      '180000 connecting',
      '181000 connecting',
      '183000 connected',
    ]);
  });

  test('refetches the call list after a silent socket', async () => {
    const context = await recoverFromSilenceAndTwoRefusals();

    expect(getNewestCall(context)?.number).toBe('03023125177');
  });

  test('reports a closed port once the refusals have lasted two minutes', async () => {
    enableFakeTimeouts();
    const context = await startMonitoringApp();
    const startTime = Date.now();
    const skipBackoff = () => setImmediate(() => jest.advanceTimersToNextTimer());
    addCleanup(
      context.monitor.state.subscribe(({ status }) => status === 'connecting' && skipBackoff()),
    );

    context.router.callMonitor.server.setEnabled(false);
    await waitForMonitorStatus(context, 'portClosed');

    expect(Date.now() - startTime).toBe(121_000);
  });

  test('replaces its socket when the router returns from a long outage', async () => {
    enableFakeTimeouts();
    const context = await startMonitoringApp();
    const { server } = context.router.callMonitor;
    server.silenceClients();
    await updateRouter(context.app, context.routerId, { restartEndsAt: Date.now() + 60_000 });

    jest.advanceTimersByTime(60_000);
    await waitForMonitorStatus(context, 'connected');

    expect(server.attemptCount).toBe(2);
  });

  test('keeps a call that is still in progress after a reconnection', async () => {
    const { monitor, platform, router } = await startMonitoringApp();
    const endedCall = router.callMonitor.startOutgoingCall(KNOWN_PARTIES.grandma);
    router.callMonitor.answerCall(endedCall);
    router.callMonitor.answerCall(router.callMonitor.startIncomingCall(anna));
    await waitUntil(() => monitor.state.getState().feed.length === 4);

    platform.lifecycle.setForeground(false);
    router.callMonitor.hangUp(endedCall);
    platform.lifecycle.setForeground(true);
    await waitUntil(() => monitor.state.getState().calls.length < 2);

    expect(monitor.state.getState().calls).toMatchObject([{ number: '01713920042' }]);
  });
});

test('refreshes the call list when a call ends', async () => {
  const context = await startMonitoringApp();

  context.router.callMonitor.hangUp(
    context.router.callMonitor.startIncomingCall({ number: '03023125177' }),
  );
  await waitUntil(() => getNewestCall(context)?.number === '03023125177');

  expect(getNewestCall(context)?.type).toBe('missed');
});

describe('stopping', () => {
  test('closes its socket and leaves no timer in the background', async () => {
    enableFakeTimeouts();
    const { platform, router } = await startMonitoringApp();

    platform.lifecycle.setForeground(false);
    await waitUntil(() => router.callMonitor.server.clientCount === 0);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('closes its socket and leaves no timer when its router is deleted', async () => {
    enableFakeTimeouts();
    const { app, router, routerId } = await startMonitoringApp();

    await deleteRouter(app, routerId);
    await waitUntil(() => router.callMonitor.server.clientCount === 0);

    expect(jest.getTimerCount()).toBe(0);
  });
});

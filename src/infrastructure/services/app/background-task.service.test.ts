import { KNOWN_PARTIES } from '../../../../dev/fake-router/sample-household';
import type { FakePlatform } from '../../../../dev/fakes/fake-platform';
import { SAMPLE_LOGIN } from '../../../../dev/sample-login';
import {
  launchHeadless,
  startMonitoringApp,
  startPollingApp,
} from '../../../../dev/testing/running-app';
import { addSecondRouter } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import { callsQuery } from '../../queries/calls.query';
import { smartDevicesQuery } from '../../queries/smart-devices.query';
import { changeLogin } from '../routers/routers.service';

const { anna, arne } = KNOWN_PARTIES;

/** The titles of all alerts of this process, also of those that were replaced since. */
function listAlertTitles({ activity }: FakePlatform): (string | undefined)[] {
  return activity.listTexts('notification').map(text => text.split(':')[0]);
}

describe('new events', () => {
  test('raises no notification for the first sync', async () => {
    const { platform } = await startPollingApp();

    expect(listAlertTitles(platform)).toEqual([]);
  });

  test('notifies from a new process with no React tree mounted', async () => {
    const { phone, router } = await startPollingApp();
    router.calls.add({ type: 'missed', ...arne, date: new Date(2099, 0, 1, 9, 41) });

    const { platform } = await launchHeadless(phone);
    await platform.scheduler.runTask();

    expect(platform.activity.listTexts('notification')).toEqual([
      'Missed call: Arne Krüger · 09:41',
    ]);
  });

  test('raises one notification for each missed call, voicemail and fax, oldest first', async () => {
    const { platform, router } = await startPollingApp();
    router.calls.add({ type: 'missed', ...arne });
    router.voicemail.addMessage(anna);
    router.fax.receiveFax();

    await platform.scheduler.runTask();

    expect(listAlertTitles(platform)).toEqual(['Missed call', 'New voicemail', 'New fax']);
  });

  test.each(['outgoing', 'rejected', 'activeIncoming'] as const)(
    'ignores a call of type %s',
    async type => {
      const { platform, router } = await startPollingApp({
        settings: { notifyAnsweredCalls: true },
      });
      router.calls.add({ type, ...arne });

      await platform.scheduler.runTask();

      expect(listAlertTitles(platform)).toEqual([]);
    },
  );

  test('notifies for an active call once it is finished, after a newer call', async () => {
    const { platform, router } = await startPollingApp({ settings: { notifyAnsweredCalls: true } });
    const activeCall = router.calls.add({ type: 'activeIncoming', ...anna });
    router.calls.add({ type: 'missed', ...arne });
    await platform.scheduler.runTask();

    activeCall.type = 'incoming';
    await platform.scheduler.runTask();

    expect(listAlertTitles(platform)).toEqual(['Missed call', 'Answered call']);
  });

  test('notifies after the ids have restarted', async () => {
    const { platform, router } = await startPollingApp();
    router.calls.clear();
    router.calls.add({ type: 'missed', ...arne });

    await platform.scheduler.runTask();

    expect(listAlertTitles(platform)).toEqual(['Missed call']);
  });

  test('notifies away from home through remote access', async () => {
    const { network, platform, router } = await startPollingApp({ hasRemoteAccess: true });
    network.moveTo('away');
    router.calls.add({ type: 'missed', ...arne });

    await platform.scheduler.runTask();

    expect(listAlertTitles(platform)).toEqual(['Missed call']);
  });
});

describe('a voicemail that appears after its call', () => {
  async function pollBeforeAndAfterRecording() {
    const { platform, router } = await startPollingApp();
    const call = router.calls.add({ type: 'incoming', port: 40, ...anna });
    await platform.scheduler.runTask();
    call.path = '/download.lua?path=/data/tam/rec/rec.0.009';
    await platform.scheduler.runTask();
    return platform;
  }

  test('alerts again', async () => {
    const platform = await pollBeforeAndAfterRecording();

    expect(listAlertTitles(platform)).toEqual(['Missed call', 'New voicemail']);
  });

  test('replaces the notification of the call', async () => {
    const platform = await pollBeforeAndAfterRecording();

    expect(platform.notifier.listDisplayed()).toMatchObject([{ title: 'New voicemail' }]);
  });
});

describe('exactly once', () => {
  test('does not repeat a notification after a relaunch', async () => {
    const { phone, platform, router } = await startPollingApp();
    router.calls.add({ type: 'missed', ...arne });
    await platform.scheduler.runTask();

    const relaunch = await launchHeadless(phone);
    await relaunch.platform.scheduler.runTask();

    expect(listAlertTitles(relaunch.platform)).toEqual([]);
  });

  test('notifies once when the monitor, a refresh and two polls overlap', async () => {
    const { app, monitor, platform, router, routerId } = await startMonitoringApp();
    router.faults.latencyMs = 20;

    router.callMonitor.hangUp(router.callMonitor.startIncomingCall(arne));
    await Promise.all([
      waitUntil(() => monitor.state.getState().feed.length === 2),
      callsQuery.fetch(app, routerId),
      platform.scheduler.runTask(),
    ]);
    await platform.scheduler.runTask();

    expect(listAlertTitles(platform)).toEqual(['Missed call']);
  });

  test('does not notify later for a call that arrived while its setting was off', async () => {
    const { app, platform, router } = await startPollingApp({ settings: { notifyCalls: false } });
    router.calls.add({ type: 'missed', ...arne });
    await platform.scheduler.runTask();

    await app.preferences.update(settings => ({ ...settings, notifyCalls: true }));
    await platform.scheduler.runTask();

    expect(listAlertTitles(platform)).toEqual([]);
  });

  test('repeats a notification that the system failed to display', async () => {
    const { platform, router } = await startPollingApp();
    router.calls.add({ type: 'missed', ...arne });
    platform.notifier.failure = new Error('Notification service is unavailable');
    await platform.scheduler.runTask();

    platform.notifier.failure = undefined;
    await platform.scheduler.runTask();

    expect(listAlertTitles(platform)).toEqual(['Missed call']);
  });

  test.each([
    'reset',
    'lostReply',
    'truncatedBody',
    'oversizedBody',
    'unexpectedDocument',
  ] as const)('notifies once after a poll that failed with %s', async fault => {
    const { platform, router } = await startPollingApp();
    router.calls.add({ type: 'missed', ...arne });
    router.faults.inject('/calllist.lua', fault);
    await platform.scheduler.runTask();

    router.faults.clear();
    await platform.scheduler.runTask();

    expect(listAlertTitles(platform)).toEqual(['Missed call']);
  });
});

describe('connection problems', () => {
  test('a silent router does not delay the notification of another', async () => {
    const context = await startPollingApp();
    const { app, platform, router, routerId } = context;
    const second = await addSecondRouter(context);
    await platform.scheduler.runTask();
    router.faults.inject('*', 'silence');
    second.router.calls.add({ type: 'missed', ...arne });

    void platform.scheduler.runTask();
    await waitUntil(() => listAlertTitles(platform).length === 1);

    expect(app.queryClient.isFetching({ queryKey: [routerId] })).toBe(1);
  });

  test('ends a silent request when the system aborts the task', async () => {
    const { app, platform, router, routerId } = await startPollingApp();
    const controller = new AbortController();
    router.faults.inject('*', 'silence');
    const task = platform.scheduler.runTask(controller.signal);
    await waitUntil(() => router.requests.entries.length > 0);

    controller.abort();
    await task;

    // A request that had run into its own timeout would have left the status `offline`.
    expect(app.connections.getConnection(routerId).state.getState().status).toBe('connecting');
  });

  test('raises no notification for an unreachable router', async () => {
    const { network, platform } = await startPollingApp();
    network.moveTo('away');

    await platform.scheduler.runTask();

    expect(listAlertTitles(platform)).toEqual([]);
  });

  test('raises one notification for a changed certificate, across a relaunch', async () => {
    const { phone, platform, router } = await startPollingApp();
    await router.changeCertificate();

    await platform.scheduler.runTask();
    const relaunch = await launchHeadless(phone);
    await relaunch.platform.scheduler.runTask();

    expect([platform, relaunch.platform].flatMap(listAlertTitles)).toEqual([
      'Check your router’s certificate',
    ]);
  });

  test('raises one notification for a rejected password', async () => {
    const { platform, router } = await startPollingApp();
    router.accounts.owner.password = 'changed';

    await platform.scheduler.runTask();
    await platform.scheduler.runTask();

    expect(listAlertTitles(platform)).toEqual(['Sign in to your router']);
  });

  test('removes that notification after the next successful sync', async () => {
    const { app, platform, router, routerId } = await startPollingApp();
    router.accounts.owner.password = 'changed';
    await platform.scheduler.runTask();

    await changeLogin(app, routerId, { ...SAMPLE_LOGIN, password: 'changed' });
    await platform.scheduler.runTask();

    expect(platform.notifier.listDisplayed()).toEqual([]);
  });
});

describe('requests', () => {
  test('sends three for a poll with nothing new in a new process', async () => {
    const { phone, router } = await startPollingApp();
    const { platform } = await launchHeadless(phone);

    await platform.scheduler.runTask();

    expect(router.requests.entries.map(({ name }) => name)).toEqual([
      'GetCallList',
      'GetCallList',
      '/calllist.lua',
    ]);
  });

  test('records temperatures after the poll', async () => {
    const { app, platform, router, routerId } = await startPollingApp();
    await smartDevicesQuery.fetch(app, routerId);

    await platform.scheduler.runTask();

    expect(router.requests.entries.at(-1)?.name).toBe('getbasicdevicestats');
  });
});

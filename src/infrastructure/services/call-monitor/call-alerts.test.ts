import { KNOWN_PARTIES, UNKNOWN_NUMBERS } from '../../../../dev/fake-router/sample-household';
import {
  launchHeadless,
  startMonitoringApp,
  waitForMonitorStatus,
} from '../../../../dev/testing/running-app';
import { addSecondRouter, startTestApp, type TestApp } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import { blockListQuery } from '../../queries/block-list.query';
import { updateSettings } from '../app/settings.service';
import { deleteRouter } from '../routers/routers.service';
import { syncForegroundService } from './background-monitor';
import { getCallAlertStore, type CallAlert } from './call-alerts';

const { anna } = KNOWN_PARTIES;
const VOICE_ON = { settings: { voiceAnnounce: true } };

async function waitForActivities({ platform }: TestApp, kind: string): Promise<string[]> {
  await waitUntil(() => platform.activity.listTexts(kind).length > 0);
  return platform.activity.listTexts(kind);
}

function recordAlerts({ app }: TestApp): CallAlert[] {
  const recordedAlerts: CallAlert[] = [];
  getCallAlertStore(app).subscribe(alerts => recordedAlerts.push(...alerts));
  return recordedAlerts;
}

describe('speech', () => {
  test.each([
    ['a contact', anna.number, 'en: Call from Anna Weber'],
    ['a landline number', UNKNOWN_NUMBERS.hamburg, 'en: Call from a number in Hamburg'],
    ['a mobile number', UNKNOWN_NUMBERS.mobile, 'en: Call from an unknown number'],
    ['a withheld number', '', 'en: Call from a withheld number'],
  ])('announces %s', async (_description, number, expectedText) => {
    const context = await startMonitoringApp(VOICE_ON);

    context.router.callMonitor.startIncomingCall({ number });

    expect(await waitForActivities(context, 'speech')).toEqual([expectedText]);
  });

  test('speaks in the language of the app', async () => {
    const context = await startMonitoringApp({ settings: { voiceAnnounce: true, language: 'de' } });

    context.router.callMonitor.startIncomingCall(anna);

    expect(await waitForActivities(context, 'speech')).toEqual(['de: Anruf von Anna Weber']);
  });

  test('fetches the phone book for a caller without a cached name', async () => {
    const context = await startMonitoringApp({
      settings: { voiceAnnounce: true, lookupEnabled: false },
    });

    context.router.callMonitor.startIncomingCall(anna);

    expect(await waitForActivities(context, 'speech')).toEqual(['en: Call from Anna Weber']);
  });

  test('is silent by default', async () => {
    const { app, platform, router } = await startMonitoringApp();

    router.callMonitor.startIncomingCall(anna);
    await waitUntil(() => getCallAlertStore(app).getState().length > 0);

    expect(platform.activity.listTexts('speech')).toEqual([]);
  });

  test('stops when the call is answered', async () => {
    const context = await startMonitoringApp(VOICE_ON);
    context.router.callMonitor.startIncomingCall(anna);
    await waitForActivities(context, 'speech');

    context.router.callMonitor.answerCall();

    expect(await waitForActivities(context, 'speech control')).toEqual(['stop']);
  });
});

describe('blocked callers', () => {
  test('raises no speech and no banner for RING and DISCONNECT in one chunk', async () => {
    const context = await startMonitoringApp(VOICE_ON);
    const alerts = recordAlerts(context);

    context.router.callMonitor.server.sendText(
      '08.01.27 09:38:00;RING;0;06990009456;23125900;SIP0;\r\n08.01.27 09:38:00;DISCONNECT;0;0;\r\n',
    );
    await waitUntil(() => context.monitor.state.getState().feed.length === 2);

    expect([...alerts, ...context.platform.activity.listTexts('speech')]).toEqual([]);
  });

  test('raises no alert for a number in the cached block list', async () => {
    const context = await startMonitoringApp(VOICE_ON);
    await blockListQuery.fetch(context.app, context.routerId);
    const alerts = recordAlerts(context);

    context.router.callMonitor.startIncomingCall({ number: UNKNOWN_NUMBERS.advertiser });
    await waitUntil(() => context.monitor.state.getState().calls.length === 1);

    expect(alerts).toEqual([]);
  });

  test('does not announce a number that the fetched block list contains', async () => {
    const context = await startMonitoringApp(VOICE_ON);

    context.router.callMonitor.startIncomingCall({ number: UNKNOWN_NUMBERS.advertiser });
    await waitForActivities(context, 'speech control');

    expect(context.platform.activity.listTexts('speech')).toEqual([]);
  });
});

test('alerts for a router that is not the active one', async () => {
  const context = await startMonitoringApp();
  const alerts = recordAlerts(context);
  const second = await addSecondRouter(context);
  await waitForMonitorStatus({ ...context, ...second }, 'connected');

  second.router.callMonitor.startIncomingCall(anna);
  await waitUntil(() => alerts.length > 0);

  expect(alerts[0]?.routerId).toBe(second.routerId);
});

describe('background monitor', () => {
  const SERVICE_ON = { settings: { monitorInBackground: true } };

  async function ringInBackground() {
    const context = await startMonitoringApp(SERVICE_ON);
    context.platform.lifecycle.setForeground(false);
    context.router.callMonitor.startIncomingCall(anna);
    await waitForActivities(context, 'notification');
    return context;
  }

  test('notifies while the landline rings', async () => {
    const { platform } = await ringInBackground();

    expect(platform.activity.listTexts('notification')).toEqual(['Ringing at home: Anna Weber']);
  });

  test('leaves only the missed call displayed after the ringing ends', async () => {
    const { platform, router } = await ringInBackground();

    router.callMonitor.hangUp();
    await waitUntil(() => platform.activity.listTexts('notification').length === 2);

    expect(platform.notifier.listDisplayed()).toMatchObject([{ title: 'Missed call' }]);
  });

  test.each([
    ['by default', {}],
    ['on iOS', { ...SERVICE_ON, device: { operatingSystem: 'ios' } }],
  ] as const)('does not start the service %s', async (_description, options) => {
    const { platform } = await startMonitoringApp(options);

    expect(platform.activity.listTexts('foreground service')).toEqual([]);
  });

  test('does not start the service from a headless process', async () => {
    const { app, phone } = await startTestApp();
    await updateSettings(app, { monitorInBackground: true });

    const headless = await launchHeadless(phone);
    await syncForegroundService(headless.app);

    expect(headless.platform.activity.listTexts('foreground service')).toEqual([]);
  });

  test('updates the notification of the service to a new language', async () => {
    const { app, platform } = await startMonitoringApp(SERVICE_ON);

    await updateSettings(app, { language: 'de' });
    await syncForegroundService(app);

    expect(platform.foregroundService.notification?.title).toBe('Live-Anrufe sind an');
  });

  test('stops the service when the last router is deleted', async () => {
    const { app, platform, routerId } = await startMonitoringApp(SERVICE_ON);

    await deleteRouter(app, routerId);
    await waitUntil(() => !platform.foregroundService.notification);

    expect(platform.activity.listTexts('foreground service')).toEqual(['started', 'stopped']);
  });
});

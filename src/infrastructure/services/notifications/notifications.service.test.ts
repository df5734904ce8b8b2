import { KNOWN_PARTIES, UNKNOWN_NUMBERS } from '../../../../dev/fake-router/sample-household';
import { FakePushChannel } from '../../../../dev/fakes/fake-push-channel';
import { createCall } from '../../../../dev/testing/create-call';
import { addSecondRouter, startTestApp } from '../../../../dev/testing/test-app';
import type { CallEntry } from '../../../domain/calls/call';
import type { CallEventKind } from '../../../domain/notifications/delivery-log';
import type { Settings } from '../../../domain/settings';
import { regionQuery } from '../../queries/region.query';
import { updateSettings } from '../app/settings.service';
import { startNotifications } from './notifications.service';

async function startWithFakeChannel(settings: Partial<Settings> = {}) {
  const context = await startTestApp();
  const { app, platform, routerId } = context;
  const channel = new FakePushChannel();
  await updateSettings(app, settings);
  await startNotifications(app, channel);

  /** Returns the notifications that are displayed afterwards. */
  async function emitCall(eventKinds: CallEventKind[], fields?: Partial<CallEntry>) {
    await channel.emit({ type: 'call', eventKinds, call: createCall({ routerId, ...fields }) });
    return platform.notifier.listDisplayed();
  }
  return { ...context, emitCall };
}

test.each<[CallEventKind[], Partial<Settings>, string[]]>([
  [['missedCall'], {}, ['missedCall']],
  [['missedCall'], { notifyCalls: false }, []],
  [['answeredCall'], {}, []],
  [['answeredCall'], { notifyAnsweredCalls: true }, ['answeredCall']],
  [['answeredCall'], { notifyAnsweredCalls: true, notifyCalls: false }, []],
  [['voicemail', 'missedCall'], {}, ['voicemail']],
  [['voicemail', 'missedCall'], { notifyCalls: false }, ['voicemail']],
  [['voicemail', 'missedCall'], { notifyVoicemail: false }, ['missedCall']],
  [['voicemail'], { notifyVoicemail: false }, []],
  [['fax'], { notifyCalls: false }, ['fax']],
  [['fax'], { notifyFax: false }, []],
])('%j with the settings %j uses the channels %j', async (eventKinds, settings, expectedIds) => {
  const { emitCall } = await startWithFakeChannel(settings);

  const notifications = await emitCall(eventKinds);

  expect(notifications.map(({ channel }) => channel.id)).toEqual(expectedIds);
});

test.each([
  [KNOWN_PARTIES.bakery, 'Bäckerei Groß & Söhne · 09:12'],
  [{ number: UNKNOWN_NUMBERS.hamburg }, '040 66969123 · Hamburg · 09:12'],
  [{ number: '' }, 'Withheld number · 09:12'],
])('describes the caller %j', async (party, expectedBody) => {
  const { app, emitCall, routerId } = await startWithFakeChannel();
  await regionQuery.fetch(app, routerId);

  expect(await emitCall(['missedCall'], party)).toMatchObject([{ body: expectedBody }]);
});

test('names the router when there are several', async () => {
  const context = await startWithFakeChannel();
  await addSecondRouter(context);

  expect(await context.emitCall(['missedCall'], KNOWN_PARTIES.anna)).toMatchObject([
    { body: 'Anna Weber · Home · 09:12' },
  ]);
});

test('uses the language of the app', async () => {
  const { emitCall } = await startWithFakeChannel({ language: 'de' });

  expect(await emitCall(['missedCall'])).toMatchObject([
    { title: 'Verpasster Anruf', channel: { name: 'Verpasste Anrufe' } },
  ]);
});

test.each<[CallEventKind, Partial<CallEntry>, string]>([
  ['missedCall', { number: '03023125104' }, 'caller/03023125104'],
  ['missedCall', { number: '' }, 'calls'],
  ['voicemail', { voicemailId: 'message-1' }, 'voicemail/message-1'],
  ['fax', { faxId: 'fax-1' }, 'fax/fax-1'],
])('links a %s with %j to %s', async (eventKind, fields, expectedPath) => {
  const { emitCall, routerId } = await startWithFakeChannel();

  expect(await emitCall([eventKind], fields)).toMatchObject([
    { url: `boxline://routers/${routerId}/${expectedPath}` },
  ]);
});

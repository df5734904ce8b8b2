import { launchApp, startTestApp } from '../../../dev/testing/test-app';
import { getCallHistoryStore } from '../../data/store/call-history.store';
import { findCallVoicemail } from '../../domain/voicemail/voicemail';
import { deleteRouter } from '../services/routers/routers.service';
import { callsQuery } from './calls.query';
import {
  deleteVoicemail,
  loadRecording,
  setMachineEnabled,
  setVoicemailsHeard,
  shareVoicemail,
  voicemailQuery,
} from './voicemail.query';

const OLD_MESSAGE = { number: '01713920042', date: new Date(2026, 2, 4, 9, 12), durationSec: 1 };
const NEW_MESSAGE = { ...OLD_MESSAGE, date: new Date(2026, 2, 5, 18, 30) };

/** The router has one unheard message, and the app has fetched it. */
async function startWithMessage(options?: Parameters<typeof startTestApp>[0]) {
  const context = await startTestApp(options);
  const { app, router, routerId } = context;
  router.calls.clear();
  router.voicemail.clear();
  router.voicemail.addMessage(OLD_MESSAGE);
  const { messages } = await voicemailQuery.fetch(app, routerId);
  router.requests.clear();
  return {
    ...context,
    message: messages[0]!,
    getMailbox: () => voicemailQuery.getData(app, routerId)!,
    reuseIndex: () => {
      router.voicemail.clear();
      router.voicemail.addMessage(NEW_MESSAGE);
    },
  };
}

describe('refresh', () => {
  test.each(['truncatedBody', 'unexpectedDocument'] as const)(
    'keeps the cached messages after the fault %s',
    async fault => {
      const { app, router, routerId, getMailbox } = await startWithMessage();
      router.faults.inject('/tamcalllist.lua', fault);

      await expect(voicemailQuery.fetch(app, routerId)).rejects.toMatchObject({
        code: 'unexpectedReply',
      });
      expect(getMailbox().messages).toHaveLength(1);
    },
  );

  test('removes the audio of a message that was deleted elsewhere', async () => {
    const { app, router, routerId, phone, message } = await startWithMessage();
    await loadRecording(app, routerId, message);
    router.voicemail.clear();

    await voicemailQuery.fetch(app, routerId);

    expect(phone.files.contents.size).toBe(0);
  });
});

describe('writes', () => {
  test('switches one machine', async () => {
    const { app, router, routerId, getMailbox } = await startWithMessage();

    await setMachineEnabled(app, routerId, { index: 1, enabled: true });

    expect(router.voicemail.machines[1]?.isEnabled).toBe(true);
    expect(getMailbox().machines).toMatchObject([{ enabled: true }, { enabled: true }]);
  });

  test('keeps the switch when the router refuses', async () => {
    const { app, router, routerId, getMailbox } = await startWithMessage();
    router.faults.inject('SetEnable', { soapFault: 820 });

    const write = setMachineEnabled(app, routerId, { index: 0, enabled: false });

    await expect(write).rejects.toMatchObject({ code: 'routerRefused' });
    expect(getMailbox().machines[0]?.enabled).toBe(true);
  });

  test.each([
    { heard: true, expected: [false, false, false, false] },
    { heard: false, expected: [true, true, true, true] },
  ])('sets heard to $heard across machines', async ({ heard, expected }) => {
    const { app, router, routerId } = await startTestApp();
    const { messages } = await voicemailQuery.fetch(app, routerId);

    await setVoicemailsHeard(app, routerId, { messages, heard });

    expect(router.voicemail.messages.map(message => message.isNew)).toEqual(expected);
  });

  test('deletes by message index and not by list position', async () => {
    const { app, router, routerId, message } = await startWithMessage();
    router.voicemail.addMessage(NEW_MESSAGE);

    await deleteVoicemail(app, routerId, message);

    expect(router.voicemail.messages).toMatchObject([{ index: 1 }]);
  });

  test('deleting removes the message and its audio from the phone', async () => {
    const { app, routerId, phone, message, getMailbox } = await startWithMessage();
    await loadRecording(app, routerId, message);

    await deleteVoicemail(app, routerId, message);

    expect([getMailbox().messages.length, phone.files.contents.size]).toEqual([0, 0]);
  });

  test('does not repeat a deletion whose reply was lost', async () => {
    const { app, router, routerId, message } = await startWithMessage();
    router.faults.inject('DeleteMessage', 'lostReply');

    await expect(deleteVoicemail(app, routerId, message)).rejects.toMatchObject({
      code: 'outcomeUnknown',
    });
    expect(router.requests.findByName('DeleteMessage')).toHaveLength(1);
  });
});

describe('when a newer message reuses the index and the path', () => {
  test('only the newer call has a message', async () => {
    const { app, routerId, reuseIndex } = await startWithMessage();
    reuseIndex();

    await callsQuery.fetch(app, routerId);
    const { messages } = await voicemailQuery.fetch(app, routerId);

    const calls = getCallHistoryStore(app.storage, routerId).getState().entries;
    expect(calls.map(call => findCallVoicemail(call, messages)?.date)).toEqual([
      '2026-03-05T18:30:00',
      undefined,
    ]);
  });

  test('the old message does not play it', async () => {
    const { app, routerId, message, reuseIndex } = await startWithMessage();
    reuseIndex();

    await expect(loadRecording(app, routerId, message)).rejects.toMatchObject({
      code: 'voicemailDeleted',
    });
  });

  test('the old message does not delete it', async () => {
    const { app, router, routerId, message, reuseIndex } = await startWithMessage();
    reuseIndex();

    await deleteVoicemail(app, routerId, message);

    expect(router.voicemail.messages).toHaveLength(1);
  });

  test('the old message does not mark it', async () => {
    const { app, router, routerId, message, reuseIndex } = await startWithMessage();
    reuseIndex();

    await setVoicemailsHeard(app, routerId, { messages: [message], heard: true });

    expect(router.voicemail.messages).toMatchObject([{ isNew: true }]);
  });
});

describe('recordings', () => {
  test.each(['7590', '7490'] as const)('stores the audio of a %s', async profile => {
    const { app, routerId, phone, message } = await startWithMessage({ profile });

    await loadRecording(app, routerId, message);

    expect([...phone.files.contents.values()].map(content => content.length)).toEqual([16_044]);
  });

  test('downloads after the sessions have expired', async () => {
    const { app, router, routerId, message } = await startWithMessage();
    router.expireSessions();

    expect(await loadRecording(app, routerId, message)).toMatch(/\.wav$/);
  });

  test('opens stored audio after a relaunch without a request', async () => {
    const { app, router, routerId, phone, message } = await startWithMessage();
    const expectedUri = await loadRecording(app, routerId, message);
    router.requests.clear();

    const uri = await loadRecording((await launchApp(phone)).app, routerId, message);

    expect([uri, router.requests.entries]).toEqual([expectedUri, []]);
  });

  test.each([
    ['truncatedBody', 'unexpectedReply'],
    ['unexpectedDocument', 'unexpectedReply'],
    ['oversizedBody', 'replyTooLarge'],
    ['reset', 'connectionLost'],
    [{ status: 404 }, 'recordingMissing'],
  ] as const)('stores nothing after the fault %j', async (fault, code) => {
    const { app, router, routerId, phone, message } = await startWithMessage();
    router.faults.inject('/download.lua', fault);

    await expect(loadRecording(app, routerId, message)).rejects.toMatchObject({ code });
    expect(phone.files.contents.size).toBe(0);
  });

  test('sends no request after the certificate has changed', async () => {
    const { app, router, routerId, message } = await startWithMessage();
    await router.changeCertificate();

    await expect(loadRecording(app, routerId, message)).rejects.toMatchObject({
      code: 'certificateMismatch',
    });
    expect(router.requests.entries).toEqual([]);
  });

  test('reports a failed file write', async () => {
    const { app, routerId, phone, message } = await startWithMessage();
    phone.files.writeFailure = new Error('ENOSPC');

    await expect(loadRecording(app, routerId, message)).rejects.toMatchObject({
      code: 'storageFailed',
    });
  });

  test('shares the file under a readable name', async () => {
    const { app, routerId, platform, message } = await startWithMessage();

    await shareVoicemail(app, routerId, message);

    expect(platform.activity.listTexts('share')).toEqual([
      expect.stringMatching(/\/voicemail-2026-03-04\.wav$/),
    ]);
  });

  test('deleting the router removes its audio', async () => {
    const { app, routerId, phone, message } = await startWithMessage();
    await loadRecording(app, routerId, message);

    await deleteRouter(app, routerId);

    expect(phone.files.contents.size).toBe(0);
  });
});

import fc from 'fast-check';
import { renderFields, type XmlFields } from '../../../../dev/fake-router/core/xml';
import { startTestClient } from '../../../../dev/testing/test-client';
import { fetchMailbox, parseMessageList } from './voicemail.api';

const MESSAGE = {
  Index: 7,
  Tam: 1,
  Called: '23125900',
  Date: '08.01.27 09:12',
  Duration: '0:02',
  Name: '',
  New: 1,
  Number: '03023125104',
  Path: '/download.lua?path=/data/tam/rec/rec.1.007',
};

function parseMessages(...messages: XmlFields[]) {
  const elements = messages.map(
    fields => `<Message>${renderFields({ ...MESSAGE, ...fields })}</Message>`,
  );
  return parseMessageList(`<Root>${elements.join('')}</Root>`, 1);
}

describe('parseMessageList', () => {
  test('reads New 1 as unheard and Number as the caller', () => {
    expect(parseMessages({})).toEqual([
      {
        id: 'rec.1.007_2027-01-08T09:12:00_03023125104',
        machineIndex: 1,
        messageIndex: 7,
        number: '03023125104',
        date: '2027-01-08T09:12:00',
        durationSec: 120,
        heard: false,
        audioPath: '/download.lua?path=/data/tam/rec/rec.1.007',
      },
    ]);
  });

  test.each(['', '/', '/download.lua?path='])('reads the path "%s" as no recording', Path => {
    expect(parseMessages({ Path })).toMatchObject([
      { id: '1.7_2027-01-08T09:12:00_03023125104', audioPath: '' },
    ]);
  });

  test.each([{ Index: '' }, { Date: '01.01.-29 00:07' }])('skips an entry with %j', fields => {
    expect(parseMessages(fields, { Index: 8 })).toMatchObject([{ messageIndex: 8 }]);
  });

  test('keeps any name and number as text', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }),
        fc.stringMatching(/^\d{0,15}$/),
        (suffix, number) => {
          expect(parseMessages({ Name: `A${suffix}`, Number: number })).toMatchObject([
            { name: `A${suffix}`, number },
          ]);
        },
      ),
    );
  });
});

describe('fetchMailbox', () => {
  const EXPECTED_MACHINES = [
    { index: 0, routerId: 'router-1', name: 'Family', enabled: true },
    { index: 1, routerId: 'router-1', name: 'Home office', enabled: false },
  ];

  test('lists only the machines that are set up', async () => {
    const { client } = await startTestClient();

    expect((await fetchMailbox(client)).machines).toEqual(EXPECTED_MACHINES);
  });

  test('reads the machines by index on firmware without GetList', async () => {
    const { client, router } = await startTestClient();
    router.tr064.removeAction('X_AVM-DE_TAM:1', 'GetList');

    expect((await fetchMailbox(client)).machines).toEqual(EXPECTED_MACHINES);
  });

  test('merges the messages of all machines, newest first', async () => {
    const { client } = await startTestClient();

    const { messages } = await fetchMailbox(client);

    expect(messages.map(message => [message.number, message.machineIndex])).toEqual([
      ['01713920042', 0],
      ['', 0],
      ['01713920077', 1],
      ['03023125131', 0],
    ]);
  });

  test('reports full storage', async () => {
    const { client, router } = await startTestClient();
    router.voicemail.isStorageFull = true;

    expect(await fetchMailbox(client)).toMatchObject({ isStorageFull: true });
  });

  test('rejects with permissionDenied without the phone right', async () => {
    const { client, router } = await startTestClient();
    router.accounts.owner.rights = ['NAS'];

    await expect(fetchMailbox(client)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  test('rejects with featureUnavailable on a router without the service', async () => {
    const { client, router } = await startTestClient();
    router.tr064.serviceIds.delete('X_AVM-DE_TAM:1');

    await expect(fetchMailbox(client)).rejects.toMatchObject({ code: 'featureUnavailable' });
  });
});

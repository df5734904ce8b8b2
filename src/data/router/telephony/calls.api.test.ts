import fc from 'fast-check';
import { renderFields, type XmlFields } from '../../../../dev/fake-router/core/xml';
import { parseCallList } from './calls.api';

const CALL = {
  Id: 70,
  Type: 1,
  Caller: '03023125666',
  Called: 'SIP: 23125900',
  Device: '',
  Port: -1,
  Date: '08.01.27 09:12',
  Duration: '0:00',
};

function parseCalls(...calls: XmlFields[]) {
  const elements = calls.map(fields => `<Call>${renderFields({ ...CALL, ...fields })}</Call>`);
  return parseCallList(`<root><timestamp>1</timestamp>${elements.join('')}</root>`, 'router-1');
}

test('parses a single rejected call as an array of one blocked entry', () => {
  expect(parseCalls({ Type: 10 })).toEqual([
    {
      id: '70_2027-01-08T09:12:00_03023125666',
      routerId: 'router-1',
      type: 'blocked',
      number: '03023125666',
      ownNumber: '23125900',
      device: '',
      deviceKind: 'phone',
      date: '2027-01-08T09:12:00',
      durationSec: 0,
    },
  ]);
});

test('reads the duration as hours and minutes', () => {
  expect(parseCalls({ Duration: '1:05' })).toMatchObject([{ durationSec: 3900 }]);
});

test('counts a call that the answering machine took as missed', () => {
  expect(parseCalls({ Type: 1, Port: 40 })).toMatchObject([
    { type: 'missed', deviceKind: 'answeringMachine' },
  ]);
});

test('identifies the message of a call by recording, date and number', () => {
  expect(
    parseCalls({ Port: 40, Path: '/download.lua?path=/data/tam/rec/rec.0.007' }),
  ).toMatchObject([{ voicemailId: 'rec.0.007_2027-01-08T09:12:00_03023125666' }]);
});

test.each([
  { Port: 40, Path: '' },
  { Port: 40, Path: '/' },
  { Port: 5, Path: '/download.lua?path=/data/faxbox/fax.pdf' },
])('gives no voicemailId to a call with %j', fields => {
  expect(parseCalls(fields).map(call => call.voicemailId)).toEqual([undefined]);
});

test('takes the other party of an outgoing call from Called', () => {
  expect(parseCalls({ Type: 3, Called: '04066969123', CallerNumber: '23125901' })).toMatchObject([
    { number: '04066969123', ownNumber: '23125901' },
  ]);
});

test.each([{ Type: 42 }, { Date: '01.01.-29 00:07' }])('skips an entry with %j', fields => {
  expect(parseCalls(fields, { Id: 69 })).toHaveLength(1);
});

test('gives distinct ids to identical calls on firmware without ids', () => {
  const [first, second] = parseCalls({ Id: undefined }, { Id: undefined });

  expect(first?.id).not.toBe(second?.id);
});

test('rejects another document with the same root element', () => {
  expect(() => parseCallList('<root><device/></root>', 'router-1')).toThrow('not a call list');
});

test('keeps any name and number as text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.stringMatching(/^\d{0,15}$/),
      (suffix, number) => {
        expect(parseCalls({ Name: `A${suffix}`, Caller: number })).toMatchObject([
          { name: `A${suffix}`, number },
        ]);
      },
    ),
  );
});

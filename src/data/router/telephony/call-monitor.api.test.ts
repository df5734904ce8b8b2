import { array, assert, nat, property, uint8Array } from 'fast-check';
import { applyMonitorEvent, NO_LIVE_CALLS } from '../../../domain/call-monitor/live-calls';
import { createMonitorParser } from './call-monitor.api';

const DATE = '08.01.27 09:38:00';

function parseChunks(...chunks: string[]) {
  return chunks.map(chunk => Buffer.from(chunk, 'latin1')).flatMap(createMonitorParser());
}

test.each([
  ['RING;0;03023125104;23125900;SIP0;', { type: 'ring', connectionId: 0, number: '03023125104' }],
  ['RING;0;;23125900;POTS;', { type: 'ring', connectionId: 0, number: '' }],
  ['CALL;1;10;23125900;0221471014#;SIP0;', { type: 'dial', connectionId: 1, number: '0221471014' }],
  [
    'CONNECT;2;40;03023125104;',
    { type: 'connect', connectionId: 2, number: '03023125104', deviceKind: 'answeringMachine' },
  ],
  ['DISCONNECT;2;134;', { type: 'disconnect', connectionId: 2, durationSec: 134 }],
])('parses %s', (line, expectedEvent) => {
  expect(parseChunks(`${DATE};${line}\r\n`)).toEqual([expectedEvent]);
});

test('accepts a line that ends in LF without a final semicolon', () => {
  expect(parseChunks(`${DATE};DISCONNECT;0;9\n`)).toMatchObject([{ durationSec: 9 }]);
});

test('delivers an event with a malformed date, with the time of receipt', () => {
  const [event] = parseChunks('01.01.-29 00:07:3;RING;0;03023125104;23125900;SIP0;\r\n');

  expect(applyMonitorEvent(NO_LIVE_CALLS, event!, 5000).feed).toEqual([
    { id: 1, kind: 'ringing', number: '03023125104', receivedAt: 5000 },
  ]);
});

test('skips an unknown line and continues', () => {
  expect(parseChunks(`${DATE};HOLD;0;\r\n\r\n${DATE};DISCONNECT;0;0;\r\n`)).toHaveLength(1);
});

test('discards an oversized line', () => {
  expect(parseChunks(`${DATE};RING;0;`, '1'.repeat(100_000), ';23125900;SIP0;\r\n')).toEqual([]);
});

test('keeps connection 0 active after another call ends, in chunks of any size', () => {
  const stream = [
    `${DATE};RING;0;03023125104;23125900;SIP0;\r\n`,
    `${DATE};CONNECT;0;10;03023125104;\r\n`,
    `${DATE};CALL;1;11;23125900;02214710140;SIP0;\r\n`,
    `${DATE};DISCONNECT;1;0;\r\n`,
  ].join('');

  assert(
    property(array(nat(stream.length), { maxLength: 200, size: 'max' }), splitIndexes => {
      const offsets = [0, ...splitIndexes].sort((first, second) => first - second);
      const chunks = offsets.map((offset, index) => stream.slice(offset, offsets[index + 1]));
      const { calls } = parseChunks(...chunks).reduce(
        (state, event) => applyMonitorEvent(state, event, 0),
        NO_LIVE_CALLS,
      );
      expect(calls).toMatchObject([{ connectionId: 0, phase: 'connected' }]);
    }),
  );
});

test('parses the line after arbitrary bytes', () => {
  assert(
    property(uint8Array({ maxLength: 1000, size: 'max' }), bytes => {
      const events = parseChunks(
        Buffer.from(bytes).toString('latin1'),
        `\n${DATE};DISCONNECT;7;1\n`,
      );
      expect(events.at(-1)).toEqual({ type: 'disconnect', connectionId: 7, durationSec: 1 });
    }),
  );
});

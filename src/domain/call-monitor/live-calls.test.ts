import { applyMonitorEvent, NO_LIVE_CALLS } from './live-calls';
import type { MonitorEvent } from './monitor-event';

const PARTY = { connectionId: 0, number: '03023125104' };
const RING: MonitorEvent = { type: 'ring', ...PARTY };
const DIAL: MonitorEvent = { type: 'dial', ...PARTY };
const CONNECT: MonitorEvent = { type: 'connect', ...PARTY, deviceKind: 'phone' };
const DISCONNECT = { type: 'disconnect', connectionId: 0, durationSec: 0 } as const;

function applyEvents(...events: MonitorEvent[]) {
  return events.reduce(
    (state, event, index) => applyMonitorEvent(state, event, index * 1000),
    NO_LIVE_CALLS,
  );
}

test('measures the duration from the moment of connection', () => {
  expect(applyEvents(RING, CONNECT).calls).toMatchObject([{ phase: 'connected', startedAt: 1000 }]);
});

test('ends an incoming call without a connection as missed', () => {
  expect(applyEvents(RING, DISCONNECT).feed[0]).toMatchObject({
    kind: 'missed',
    number: '03023125104',
  });
});

test('ends an outgoing call without a connection as unanswered', () => {
  expect(applyEvents(DIAL, DISCONNECT).feed[0]?.kind).toBe('unanswered');
});

test('adds a call whose CONNECT is its first event', () => {
  expect(applyEvents(CONNECT).calls).toMatchObject([{ phase: 'connected', number: '03023125104' }]);
});

test('lists the end of an unknown connection without a number', () => {
  expect(applyEvents({ ...DISCONNECT, durationSec: 240 }).feed).toEqual([
    { id: 1, kind: 'ended', number: undefined, durationSec: 240, receivedAt: 0 },
  ]);
});

test('replaces a call whose connection id is reused', () => {
  const { calls } = applyEvents(RING, CONNECT, { type: 'ring', connectionId: 0, number: '110' });

  expect(calls).toMatchObject([{ phase: 'ringing', number: '110' }]);
});

test('limits the feed to 30 entries', () => {
  expect(applyEvents(...Array<MonitorEvent>(40).fill(RING)).feed).toHaveLength(30);
});

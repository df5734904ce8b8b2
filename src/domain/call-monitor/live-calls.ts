import type { CallEntry } from '../calls/call';
import type { MonitorEvent } from './monitor-event';

const MAX_FEED_LENGTH = 30;

export interface LiveCall {
  /** The id of the feed entry that began the current phase. */
  id: number;
  connectionId: number;
  phase: 'ringing' | 'dialing' | 'connected';
  /** Empty when withheld. */
  number: string;
  deviceKind?: CallEntry['deviceKind'];
  /** Unix time in milliseconds at which the phase began. */
  startedAt: number;
}

export interface FeedEntry {
  id: number;
  kind: LiveCall['phase'] | 'missed' | 'unanswered' | 'ended';
  /** Undefined for a call that began before the monitor connected. */
  number: string | undefined;
  deviceKind?: CallEntry['deviceKind'];
  durationSec?: number;
  /** Unix time in milliseconds. */
  receivedAt: number;
}

export interface LiveCalls {
  /** Oldest first. */
  calls: LiveCall[];
  /** Newest first. */
  feed: FeedEntry[];
}

export const NO_LIVE_CALLS: LiveCalls = { calls: [], feed: [] };

const PHASE_BY_EVENT_TYPE = { ring: 'ringing', dial: 'dialing', connect: 'connected' } as const;
const END_KIND_BY_PHASE = { ringing: 'missed', dialing: 'unanswered', connected: 'ended' } as const;

export function applyMonitorEvent(
  { calls, feed }: LiveCalls,
  event: MonitorEvent,
  receivedAt: number,
): LiveCalls {
  const { connectionId } = event;
  const id = (feed[0]?.id ?? 0) + 1;
  const knownCall = calls.find(call => call.connectionId === connectionId);
  const otherCalls = calls.filter(call => call !== knownCall);
  const addEntry = (entry: FeedEntry) => [entry, ...feed].slice(0, MAX_FEED_LENGTH);

  if (event.type === 'disconnect') {
    const { durationSec } = event;
    // A duration proves a connection, also when its CONNECT line was lost.
    const kind = knownCall && durationSec === 0 ? END_KIND_BY_PHASE[knownCall.phase] : 'ended';
    return {
      calls: otherCalls,
      feed: addEntry({ id, kind, number: knownCall?.number, durationSec, receivedAt }),
    };
  }
  const phase = PHASE_BY_EVENT_TYPE[event.type];
  const party =
    event.type === 'connect'
      ? { number: event.number || (knownCall?.number ?? ''), deviceKind: event.deviceKind }
      : { number: event.number };
  return {
    calls: [...otherCalls, { id, connectionId, phase, ...party, startedAt: receivedAt }],
    feed: addEntry({ id, kind: phase, ...party, receivedAt }),
  };
}

/** Returns the call list's entry for a call in progress. */
export function findActiveEntry(entries: CallEntry[], { number }: LiveCall): CallEntry | undefined {
  return entries.find(entry => entry.type === 'active' && entry.number === number);
}

import type { CallEntry } from '../calls/call';

/** `connectionId` is a small number that the router reuses. It is not the call list's id. */
export type MonitorEvent = { connectionId: number } & (
  | { type: 'ring' | 'dial'; number: string }
  | { type: 'connect'; number: string; deviceKind: CallEntry['deviceKind'] }
  | { type: 'disconnect'; durationSec: number }
);

export type MonitorStatus =
  | 'connecting'
  | 'connected'
  /** The router has no local or VPN route. */
  | 'unreachable'
  /** The router answers, but its call monitor is switched off. */
  | 'portClosed';

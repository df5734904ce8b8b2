import type { CallEntry } from '../calls/call';
import type { CallEventKind, ConnectionProblem } from './delivery-log';

export type PushMessage =
  /** `eventKinds` is what is new about the call: the call itself, its voicemail, or both. */
  | { type: 'call'; call: CallEntry; eventKinds: CallEventKind[] }
  | { type: 'connectionProblem'; routerId: string; problem: ConnectionProblem }
  | { type: 'connectionRestored'; routerId: string };

export type PushListener = (message: PushMessage) => Promise<void>;

/** The source of notifications. It delivers each message once, or again if the listener rejects. */
export interface PushChannel {
  /** Starts the delivery. */
  register(): Promise<void>;
  /** Sets the channel's one listener. */
  onMessage(listener: PushListener): void;
}

import { z } from 'zod';
import type { CallEntry } from '../calls/call';

const callEventKindSchema = z.enum(['missedCall', 'answeredCall', 'voicemail', 'fax']);
const connectionProblemSchema = z.enum(['certificateChanged', 'passwordRejected']);
const deliveredCallsSchema = z.record(z.string(), z.array(callEventKindSchema));

/** What a router's push channel has delivered. */
export const deliveryLogSchema = z.object({
  /** Event kinds by call id. Undefined before the first sync. */
  calls: deliveredCallsSchema.optional(),
  /** The reported problem, until the next successful sync. */
  problem: connectionProblemSchema.optional(),
});

export type CallEventKind = z.infer<typeof callEventKindSchema>;
export type ConnectionProblem = z.infer<typeof connectionProblemSchema>;
export type DeliveryLog = z.infer<typeof deliveryLogSchema>;
type DeliveredCalls = z.infer<typeof deliveredCallsSchema>;

/** The most specific event comes first. An active call has none until it is finished. */
function listEventKinds({ type, voicemailId, faxId }: CallEntry): CallEventKind[] {
  if (type === 'missed') {
    return voicemailId ? ['voicemail', 'missedCall'] : ['missedCall'];
  }
  if (type === 'incoming') {
    return faxId ? ['fax'] : ['answeredCall'];
  }
  return [];
}

export function listNewEventKinds(delivered: DeliveredCalls, call: CallEntry): CallEventKind[] {
  return listEventKinds(call).filter(kind => !delivered[call.id]?.includes(kind));
}

/** Marks every event of `calls` as delivered. */
export function markDelivered(delivered: DeliveredCalls, calls: CallEntry[]): DeliveredCalls {
  const entries = calls
    .filter(call => listEventKinds(call).length > 0)
    .map((call): [string, CallEventKind[]] => [
      call.id,
      [...(delivered[call.id] ?? []), ...listNewEventKinds(delivered, call)],
    ]);
  return { ...delivered, ...Object.fromEntries(entries) };
}

/** Drops the calls that have left the history, so that the log is bounded like the history. */
export function pruneDelivered(delivered: DeliveredCalls, history: CallEntry[]): DeliveredCalls {
  const storedIds = new Set(history.map(call => call.id));
  return Object.fromEntries(Object.entries(delivered).filter(([id]) => storedIds.has(id)));
}

import { z } from 'zod';

export const callEntrySchema = z.object({
  /** The router's id with the date and the number, because the router's ids can restart. */
  id: z.string(),
  routerId: z.string(),
  type: z.enum(['incoming', 'missed', 'outgoing', 'blocked', 'active']),
  /** The other party as the router reports it; empty when withheld. */
  number: z.string(),
  name: z.string().optional(),
  /** The household's number that made or received the call. */
  ownNumber: z.string(),
  device: z.string(),
  deviceKind: z.enum(['phone', 'answeringMachine', 'fax']),
  /** A `RouterDateTime`. */
  date: z.string(),
  /** The router rounds up to whole minutes. */
  durationSec: z.number(),
  /** The router's download path of the call's recording or fax. */
  downloadPath: z.string().optional(),
  /** Present when the caller left a message. That message can have been deleted since. */
  voicemailId: z.string().optional(),
  /** Present when the router stored a fax for this call. */
  faxId: z.string().optional(),
});

export type CallEntry = z.infer<typeof callEntrySchema>;
export type CallType = CallEntry['type'];

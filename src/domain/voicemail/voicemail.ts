import { z } from 'zod';
import type { CallEntry } from '../calls/call';

const answeringMachineSchema = z.object({
  index: z.number(),
  routerId: z.string(),
  /** Can be empty. */
  name: z.string(),
  enabled: z.boolean(),
});

const voicemailSchema = z.object({
  /** The recording's index with the date and the number, because the router can reuse an index. */
  id: z.string(),
  machineIndex: z.number(),
  /** What the router's actions address. It is valid only in the list that it came from. */
  messageIndex: z.number(),
  /** The caller; empty when withheld. */
  number: z.string(),
  name: z.string().optional(),
  /** A `RouterDateTime`. */
  date: z.string(),
  /** The router rounds up to whole minutes. */
  durationSec: z.number(),
  heard: z.boolean(),
  /** The router's download path; empty when nothing was recorded. */
  audioPath: z.string(),
});

/** All answering machines of a router, with their messages. */
export const mailboxSchema = z.object({
  machines: z.array(answeringMachineSchema),
  /** Newest first. */
  messages: z.array(voicemailSchema),
  isStorageFull: z.boolean(),
});

export type AnsweringMachine = z.infer<typeof answeringMachineSchema>;
export type Voicemail = z.infer<typeof voicemailSchema>;
export type Mailbox = z.infer<typeof mailboxSchema>;

export function listUnheard(messages: Voicemail[]): Voicemail[] {
  return messages.filter(message => !message.heard);
}

/** Routers sometimes list a call without its recording; then the date and the number must match. */
export function findCallVoicemail(call: CallEntry, messages: Voicemail[]): Voicemail | undefined {
  return call.voicemailId
    ? messages.find(({ id }) => id === call.voicemailId)
    : messages.find(
        ({ audioPath, date, number }) => audioPath && date === call.date && number === call.number,
      );
}

import { z } from 'zod';

export const diversionSchema = z.object({
  /** The rule's index. It shifts when an earlier rule is deleted. */
  id: z.number(),
  routerId: z.string(),
  /** Everything that defines the rule except its index and its switch. */
  signature: z.string(),
  /** Which calls the rule applies to. */
  scope: z.enum([
    'all',
    'withheld',
    'fromNumber',
    'toOwnNumber',
    'toAnalogLine',
    'toPhoneSocket',
    'inPhonebook',
    'notInPhonebook',
    'vip',
    'notVip',
    'unknown',
  ]),
  /** By `scope`: the caller or prefix, the household's number, or the number of the phone socket. */
  fromNumber: z.string(),
  /** A phone number, or an internal one such as 600. */
  toNumber: z.string(),
  mode: z.enum([
    'immediately',
    'shortDelay',
    'longDelay',
    'delay',
    'busy',
    'delayOrBusy',
    'parallel',
    'directCall',
    'doNotDisturb',
    'vip',
    'noSignal',
    'off',
    'unknown',
  ]),
  enabled: z.boolean(),
});

export type Diversion = z.infer<typeof diversionSchema>;

/** What finds a rule again in a later list. */
export type DiversionReference = Pick<Diversion, 'id' | 'signature'>;

/** The router keeps its call blocks among the diversions, as rules that lead nowhere. */
export function isCallBlock({ mode, toNumber }: Diversion): boolean {
  return mode === 'noSignal' || (mode !== 'off' && toNumber === '');
}

/** Returns undefined when the rule was edited or deleted, or when it moved and has a duplicate. */
export function findDiversion(
  diversions: Diversion[],
  { id, signature }: DiversionReference,
): Diversion | undefined {
  const matches = diversions.filter(diversion => diversion.signature === signature);
  return matches.length === 1 ? matches[0] : matches.find(diversion => diversion.id === id);
}

/** The answering machines have the internal numbers 600 to 604. */
export function getTargetMachineIndex({ toNumber }: Diversion): number | undefined {
  const digit = /^(?:\*\*)?60([0-4])$/.exec(toNumber)?.[1];
  return digit === undefined ? undefined : Number(digit);
}

import type { CallEntry } from '../calls/call';
import { toSearchableDigits } from '../phone-number';
import type { Region } from '../routers/region';

const MAX_NUMBER_COUNT = 5;

/** Returns the latest outgoing call for each of the numbers dialled last. `calls` is newest first. */
export function listLastDialedCalls(calls: CallEntry[], region: Region): CallEntry[] {
  const callByNumber = new Map<string, CallEntry>();
  for (const call of calls.filter(({ type, number }) => type === 'outgoing' && number)) {
    const digits = toSearchableDigits(call.number, region);
    callByNumber.set(digits, callByNumber.get(digits) ?? call);
    if (callByNumber.size === MAX_NUMBER_COUNT) {
      break;
    }
  }
  return [...callByNumber.values()];
}

import type { CallEntry } from '../../src/domain/calls/call';

export function createCall(fields: Partial<CallEntry> = {}): CallEntry {
  return {
    id: 'call-1',
    routerId: 'router-1',
    type: 'missed',
    number: '03023125104',
    ownNumber: '23125900',
    device: '',
    deviceKind: 'phone',
    date: '2027-01-08T09:12:00',
    durationSec: 0,
    ...fields,
  };
}

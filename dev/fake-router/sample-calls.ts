import { subMinutes } from 'date-fns/subMinutes';
import { HOME_PHONES, KNOWN_PARTIES, OWN_NUMBERS, UNKNOWN_NUMBERS } from './sample-household';

export const CALL_TYPE_CODES = {
  incoming: 1,
  missed: 2,
  outgoing: 3,
  activeIncoming: 9,
  rejected: 10,
  activeOutgoing: 11,
};

export interface FakeCall {
  id: number;
  type: keyof typeof CALL_TYPE_CODES;
  number: string;
  name: string;
  ownNumber: string;
  device: string;
  port: number;
  date: Date;
  durationMinutes: number;
  path: string;
}

const { anna, arne, bakery, dentist, deniz, garage, grandma, school } = KNOWN_PARTIES;

const CALL_PATTERN: Partial<FakeCall>[] = [
  { type: 'missed', ...anna },
  { type: 'incoming', number: UNKNOWN_NUMBERS.hamburg, durationMinutes: 4 },
  { type: 'outgoing', ...dentist, durationMinutes: 2 },
  { type: 'rejected', number: UNKNOWN_NUMBERS.advertiser },
  { type: 'incoming', ...grandma, durationMinutes: 38 },
  { type: 'outgoing', ...school, durationMinutes: 1 },
  { type: 'missed', number: '' },
  { type: 'incoming', ...deniz, durationMinutes: 65, ownNumber: OWN_NUMBERS.office },
  { type: 'outgoing', ...anna, durationMinutes: 7 },
  { type: 'missed', number: UNKNOWN_NUMBERS.mobile, ownNumber: OWN_NUMBERS.office },
  { type: 'incoming', ...arne, durationMinutes: 12 },
  { type: 'outgoing', ...grandma, durationMinutes: 21 },
  { type: 'incoming', ...anna, durationMinutes: 3 },
  { type: 'outgoing', ...bakery, durationMinutes: 1 },
  { type: 'missed', ...garage },
];

function getPreviousCallTime(date: Date, index: number): Date {
  const previous = subMinutes(date, 25 + ((index * 97) % 290));
  const isNight = previous.getHours() < 7 || previous.getHours() >= 22;
  return isNight ? subMinutes(previous, 9 * 60) : previous;
}

/** Returns the same calls for the same arguments, oldest first. */
export function createSampleCalls(count: number, endTime: Date): Partial<FakeCall>[] {
  let date = endTime;
  const newestFirst = Array.from({ length: count }, (_, index) => {
    date = getPreviousCallTime(date, index);
    // After one pass through the pattern, the squares make some callers more frequent than others.
    const patternIndex =
      index < CALL_PATTERN.length ? index : ((index * index) % 53) % CALL_PATTERN.length;
    const call = CALL_PATTERN[patternIndex];
    const phone = call?.durationMinutes ? HOME_PHONES[index % HOME_PHONES.length] : undefined;
    return { ...call, date, ...(phone && { device: phone.name, port: phone.port }) };
  });
  return newestFirst.reverse();
}

import { createCall } from '../../../dev/testing/create-call';
import {
  countCallsByHour,
  countCallsByWeek,
  countCallsByWeekday,
  listCallsInPeriod,
  listFrequentCallers,
  summarizeCalls,
} from './call-statistics';

const FRIDAY = '2027-01-08T09:12:00';
const PREVIOUS_SUNDAY = '2027-01-03T23:59:00';
const CALLS = [FRIDAY, FRIDAY, PREVIOUS_SUNDAY].map(date => createCall({ date }));

test('leaves recordings out of the talk time', () => {
  const calls = [
    createCall({ type: 'incoming', durationSec: 240 }),
    createCall({ deviceKind: 'answeringMachine', durationSec: 60 }),
  ];

  expect(summarizeCalls(calls)).toEqual({ callCount: 2, missedCount: 1, talkTimeSec: 240 });
});

test('counts calls by weekday from Monday', () => {
  expect(countCallsByWeekday(CALLS)).toEqual([0, 0, 0, 0, 2, 0, 1]);
});

test('counts calls by the hour on the router clock', () => {
  expect(countCallsByHour(CALLS).slice(8, 11)).toEqual([0, 2, 0]);
});

test('starts a new week on Monday', () => {
  expect(countCallsByWeek(CALLS, FRIDAY, 3)).toEqual([2, 1, 0]);
});

test('includes today and the six days before it in a week', () => {
  const calls = ['2027-01-02T00:00:00', '2027-01-01T23:59:00'].map(date => createCall({ date }));

  expect(listCallsInPeriod(calls, 'week', FRIDAY)).toMatchObject([{ date: '2027-01-02T00:00:00' }]);
});

test('ranks callers across the spellings of their number', () => {
  const calls = ['04066969123', '23125104', '03023125104'].map(number => createCall({ number }));

  const callers = listFrequentCallers(calls, { countryCode: '49', areaCode: '030' }, 1);

  expect(callers).toMatchObject([{ number: '+493023125104', callCount: 2 }]);
});

test('ranks neither withheld callers nor outgoing calls', () => {
  const calls = [createCall({ number: '' }), createCall({ type: 'outgoing' })];

  expect(listFrequentCallers(calls, {}, 5)).toEqual([]);
});

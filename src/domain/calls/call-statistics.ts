import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import { groupByNumber } from '../phonebook/number-index';
import type { Region } from '../routers/region';
import type { RouterDateTime } from '../routers/router-time';
import type { CallEntry } from './call';

export const STATISTICS_PERIODS = ['week', 'month', 'all'] as const;
export type StatisticsPeriod = (typeof STATISTICS_PERIODS)[number];

const DAY_COUNT_BY_PERIOD = { week: 7, month: 30 };

export function listCallsInPeriod(
  calls: CallEntry[],
  period: StatisticsPeriod,
  now: RouterDateTime,
): CallEntry[] {
  if (period === 'all') {
    return calls;
  }
  const firstDay = lightFormat(subDays(now, DAY_COUNT_BY_PERIOD[period] - 1), 'yyyy-MM-dd');
  return calls.filter(call => call.date >= firstDay);
}

/** Recordings and fax transmissions have a duration too, but nobody talked. */
export function summarizeCalls(calls: CallEntry[]) {
  return {
    callCount: calls.length,
    missedCount: calls.filter(call => call.type === 'missed').length,
    talkTimeSec: calls
      .filter(call => call.deviceKind === 'phone')
      .reduce((sum, call) => sum + call.durationSec, 0),
  };
}

function countIndexes(indexes: number[], length: number): number[] {
  return Array.from({ length }, (_, index) => indexes.filter(other => other === index).length);
}

/** Monday first. */
export function countCallsByWeekday(calls: CallEntry[]): number[] {
  return countIndexes(
    calls.map(call => getISODay(call.date) - 1),
    7,
  );
}

export function countCallsByHour(calls: CallEntry[]): number[] {
  return countIndexes(
    calls.map(call => Number(call.date.slice(11, 13))),
    24,
  );
}

/** The current week first. */
export function countCallsByWeek(
  calls: CallEntry[],
  now: RouterDateTime,
  weekCount: number,
): number[] {
  return countIndexes(
    calls.map(call => differenceInCalendarISOWeeks(now, call.date)),
    weekCount,
  );
}

/** Ranks numbers by how often they called. Withheld callers cannot be told apart, and are left out. */
export function listFrequentCallers(calls: CallEntry[], region: Region, maxCount: number) {
  const receivedCalls = calls.filter(
    call => call.number !== '' && call.type !== 'outgoing' && call.type !== 'active',
  );
  return [...groupByNumber(receivedCalls, region)]
    .sort(([, first], [, second]) => second.length - first.length)
    .slice(0, maxCount)
    .map(([number, callerCalls]) => ({ number, ...summarizeCalls(callerCalls) }));
}

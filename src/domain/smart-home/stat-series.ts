import { z } from 'zod';

export const HOUR_MS = 3_600_000;

export const STAT_PERIODS = ['day', 'week', 'month'] as const;
export type StatPeriod = (typeof STAT_PERIODS)[number];

export const DAY_COUNT_BY_PERIOD: Record<StatPeriod, number> = { day: 1, week: 7, month: 31 };

export const statSeriesSchema = z.object({
  ain: z.string(),
  metric: z.enum(['temp', 'energy']),
  period: z.enum(STAT_PERIODS),
  /** Degrees Celsius or watt hours, oldest first. Null is a gap. */
  values: z.array(z.number().nullable()),
  stepSec: z.number(),
  /** Unix time in milliseconds of the last value. */
  endsAt: z.number(),
});

export type StatSeries = z.infer<typeof statSeriesSchema>;
type StatValues = StatSeries['values'];

/** Returns the Unix time in milliseconds of the value at `index`. */
export function getSampleTime({ values, stepSec, endsAt }: StatSeries, index: number): number {
  return endsAt - (values.length - 1 - index) * stepSec * 1000;
}

/** Returns the number of whole hours since the Unix epoch. */
export function toUnixHour(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS);
}

export function omitGaps(values: StatValues): number[] {
  return values.filter(value => value !== null);
}

/** Returns null when every value is a gap. */
export function sumValues(values: StatValues): number | null {
  const numbers = omitGaps(values);
  return numbers.length === 0 ? null : numbers.reduce((sum, value) => sum + value);
}

/** Ignores gaps, and returns undefined when there is nothing else. */
export function summarizeValues(values: StatValues) {
  const numbers = omitGaps(values);
  const sum = sumValues(numbers);
  return sum === null
    ? undefined
    : {
        average: sum / numbers.length,
        lowest: Math.min(...numbers),
        highest: Math.max(...numbers),
      };
}

/** Returns the newest values of `series` that lie within `period`. */
export function slicePeriod(series: StatSeries, period: StatPeriod): StatSeries {
  const valueCount = (DAY_COUNT_BY_PERIOD[period] * 24 * 3600) / series.stepSec;
  return { ...series, period, values: series.values.slice(-valueCount) };
}

/** Returns the values of each Unix hour, oldest first. */
export function groupByHour(series: StatSeries): Map<number, StatValues> {
  const valuesByHour = new Map<number, StatValues>();
  series.values.forEach((value, index) => {
    const hour = toUnixHour(getSampleTime(series, index));
    valuesByHour.set(hour, [...(valuesByHour.get(hour) ?? []), value]);
  });
  return valuesByHour;
}

/** Adds up a series with steps of at most an hour to the last 24 clock hours. */
export function sumByHour(series: StatSeries): StatSeries {
  const values = [...groupByHour(series).values()].map(sumValues);
  const endsAt = toUnixHour(series.endsAt) * HOUR_MS;
  return slicePeriod({ ...series, values, stepSec: 3600, endsAt }, 'day');
}

/** Averages neighbouring values, so that at most `maxValueCount` remain. */
export function downsampleSeries(series: StatSeries, maxValueCount: number): StatSeries {
  const bucketSize = Math.max(Math.ceil(series.values.length / maxValueCount), 1);
  const values: StatValues = [];
  for (let endIndex = series.values.length; endIndex > 0; endIndex -= bucketSize) {
    const bucket = series.values.slice(Math.max(endIndex - bucketSize, 0), endIndex);
    values.unshift(summarizeValues(bucket)?.average ?? null);
  }
  return { ...series, values, stepSec: series.stepSec * bucketSize };
}

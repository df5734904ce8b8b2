import { z } from 'zod';
import {
  DAY_COUNT_BY_PERIOD,
  groupByHour,
  HOUR_MS,
  omitGaps,
  statSeriesSchema,
  toUnixHour,
  type StatPeriod,
  type StatSeries,
} from './stat-series';

// The router keeps 24 hours, so one missed recording leaves no gap.
const RECORDING_INTERVAL_MS = 12 * HOUR_MS;

export const temperatureHistorySchema = z.object({
  /** One temperature for each hour, oldest first. The last belongs to the hour of `recordedAt`. */
  values: statSeriesSchema.shape.values,
  /** Unix time in milliseconds. */
  recordedAt: z.number(),
});

export type TemperatureHistory = z.infer<typeof temperatureHistorySchema>;

export const EMPTY_TEMPERATURE_HISTORY: TemperatureHistory = { values: [], recordedAt: 0 };

function listUnixHours(period: StatPeriod, now: number): number[] {
  const hourCount = DAY_COUNT_BY_PERIOD[period] * 24;
  const firstHour = toUnixHour(now) - hourCount + 1;
  return Array.from({ length: hourCount }, (_, index) => firstHour + index);
}

function getRecordedValue({ values, recordedAt }: TemperatureHistory, hour: number): number | null {
  return values[values.length - 1 - (toUnixHour(recordedAt) - hour)] ?? null;
}

/** A `recordedAt` far in the future, after the phone's clock was corrected, is also due. */
export function isRecordingDue({ recordedAt }: TemperatureHistory, now: number): boolean {
  return Math.abs(now - recordedAt) >= RECORDING_INTERVAL_MS;
}

/** Adds the last sample of each hour of `series`, and drops what is older than 31 days. */
export function mergeTemperatures(
  history: TemperatureHistory,
  series: StatSeries | undefined,
  now: number,
): TemperatureHistory {
  const samplesByHour = series && groupByHour(series);
  const values = listUnixHours('month', now).map(
    hour => omitGaps(samplesByHour?.get(hour) ?? []).at(-1) ?? getRecordedValue(history, hour),
  );
  const firstIndex = values.findIndex(value => value !== null);
  return { values: firstIndex === -1 ? [] : values.slice(firstIndex), recordedAt: now };
}

export function createHistorySeries(
  history: TemperatureHistory,
  { ain, period }: Pick<StatSeries, 'ain' | 'period'>,
  now: number,
): StatSeries {
  return {
    ain,
    metric: 'temp',
    period,
    values: listUnixHours(period, now).map(hour => getRecordedValue(history, hour)),
    stepSec: 3600,
    endsAt: toUnixHour(now) * HOUR_MS,
  };
}

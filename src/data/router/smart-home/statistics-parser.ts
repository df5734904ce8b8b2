import { z } from 'zod';
import { statSeriesSchema, type StatSeries } from '../../../domain/smart-home/stat-series';
import { findChild, findChildren, getText, parseXml, type XmlElement } from '../client/xml';
import { parseScaledInteger, parseUnixTime } from './values';

const DAILY_GRID = '86400';

/** A series is undefined when the device does not measure it, or is disconnected. */
export const deviceStatisticsSchema = z.object({
  /** The last 24 hours. */
  temperature: statSeriesSchema.optional(),
  /** The last 31 days. The last value is the incomplete current day. */
  dailyEnergy: statSeriesSchema.optional(),
});

export type DeviceStatistics = z.infer<typeof deviceStatisticsSchema>;

function parseSamples(
  stats: XmlElement | undefined,
  divisor: number,
  now: number,
): Pick<StatSeries, 'values' | 'stepSec' | 'endsAt'> | undefined {
  const stepSec = parseScaledInteger(stats?.attributes.grid);
  if (!stats || !stepSec) {
    return undefined;
  }
  const newestFirst = getText(stats).split(',');
  return {
    values: newestFirst.reverse().map(text => parseScaledInteger(text, divisor) ?? null),
    stepSec,
    // FRITZ!OS before 7.39 sends no `datatime`, and a router's clock can be ahead of the phone's.
    endsAt: Math.min(parseUnixTime(stats.attributes.datatime) ?? now, now),
  };
}

export function parseDeviceStatistics(xml: string, ain: string, now: number): DeviceStatistics {
  const root = parseXml(xml, 'devicestats');
  const dailyStats = findChildren(findChild(root, 'energy'), 'stats').find(
    stats => stats.attributes.grid === DAILY_GRID,
  );
  const temperatures = parseSamples(findChild(root, 'temperature', 'stats'), 10, now);
  const energies = parseSamples(dailyStats, 1, now);
  return {
    temperature: temperatures && { ain, metric: 'temp', period: 'day', ...temperatures },
    dailyEnergy: energies && { ain, metric: 'energy', period: 'month', ...energies },
  };
}

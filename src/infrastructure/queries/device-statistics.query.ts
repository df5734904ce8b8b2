import {
  fetchDeviceStatistics,
  fetchIntradayEnergy,
} from '../../data/router/smart-home/smart-home.api';
import { deviceStatisticsSchema } from '../../data/router/smart-home/statistics-parser';
import { statSeriesSchema } from '../../domain/smart-home/stat-series';
import { storeTemperatures } from '../services/smart-home/temperature-history.service';
import { defineRouterQuery } from './router-query';

// The router refreshes its measurements about every two minutes.
export const STATISTICS_INTERVAL_MS = 120_000;

/** Each fetch also extends the device's temperature history. */
export function defineStatisticsQuery(ain: string) {
  return defineRouterQuery({
    name: `device-statistics/${ain}`,
    async fetchData(client, app) {
      const statistics = await fetchDeviceStatistics(client, ain);
      if (statistics.temperature) {
        await storeTemperatures(app, client.routerId, ain, statistics.temperature);
      }
      return statistics;
    },
    cacheSchema: deviceStatisticsSchema,
    staleTimeMs: STATISTICS_INTERVAL_MS,
  });
}

/** Each fetch makes the router send a radio request to the device. */
export function defineIntradayEnergyQuery(ain: string) {
  return defineRouterQuery({
    name: `intraday-energy/${ain}`,
    fetchData: client => fetchIntradayEnergy(client, ain),
    cacheSchema: statSeriesSchema.nullable(),
    staleTimeMs: STATISTICS_INTERVAL_MS,
  });
}

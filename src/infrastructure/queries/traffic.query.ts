import {
  detectTrafficSource,
  fetchDeviceTraffic,
} from '../../data/router/network/device-traffic.api';
import { fetchTotalTraffic } from '../../data/router/network/total-traffic.api';
import { AppError } from '../../domain/errors';
import { defineRouterQuery } from './router-query';

export const totalTrafficQuery = defineRouterQuery({
  name: 'total-traffic',
  fetchData: fetchTotalTraffic,
});

/** Separate from the rates, so that each of their polls is one request. */
export const trafficSourceQuery = defineRouterQuery({
  name: 'traffic-source',
  fetchData: detectTrafficSource,
  staleTimeMs: 10 * 60_000,
});

export const deviceTrafficQuery = defineRouterQuery({
  name: 'device-traffic',
  async fetchData(client, app) {
    const source = await trafficSourceQuery.fetch(app, client.routerId);
    if (!source) {
      throw new AppError('featureUnavailable', 'Router has no route for rates per device');
    }
    return fetchDeviceTraffic(client, source);
  },
});

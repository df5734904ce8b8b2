import type { RouterClient } from '../../data/router/client/router-client';
import { fetchRegion } from '../../data/router/device/region.api';
import { regionSchema, type Region } from '../../domain/routers/region';
import type { AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';

/** A refused setting keeps its last value, so that numbers still match their contacts. */
async function syncRegion(client: RouterClient, app: AppContext): Promise<Region> {
  return { ...regionQuery.getData(app, client.routerId), ...(await fetchRegion(client)) };
}

export const regionQuery = defineRouterQuery({
  name: 'region',
  fetchData: syncRegion,
  cacheSchema: regionSchema,
  staleTimeMs: 24 * 3600_000,
});

import { fetchRegion } from '../../data/router/region.api';
import { regionSchema } from '../../domain/routers/region';
import { defineRouterQuery } from './router-query';

export const regionQuery = defineRouterQuery({
  name: 'region',
  fetchData: fetchRegion,
  cacheSchema: regionSchema,
  staleTimeMs: 24 * 3600_000,
});

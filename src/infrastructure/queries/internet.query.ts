import { fetchInternetStatus } from '../../data/router/network/internet.api';
import { internetStatusSchema } from '../../domain/network/internet-status';
import { defineRouterQuery } from './router-query';

export const internetQuery = defineRouterQuery({
  name: 'internet',
  fetchData: fetchInternetStatus,
  cacheSchema: internetStatusSchema,
});

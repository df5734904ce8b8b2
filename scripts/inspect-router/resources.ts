import { fetchCallList, fetchCallListUrl } from '../../src/data/router/calls.api';
import type { RouterClient } from '../../src/data/router/router-client';
import type { RouterDescription } from '../../src/domain/routers/router';

type ResourceReader = (client: RouterClient, description: RouterDescription) => unknown;

export const RESOURCE_READERS: Record<string, ResourceReader> = {
  'router-info': (_client, { model, firmware }) => ({ model, firmware }),
  calls: async client => fetchCallList(client, await fetchCallListUrl(client)),
};

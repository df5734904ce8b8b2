import { z } from 'zod';
import { fetchDiversions, writeDiversionEnabled } from '../../data/router/telephony/diversions.api';
import {
  diversionSchema,
  findDiversion,
  type DiversionReference,
} from '../../domain/diversions/diversion';
import { AppError } from '../../domain/errors';
import { defineRouterLock, type AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';

// Each write stores the list that it has read, which would undo an overlapping write in the cache.
const runExclusively = defineRouterLock();

/** The router's diversions and call blocks, in the router's order. */
export const diversionsQuery = defineRouterQuery({
  name: 'diversions',
  fetchData: fetchDiversions,
  cacheSchema: z.array(diversionSchema),
});

/** Reads the rules first, because the id of `diversion` can belong to another rule by now. */
export function setDiversionEnabled(
  app: AppContext,
  routerId: string,
  { diversion, enabled }: { diversion: DiversionReference; enabled: boolean },
): Promise<void> {
  return runExclusively(app, routerId, () =>
    app.connections.runOperation(routerId, async client => {
      const diversions = await fetchDiversions(client);
      await diversionsQuery.setData(app, routerId, () => diversions);
      const current = findDiversion(diversions, diversion);
      if (!current) {
        throw new AppError(
          'diversionChanged',
          `No rule has the signature of diversion ${diversion.id}`,
        );
      }
      await writeDiversionEnabled(client, current.id, enabled);
      await diversionsQuery.setData(app, routerId, () =>
        diversions.map(rule => (rule === current ? { ...rule, enabled } : rule)),
      );
    }),
  );
}

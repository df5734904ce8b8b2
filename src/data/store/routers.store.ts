import { z } from 'zod';
import { AppError } from '../../domain/errors';
import { routerSchema, type Router } from '../../domain/routers/router';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

function ensureDefault(routers: Router[]): Router[] {
  return routers.some(router => router.isDefault)
    ? routers
    : routers.map((router, index) => ({ ...router, isDefault: index === 0 }));
}

export function createRoutersStore(storage: RecordStorage) {
  const store = storage.getStore({
    name: 'routers',
    kind: 'userData',
    schema: z.array(routerSchema),
    initialValue: [],
  });
  return {
    ...store,
    getRouter(routerId: string): Router {
      const router = store.getState().find(({ id }) => id === routerId);
      if (!router) {
        throw new AppError('unreachable', `Router ${routerId} was deleted`);
      }
      return router;
    },
    addRouter: (router: Router) => store.update(routers => ensureDefault([...routers, router])),
    updateRouter: (routerId: string, getChanges: (router: Router) => Partial<Router>) =>
      store.update(routers =>
        routers.map(router =>
          router.id === routerId ? { ...router, ...getChanges(router) } : router,
        ),
      ),
    setDefaultRouter: (routerId: string) =>
      store.update(routers =>
        routers.map(router => ({ ...router, isDefault: router.id === routerId })),
      ),
    removeRouter: (routerId: string) =>
      store.update(routers => ensureDefault(routers.filter(({ id }) => id !== routerId))),
  };
}

export type RoutersStore = ReturnType<typeof createRoutersStore>;

/** The ids of the routers that had data when an unreadable router list was replaced. */
export function getLostRoutersStore(storage: RecordStorage): RecordStore<string[]> {
  return storage.getStore({
    name: 'lost-routers',
    kind: 'userData',
    schema: z.array(z.string()),
    initialValue: [],
  });
}

import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import type { RecordStorage, RecordStore } from '../data/storage/record-storage';
import type { RoutersStore } from '../data/store/routers.store';
import type { SecondFactorStore } from '../data/store/second-factor.store';
import type { Platform } from '../domain/platform/platform';
import type { Settings } from '../domain/settings';
import type { ConnectionRegistry } from './connection/connection-registry';

/** What every service receives. Screens, background tasks and widgets share one instance. */
export interface AppContext {
  platform: Platform;
  storage: RecordStorage;
  routers: RoutersStore;
  preferences: RecordStore<Settings>;
  /** The router chosen in the switcher. While undefined, the default router is shown. */
  selectedRouterId: StoreApi<string | undefined>;
  secondFactor: SecondFactorStore;
  connections: ConnectionRegistry;
  queryClient: QueryClient;
  i18n: i18n;
}

/** Returns the getter of a value that exists once for each app context, created on first use. */
export function defineSingleton<T extends object>(
  createValue: (app: AppContext) => T,
): (app: AppContext) => T {
  const values = new WeakMap<AppContext, T>();
  return app => {
    const value = values.get(app) ?? createValue(app);
    values.set(app, value);
    return value;
  };
}

/** Returns the getter of a value that exists once for each router, created on first use. */
export function defineRouterSingleton<T extends object>(
  createValue: (app: AppContext, routerId: string) => T,
): (app: AppContext, routerId: string) => T {
  const getValues = defineSingleton(() => new Map<string, T>());
  return (app, routerId) => {
    const value = getValues(app).get(routerId) ?? createValue(app, routerId);
    getValues(app).set(routerId, value);
    return value;
  };
}

/** Returns a function that runs the operations of one router one after the other. */
export function defineRouterLock() {
  const getQueue = defineRouterSingleton(() => pLimit(1));
  return <T>(app: AppContext, routerId: string, operation: () => Promise<T>): Promise<T> =>
    getQueue(app, routerId)(operation);
}

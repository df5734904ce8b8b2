import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';
import { z, type ZodType } from 'zod';
import type { RouterClient } from '../../data/router/client/router-client';
import type { RecordDefinition } from '../../data/storage/record';
import type { AppContext } from '../app-context';

interface RouterQueryDefinition<T> {
  /** Unique among a router's resources: `diversions`, or `statistics/<ain>` for a parameterised one. */
  name: string;
  fetchData: (client: RouterClient, app: AppContext) => Promise<T>;
  /** With a schema the data is stored, and shown after a relaunch. Such data must hold no secret. */
  cacheSchema?: ZodType<T>;
  staleTimeMs?: number;
}

type CacheEntry<T> = { data: T; updatedAt: number } | null;

/** Drops undefined fields as storing does, so that unchanged data equals its stored copy. */
function toStoredForm<T>(data: T): T {
  return JSON.parse(JSON.stringify(data)) as T;
}

/** Declares one resource of a router. Screens read it with `useRouterQuery`. */
export function defineRouterQuery<T>({
  name,
  fetchData,
  cacheSchema,
  staleTimeMs,
}: RouterQueryDefinition<T>) {
  const cacheRecord: RecordDefinition<CacheEntry<T>> | undefined = cacheSchema && {
    name: `cache/${name}`,
    kind: 'cache',
    schema: z.object({ data: cacheSchema, updatedAt: z.number() }).nullable(),
    initialValue: null,
  };
  const getQueryKey = (routerId: string) => [routerId, name];
  const getCacheStore = (app: AppContext, routerId: string) =>
    cacheRecord && app.storage.getStore(cacheRecord, routerId);

  function storeData(app: AppContext, routerId: string, data: T): void {
    void getCacheStore(app, routerId)?.update(entry => {
      const isUnchanged = entry && replaceEqualDeep(entry.data, data) === entry.data;
      return isUnchanged && !staleTimeMs ? entry : { data, updatedAt: Date.now() };
    });
  }

  function getOptions(app: AppContext, routerId: string) {
    const cacheEntry = getCacheStore(app, routerId)?.getState();
    return queryOptions<T>({
      queryKey: getQueryKey(routerId),
      async queryFn({ signal }) {
        const fetchedData = await app.connections.runOperation(routerId, client =>
          fetchData(client, app),
        );
        const data = cacheRecord ? toStoredForm(fetchedData) : fetchedData;
        if (!signal.aborted) {
          storeData(app, routerId, data);
        }
        return data;
      },
      initialData: cacheEntry?.data,
      initialDataUpdatedAt: staleTimeMs ? cacheEntry?.updatedAt : 0,
      ...(staleTimeMs ? { staleTime: staleTimeMs } : { refetchOnWindowFocus: 'always' }),
    });
  }

  function getData(app: AppContext, routerId: string): T | undefined {
    return (
      app.queryClient.getQueryData<T>(getQueryKey(routerId)) ??
      getCacheStore(app, routerId)?.getState()?.data
    );
  }

  return {
    getOptions,
    /** Returns the cached data without a request. */
    getData,

    /** Fetches the data, or joins a fetch in flight. Data within `staleTimeMs` is returned as it is. */
    fetch: (app: AppContext, routerId: string): Promise<T> =>
      app.queryClient.fetchQuery({ staleTime: 0, ...getOptions(app, routerId) }),

    /** Applies a write that the router accepted. A fetch from before the write is discarded. */
    async setData(
      app: AppContext,
      routerId: string,
      getNextData: (current: T) => T,
    ): Promise<void> {
      const queryKey = getQueryKey(routerId);
      if (getData(app, routerId) === undefined) {
        return;
      }
      await app.queryClient.cancelQueries({ queryKey });
      const data = getNextData(getData(app, routerId) as T);
      app.queryClient.setQueryData(queryKey, data);
      storeData(app, routerId, data);
    },

    /** Marks the data stale, and refetches it if a screen shows it. */
    invalidate: (app: AppContext, routerId: string): Promise<void> =>
      app.queryClient.invalidateQueries({ queryKey: getQueryKey(routerId) }),
  };
}

export type RouterQuery<T> = ReturnType<typeof defineRouterQuery<T>>;

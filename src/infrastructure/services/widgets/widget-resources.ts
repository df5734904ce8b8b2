import { hashKey, type QueryKey } from '@tanstack/react-query';
import { getFetchTimesStore } from '../../../data/store/widgets.store';
import { hasErrorCode, isConnectionError } from '../../../domain/errors';
import type { ConnectionState } from '../../../domain/routers/connection-state';
import type { WidgetItem, WidgetKind } from '../../../domain/widgets/widget';
import type { AppContext } from '../../app-context';
import { callsQuery } from '../../queries/calls.query';
import { diversionsQuery } from '../../queries/diversions.query';
import { smartDevicesQuery } from '../../queries/smart-devices.query';
import { voicemailQuery } from '../../queries/voicemail.query';
import { wifiQuery } from '../../queries/wifi.query';

const STORED_TIME_RESOLUTION_MS = 60_000;

const QUERY_BY_RESOURCE = {
  calls: callsQuery,
  devices: smartDevicesQuery,
  diversions: diversionsQuery,
  voicemail: voicemailQuery,
  wifi: wifiQuery,
};

/** Router data that a widget can show. */
export type Resource = keyof typeof QUERY_BY_RESOURCE;

const RESOURCES = Object.keys(QUERY_BY_RESOURCE) as Resource[];

/** Everything that a widget of each kind can be configured to show. */
export const RESOURCES_BY_KIND: Record<WidgetKind, Resource[]> = {
  device: ['devices'],
  deviceList: ['devices'],
  calls: ['calls', 'voicemail'],
  switch: ['wifi', 'voicemail', 'diversions'],
};

const RESOURCE_BY_ITEM_TYPE: Record<WidgetItem['type'], Resource> = {
  device: 'devices',
  guestWifi: 'wifi',
  machine: 'voicemail',
  diversion: 'diversions',
};

type FetchProblem = 'offline' | 'needsUser' | 'notAllowed' | 'fetchFailed';

const PROBLEM_BY_STATUS: Partial<Record<ConnectionState['status'], FetchProblem>> = {
  offline: 'offline',
  restarting: 'offline',
  lockedOut: 'needsUser',
  passwordRejected: 'needsUser',
  certificateChanged: 'needsUser',
};

export function listShownResources(kind: WidgetKind, items: WidgetItem[]): Resource[] {
  return kind === 'switch'
    ? items.map(item => RESOURCE_BY_ITEM_TYPE[item.type])
    : RESOURCES_BY_KIND[kind];
}

function getQueryKey(app: AppContext, routerId: string, resource: Resource): QueryKey {
  return QUERY_BY_RESOURCE[resource].getOptions(app, routerId).queryKey;
}

function getQueryState(app: AppContext, routerId: string, resource: Resource) {
  return app.queryClient.getQueryState(getQueryKey(app, routerId, resource));
}

export function isResourceQuery(app: AppContext, queryHash: string): boolean {
  return app.routers
    .getState()
    .some(({ id }) =>
      RESOURCES.some(resource => hashKey(getQueryKey(app, id, resource)) === queryHash),
    );
}

/** Never rejects: `findFetchError` returns a failure. */
export async function fetchResources(
  app: AppContext,
  routerId: string,
  resources: Resource[],
): Promise<void> {
  await Promise.allSettled(
    resources.map(resource => QUERY_BY_RESOURCE[resource].fetch(app, routerId)),
  );
}

/** Returns the error of the last fetch. A feature that the router lacks is not an error. */
export function findFetchError(app: AppContext, routerId: string, resources: Resource[]) {
  return resources
    .map(resource => getQueryState(app, routerId, resource)?.error)
    .find(error => error && !hasErrorCode(error, 'featureUnavailable'));
}

/** Returns why the cached data of `resources` cannot be refreshed. */
export function findFetchProblem(
  app: AppContext,
  routerId: string,
  resources: Resource[],
): FetchProblem | undefined {
  const { status } = app.connections.getConnection(routerId).state.getState();
  const error = findFetchError(app, routerId, resources);
  // The connection state is newer than a query's connection error.
  if (PROBLEM_BY_STATUS[status] || !error || isConnectionError(error)) {
    return PROBLEM_BY_STATUS[status];
  }
  if (hasErrorCode(error, 'webUnreachable')) {
    return 'offline';
  }
  return hasErrorCode(error, 'permissionDenied') ? 'notAllowed' : 'fetchFailed';
}

/** Returns when the oldest of `resources` was fetched, in Unix milliseconds. */
export function getFetchTime(
  app: AppContext,
  routerId: string,
  resources: Resource[],
): number | undefined {
  const storedTimes = getFetchTimesStore(app.storage, routerId).getState();
  // `dataUpdatedAt` is 0 for data from a stored cache.
  const times = resources.flatMap(
    resource =>
      getQueryState(app, routerId, resource)?.dataUpdatedAt || storedTimes[resource] || [],
  );
  return times.length > 0 ? Math.min(...times) : undefined;
}

/** Keeps the fetch times for the next process, which may not reach the router. */
export function storeFetchTimes(app: AppContext, routerId: string): Promise<void> {
  return getFetchTimesStore(app.storage, routerId).update(storedTimes => {
    const newerTimes = RESOURCES.map(
      resource => [resource, getQueryState(app, routerId, resource)?.dataUpdatedAt ?? 0] as const,
    ).filter(
      ([resource, time]) => time - (storedTimes[resource] ?? 0) >= STORED_TIME_RESOLUTION_MS,
    );
    return newerTimes.length > 0
      ? { ...storedTimes, ...Object.fromEntries(newerTimes) }
      : storedTimes;
  });
}

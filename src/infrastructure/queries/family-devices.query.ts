import { z } from 'zod';
import type { RouterClient } from '../../data/router/client/router-client';
import {
  fetchDevicesWithProfiles,
  fetchTimeUsage,
  fetchWriteTargets,
} from '../../data/router/parental-control/device-access.api';
import { getPausedDevicesStore, removePauses } from '../../data/store/paused-devices.store';
import { ignoreFailure } from '../../domain/errors';
import type { NetDevice } from '../../domain/network/net-device';
import { familyDeviceSchema, type FamilyDevice } from '../../domain/parental-control/family-device';
import { defineRouterSingleton, type AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';

// The host list shows the old state for 10 to 13 s after a write.
const HOST_LIST_LAG_MS = 20_000;
const USAGE_QUERY_PREFIX = 'time-usage/';

type DeviceChanges = Partial<Pick<NetDevice, 'isBlocked' | 'filterProfileId'>>;

// It starts from the stored pauses, because the host list can still lag after a quick relaunch.
const getRecentWrites = defineRouterSingleton(
  (app, routerId) =>
    new Map<string, { changes: DeviceChanges; writtenAt: number }>(
      Object.entries(getPausedDevicesStore(app.storage, routerId).getState()).map(
        ([mac, writtenAt]) => [mac, { changes: { isBlocked: true }, writtenAt }],
      ),
    ),
);

function isRecent(timeMs: number, listedAt: number): boolean {
  return listedAt - timeMs < HOST_LIST_LAG_MS;
}

/** `listedAt` is the Unix time in milliseconds at which `host` was requested. */
function toFamilyDevice(app: AppContext, host: NetDevice, listedAt: number): FamilyDevice {
  const pausedAt = getPausedDevicesStore(app.storage, host.routerId).getState()[host.mac];
  const write = getRecentWrites(app, host.routerId).get(host.mac);
  const device: NetDevice =
    write && isRecent(write.writtenAt, listedAt)
      ? { ...host, ...write.changes, wanAccess: 'unknown' }
      : host;
  return { ...device, isPaused: device.isBlocked && pausedAt !== undefined };
}

async function fetchDevices(
  app: AppContext,
  client: RouterClient,
  fetchHostList: (client: RouterClient) => Promise<NetDevice[]>,
): Promise<FamilyDevice[]> {
  const listedAt = Date.now();
  const devices = (await fetchHostList(client))
    .map(host => toFamilyDevice(app, host, listedAt))
    .sort((first, second) => first.name.localeCompare(second.name));

  // A device that was unblocked elsewhere is no longer paused, so a later block of it must last.
  const pauseStore = getPausedDevicesStore(app.storage, client.routerId);
  const endedMacs = Object.entries(pauseStore.getState())
    .filter(([, pausedAt]) => !isRecent(pausedAt, listedAt))
    .map(([mac]) => mac)
    .filter(mac => devices.some(device => device.mac === mac && !device.isBlocked));
  await ignoreFailure(removePauses(pauseStore, endedMacs));
  return devices;
}

export const familyDevicesQuery = defineRouterQuery({
  name: 'family-devices',
  fetchData: (client, app) => fetchDevices(app, client, fetchDevicesWithProfiles),
  cacheSchema: z.array(familyDeviceSchema),
});

/**
 * Reads the current address and block state of `devices`. The router identifies a device by its IP
 * address, which can belong to another device by now. One that it no longer lists has no address.
 */
export async function resolveDevices(
  app: AppContext,
  routerId: string,
  devices: FamilyDevice[],
): Promise<FamilyDevice[]> {
  const currentDevices = await app.connections.runOperation(routerId, client =>
    fetchDevices(app, client, fetchWriteTargets),
  );
  const devicesByMac = new Map(currentDevices.map(device => [device.mac, device]));
  // A change from elsewhere shows even if it leaves nothing to write.
  await familyDevicesQuery.setData(app, routerId, cachedDevices =>
    cachedDevices.map(device => {
      const { ip, isBlocked, isPaused } = devicesByMac.get(device.mac) ?? device;
      return { ...device, ip, isBlocked, isPaused };
    }),
  );
  return devices.map(device => devicesByMac.get(device.mac) ?? { ...device, ip: '' });
}

/** Shows a write that the router accepted, and keeps it until the host list has caught up. */
export async function recordDeviceWrite(
  app: AppContext,
  { mac, routerId }: FamilyDevice,
  changes: DeviceChanges,
): Promise<void> {
  const writes = getRecentWrites(app, routerId);
  const writtenAt = Date.now();
  const previous = writes.get(mac);
  const previousChanges = previous && isRecent(previous.writtenAt, writtenAt) && previous.changes;
  writes.set(mac, { changes: { ...previousChanges, ...changes }, writtenAt });
  await familyDevicesQuery.setData(app, routerId, devices =>
    devices.map(device => (device.mac === mac ? toFamilyDevice(app, device, writtenAt) : device)),
  );
}

/** One request for each of `devices`. It is not stored, because its figures hold only for today. */
export function createTimeUsageQuery(devices: FamilyDevice[]) {
  return defineRouterQuery({
    name: USAGE_QUERY_PREFIX + devices.map(({ mac, ip }) => `${mac}@${ip}`).join(),
    async fetchData(client) {
      const usages = await Promise.all(devices.map(device => fetchTimeUsage(client, device)));
      return usages.filter(usage => usage !== undefined);
    },
  });
}

export function invalidateTimeUsage(app: AppContext, routerId: string): Promise<void> {
  return app.queryClient.invalidateQueries({
    queryKey: [routerId],
    predicate: ({ queryKey }) => String(queryKey[1]).startsWith(USAGE_QUERY_PREFIX),
  });
}

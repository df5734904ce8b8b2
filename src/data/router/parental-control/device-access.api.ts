import { AppError, hasErrorCode, hasFaultCode, ignoreRefusal } from '../../../domain/errors';
import type { NetDevice } from '../../../domain/network/net-device';
import type { TimeUsage } from '../../../domain/parental-control/family-device';
import { GUEST_PROFILE_ID, STANDARD_PROFILE_ID } from '../../../domain/parental-control/profile';
import { TICKET_MINUTES } from '../../../domain/parental-control/ticket';
import {
  ADD_HOST_TO_FILTER_PROFILE,
  ADD_TICKET_TIME,
  DISALLOW_WAN_ACCESS,
  GET_HOST_FILTER_ENTRY,
  HOST_FILTER_SERVICE,
} from '../actions/parental-control.actions';
import type { RouterClient } from '../client/router-client';
import { fetchHosts } from '../network/hosts.api';
import { assignInDeviceTable, blockInDeviceTable, fetchAccessByMac } from './device-table.api';

/** FRITZ!OS 8.25 reports the guest profile for a home network host in the standard profile. */
function correctProfileId({ filterProfileId, isGuest }: NetDevice): string | undefined {
  return filterProfileId === GUEST_PROFILE_ID && !isGuest ? STANDARD_PROFILE_ID : filterProfileId;
}

/** Returns one host for each MAC address. Of several entries, an active one with an address wins. */
async function fetchUniqueHosts(client: RouterClient): Promise<NetDevice[]> {
  const getRank = ({ ip, active }: NetDevice) => (ip ? 1 + Number(active) : 0);
  const hosts = (await fetchHosts(client))
    .filter(({ mac }) => mac)
    .sort((first, second) => getRank(first) - getRank(second))
    .map(host => ({ ...host, filterProfileId: correctProfileId(host) }));
  return [...new Map(hosts.map(host => [host.mac, host])).values()];
}

export async function fetchDevicesWithProfiles(client: RouterClient): Promise<NetDevice[]> {
  const hosts = await fetchUniqueHosts(client);
  if (hosts.length === 0 || hosts.some(host => host.filterProfileId)) {
    return hosts;
  }
  const accessByMac = await fetchAccessByMac(client).catch(error => {
    // Without the device table, the devices have no profile but can still be blocked.
    if (hasErrorCode(error, 'featureUnavailable', 'permissionDenied')) {
      return undefined;
    }
    throw error;
  });
  return hosts.map(host => {
    const access = accessByMac?.get(host.mac);
    return {
      ...host,
      filterProfileId: host.isGuest ? GUEST_PROFILE_ID : access?.profileId,
      isBlocked: access?.isBlocked ?? host.isBlocked,
    };
  });
}

/** Returns current addresses and block states, without the slow device table where possible. */
export function fetchWriteTargets(client: RouterClient): Promise<NetDevice[]> {
  return client.tr064.hasService(HOST_FILTER_SERVICE)
    ? fetchUniqueHosts(client)
    : fetchDevicesWithProfiles(client);
}

function getAddressArgument({ ip }: Pick<NetDevice, 'ip'>) {
  if (!ip) {
    throw new AppError('deviceAddressMissing', 'Host has no IPv4 address');
  }
  return { NewIPv4Address: ip };
}

function rethrowHostFault(error: unknown): never {
  if (hasFaultCode(error, 880)) {
    throw new AppError('deviceNotRestrictable', 'Host is the router or a powerline adapter');
  }
  throw error;
}

export async function writeBlockState(
  client: RouterClient,
  device: NetDevice,
  isBlocked: boolean,
): Promise<void> {
  if (!client.tr064.hasService(HOST_FILTER_SERVICE)) {
    return blockInDeviceTable(client, device.mac, isBlocked);
  }
  await client.tr064
    .callAction(DISALLOW_WAN_ACCESS, { ...getAddressArgument(device), NewDisallow: isBlocked })
    .catch(rethrowHostFault);
}

export async function writeDeviceProfile(
  client: RouterClient,
  device: NetDevice,
  profileId: string,
): Promise<void> {
  await client.tr064
    .callAction(ADD_HOST_TO_FILTER_PROFILE, {
      ...getAddressArgument(device),
      NewFilterProfileID: profileId,
    })
    .catch(error =>
      hasErrorCode(error, 'featureUnavailable')
        ? assignInDeviceTable(client, device.mac, profileId)
        : rethrowHostFault(error),
    );
}

/** Adds the time of one ticket. The router has no action that takes it back. */
export async function addTicketTime({ tr064 }: RouterClient, device: NetDevice): Promise<void> {
  await tr064.callAction(ADD_TICKET_TIME, getAddressArgument(device)).catch(error => {
    if (hasFaultCode(error, 820) || hasErrorCode(error, 'featureUnavailable')) {
      throw new AppError('extraTimeUnavailable', 'Router adds no ticket time to this host');
    }
    rethrowHostFault(error);
  });
}

/** Resolves to undefined where the router reports no time, as before FRITZ!OS 8.20. */
export async function fetchTimeUsage(
  { tr064 }: RouterClient,
  device: NetDevice,
): Promise<TimeUsage | undefined> {
  // The host list's ticket flag came with the same firmware as the action.
  if (!device.ip || device.isExtraTimeAvailable === undefined) {
    return undefined;
  }
  const entry = await ignoreRefusal(
    tr064.callAction(GET_HOST_FILTER_ENTRY, getAddressArgument(device)),
  );
  return (
    entry && {
      mac: device.mac,
      usedSec: Number(entry.NewTimeUsed),
      limitSec: Number(entry.NewTimeMax) || undefined,
      // `NewTicketValid` is in minutes, unlike the other two.
      extraSec:
        (Number(entry.NewTicketValid) + Number(entry.NewTicketsInAdvance) * TICKET_MINUTES) * 60,
      isShared: entry.NewIsTimeShared === '1',
    }
  );
}

import { AppError, hasFaultCode } from '../../../domain/errors';
import { inferDeviceClass, type DeviceClass } from '../../../domain/network/device-class';
import { parseMacAddress } from '../../../domain/network/mac-address';
import type { NetDevice } from '../../../domain/network/net-device';
import {
  GET_HOST_COUNT,
  GET_HOST_ENTRY,
  GET_HOST_LIST_PATH,
  WAKE_ON_LAN,
} from '../actions/hosts.actions';
import type { RouterClient } from '../client/router-client';
import { findChildren, getFields, parseXml } from '../client/xml';

type HostFields = Record<string, string | undefined>;

const CONNECTION_BY_INTERFACE = new Map<string | undefined, NetDevice['connection']>([
  ['802.11', 'wifi'],
  ['Ethernet', 'lan'],
]);

const DEVICE_CLASS_BY_ROUTER_CLASS = new Map<string | undefined, DeviceClass>([
  ['AirConditioner', 'appliance'],
  ['Button', 'smartHome'],
  ['Camera', 'camera'],
  ['Computer', 'computer'],
  ['Printer', 'printer'],
  ['Speaker', 'speaker'],
]);

/** A class set in the web UI comes first. The name is more specific than the router's detection. */
function getDefaultClass(fields: HostFields, name: string): DeviceClass {
  const inferredClass = inferDeviceClass(`${name} ${fields['X_AVM-DE_Model'] ?? ''}`);
  const detectedClass = DEVICE_CLASS_BY_ROUTER_CLASS.get(fields['X_AVM-DE_DeviceClass']);
  return (
    DEVICE_CLASS_BY_ROUTER_CLASS.get(fields['X_AVM-DE_DeviceClassUser']) ??
    (inferredClass === 'generic' && detectedClass ? detectedClass : inferredClass)
  );
}

function parseHost(fields: HostFields, routerId: string): NetDevice {
  const mac = parseMacAddress(fields.MACAddress ?? '') ?? '';
  const ip = fields.IPAddress ?? '';
  const name = fields['X_AVM-DE_FriendlyName'] || fields.HostName || ip || mac;
  const wanAccess = fields['X_AVM-DE_WANAccess'];
  const ticketFlag = fields['X_AVM-DE_AddTicketAvailable'];
  return {
    id: mac || `${ip}_${name}`,
    mac,
    routerId,
    name,
    ip,
    active: fields.Active === '1',
    iconClass: getDefaultClass(fields, name),
    connection:
      fields['X_AVM-DE_VPN'] === '1'
        ? 'vpn'
        : (CONNECTION_BY_INTERFACE.get(fields.InterfaceType) ?? 'unknown'),
    lanPort: Number(fields['X_AVM-DE_Port']) || undefined,
    linkSpeedMbps: Number(fields['X_AVM-DE_Speed']) || undefined,
    model: fields['X_AVM-DE_Model'] || undefined,
    isGuest: fields['X_AVM-DE_Guest'] === '1',
    isBlocked: fields['X_AVM-DE_Disallow'] === '1',
    wanAccess: wanAccess === 'granted' || wanAccess === 'denied' ? wanAccess : 'unknown',
    filterProfileId: fields['X_AVM-DE_FilterProfileID'] || undefined,
    isExtraTimeAvailable: ticketFlag === undefined ? undefined : ticketFlag === '1',
  };
}

function parseHosts(entries: HostFields[], routerId: string): NetDevice[] {
  const countById = new Map<string, number>();
  return entries.map(fields => {
    const host = parseHost(fields, routerId);
    // A host with several IP addresses is listed once for each.
    const earlierCount = countById.get(host.id) ?? 0;
    countById.set(host.id, earlierCount + 1);
    return earlierCount === 0 ? host : { ...host, id: `${host.id}_${earlierCount}` };
  });
}

export function parseHostList(xml: string, routerId: string): NetDevice[] {
  return parseHosts(findChildren(parseXml(xml, 'List'), 'Item').map(getFields), routerId);
}

async function fetchHostList({ tr064, routerId }: RouterClient): Promise<NetDevice[]> {
  const { 'NewX_AVM-DE_HostListPath': path } = await tr064.callAction(GET_HOST_LIST_PATH, {});
  if (!path) {
    throw new AppError('unexpectedReply', 'NewX_AVM-DE_HostListPath is empty');
  }
  return parseHostList(await tr064.fetchDocument(path), routerId);
}

async function fetchHostEntries({ tr064, routerId }: RouterClient): Promise<NetDevice[]> {
  const { NewHostNumberOfEntries } = await tr064.callAction(GET_HOST_COUNT, {});
  const entries: HostFields[] = [];
  while (entries.length < Number(NewHostNumberOfEntries)) {
    const entry = await tr064.callAction(GET_HOST_ENTRY, { NewIndex: entries.length });
    entries.push({
      IPAddress: entry.NewIPAddress,
      MACAddress: entry.NewMACAddress,
      Active: entry.NewActive,
      HostName: entry.NewHostName,
      InterfaceType: entry.NewInterfaceType,
    });
  }
  return parseHosts(entries, routerId);
}

/** Takes two requests for any number of hosts, or one for each where the firmware has no list. */
export async function fetchHosts(client: RouterClient): Promise<NetDevice[]> {
  try {
    return await fetchHostList(client);
  } catch (error) {
    if (hasFaultCode(error, 401)) {
      return fetchHostEntries(client);
    }
    throw error;
  }
}

/** Success means that the router sent the packet, not that the host woke. */
export async function wakeHost({ tr064 }: RouterClient, mac: string): Promise<void> {
  await tr064.callAction(WAKE_ON_LAN, { NewMACAddress: mac });
}

import { createSearchKey, createSearchMatcher, foldText } from '../search';
import { parseMacAddress } from './mac-address';
import type { NetDevice } from './net-device';
import type { TrafficByMac } from './traffic';
import { findRadioByChannel, type WifiBand, type WifiClient } from './wifi-band';

export const DEVICE_SORT_ORDERS = ['traffic', 'name', 'address'] as const;

export type DeviceSortOrder = (typeof DEVICE_SORT_ORDERS)[number];

export interface MonitoredDevice extends NetDevice {
  radio?: WifiBand;
  signalPercent?: number;
  isThisPhone?: boolean;
}

interface LiveData {
  traffic?: TrafficByMac;
  bands?: WifiBand[];
  wifiClients?: WifiClient[];
  phoneAddress?: string;
}

/** Adds the current rates and the WiFi link to the active hosts. */
export function addLiveData(
  hosts: NetDevice[],
  { traffic = {}, bands = [], wifiClients = [], phoneAddress }: LiveData,
): MonitoredDevice[] {
  const clientByMac = new Map(wifiClients.map(client => [client.mac, client]));
  return hosts.map(host => {
    if (!host.active) {
      return host;
    }
    const client = clientByMac.get(host.mac);
    const history = host.wanAccess === 'denied' ? undefined : traffic[host.mac];
    return {
      ...host,
      downKbps: history?.downKbps.at(-1),
      upKbps: history?.upKbps.at(-1),
      radio: client && findRadioByChannel(bands, client.channel),
      signalPercent: client?.signalPercent,
      isThisPhone: host.ip === phoneAddress,
    };
  });
}

export function countBandDevices(devices: MonitoredDevice[], band: WifiBand): number {
  return devices.filter(
    ({ active, isGuest, radio }) =>
      active && (isGuest ? band.band === 'guest' : radio?.instance === band.instance),
  ).length;
}

/** Matches the name, the model, the IP address, and the MAC address in any notation. */
export function searchDevices<T extends NetDevice>(devices: T[], query: string): T[] {
  const isMatch = createSearchMatcher(query);
  const queriedMac = parseMacAddress(query);
  return devices.filter(
    ({ name, model = '', ip, mac }) =>
      mac === queriedMac || isMatch(createSearchKey(`${name} ${model} ${ip} ${mac}`)),
  );
}

/** Pads numbers, so that `.9` sorts before `.10`. */
function createSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, digits => digits.padStart(5, '0'));
}

function compareKeys(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Active devices come first. Within `order`, ties are sorted by name. */
export function sortDevices<T extends NetDevice>(devices: T[], order: DeviceSortOrder): T[] {
  return devices
    .map(device => ({
      device,
      // A device without rates follows the idle ones, and one without an address comes last.
      rate: order === 'traffic' ? (device.downKbps ?? -1) + (device.upKbps ?? 0) : 0,
      addressKey: order === 'address' ? createSortKey(device.ip || '~') : '',
      nameKey: createSortKey(device.name),
    }))
    .sort(
      (first, second) =>
        Number(second.device.active) - Number(first.device.active) ||
        second.rate - first.rate ||
        compareKeys(first.addressKey, second.addressKey) ||
        compareKeys(first.nameKey, second.nameKey),
    )
    .map(({ device }) => device);
}

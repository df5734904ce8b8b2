import { createSearchKey, createSearchMatcher } from '../search';
import {
  hasCapability,
  SMART_DEVICE_KINDS,
  type SmartDevice,
  type SmartDeviceKind,
} from './smart-device';

interface DeviceFilter {
  kind: SmartDeviceKind | 'all';
  query: string;
}

export const NO_DEVICE_FILTER: DeviceFilter = { kind: 'all', query: '' };

/** One device, or two sockets side by side. */
export interface DeviceRow {
  ains: string[];
  section: 'favorites' | 'others';
}

/** Returns `all`, and each kind that occurs or is selected. */
export function listKindFilters(
  devices: SmartDevice[],
  filter: DeviceFilter,
): DeviceFilter['kind'][] {
  const kinds = new Set([filter.kind, ...devices.map(device => device.kind)]);
  return ['all', ...SMART_DEVICE_KINDS.filter(kind => kinds.has(kind))];
}

/** Returns the matching devices by kind and name, so that a change of state never moves a card. */
export function filterDevices(
  devices: SmartDevice[],
  { kind, query }: DeviceFilter,
): SmartDevice[] {
  const matchesQuery = createSearchMatcher(query);
  const collator = new Intl.Collator(undefined, { numeric: true });
  return devices
    .filter(device => kind === 'all' || device.kind === kind)
    .filter(device => matchesQuery(createSearchKey(`${device.name} ${device.productName}`)))
    .sort(
      (first, second) =>
        SMART_DEVICE_KINDS.indexOf(first.kind) - SMART_DEVICE_KINDS.indexOf(second.kind) ||
        collator.compare(first.name, second.name),
    );
}

function createSectionRows(
  devices: SmartDevice[],
  section: DeviceRow['section'],
  socketsPerRow: number,
): DeviceRow[] {
  const rows: DeviceRow[] = [];
  let socketRow: DeviceRow | undefined;
  for (const device of devices) {
    const isPlainSocket = device.kind === 'socket' && !hasCapability(device, 'level');
    if (isPlainSocket && socketRow && socketRow.ains.length < socketsPerRow) {
      socketRow.ains.push(device.ain);
    } else {
      rows.push({ ains: [device.ain], section });
      socketRow = isPlainSocket ? rows.at(-1) : undefined;
    }
  }
  return rows;
}

/** Puts the favourites first, and neighbouring sockets into shared rows. */
export function createDeviceRows(
  devices: SmartDevice[],
  favoriteAins: string[],
  socketsPerRow: number,
): DeviceRow[] {
  const favorites = devices.filter(device => favoriteAins.includes(device.ain));
  const others = devices.filter(device => !favoriteAins.includes(device.ain));
  return [
    ...createSectionRows(favorites, 'favorites', socketsPerRow),
    ...createSectionRows(others, 'others', socketsPerRow),
  ];
}

import { z } from 'zod';
import { AppError, ignoreRefusal } from '../../../domain/errors';
import { parseMacAddress } from '../../../domain/network/mac-address';
import { parseJson } from '../../json';
import { HOST_FILTER_SERVICE } from '../actions/parental-control.actions';
import { readBack } from '../client/read-back';
import type { RouterClient } from '../client/router-client';
import {
  findAttribute,
  findElements,
  getControlValue,
  getRowName,
  parseClosedElements,
} from './html';
import { fetchPage, submitPage } from './web-pages';

// Before FRITZ!OS 8.20, only the web UI's device table has the profile of each device.

interface DeviceAccess {
  profileId: string;
  /** Absent where the firmware offers no manual block. */
  isBlocked?: boolean;
}

interface DeviceRow extends DeviceAccess {
  /** `landevice<n>`, or `user<n>` with a new number after each write. It must not be cached. */
  uid: string;
  name: string;
}

const lanDeviceSchema = z.object({
  UID: z.string(),
  name: z.string(),
  mac: z.string().default('').transform(parseMacAddress),
});
const networkPageSchema = z.object({
  data: z.object({ active: z.array(lanDeviceSchema), passive: z.array(lanDeviceSchema) }),
});
const accessSectionSchema = z.object({
  kisi: z.object({ isDeviceBlocked: z.boolean(), profiles: z.object({ selected: z.string() }) }),
});
const devicePageSchema = z.object({
  data: z.object({ vars: z.object({ dev: z.object({ netAccess: accessSectionSchema }) }) }),
});

type LanDevice = z.infer<typeof lanDeviceSchema>;

interface TableMatch {
  device: LanDevice;
  row?: DeviceRow;
  /** True when rows have the device's name, but it is not known which of them is the device. */
  isAmbiguous?: boolean;
}

function parseDeviceTable(html: string): DeviceRow[] {
  const rows = parseClosedElements(html, 'table')
    .flatMap(table => findElements(table, 'tr'))
    .flatMap(row => {
      const [select] = findElements(row, 'select');
      const uid = /^profile:(.+)/.exec(select?.attribs.name ?? '')?.[1];
      const profileId = select && getControlValue(select);
      const blockedText = findAttribute(row, 'data-blocked');
      const isBlocked = blockedText === undefined ? undefined : blockedText === 'true';
      return uid && profileId ? { uid, name: getRowName(row), profileId, isBlocked } : [];
    });
  if (rows.length === 0) {
    throw new AppError('unexpectedReply', 'Page has no complete device table');
  }
  return rows;
}

export function parseDevicePage(text: string): DeviceAccess | undefined {
  const access = parseJson(text, devicePageSchema)?.data.vars.dev.netAccess.kisi;
  return access && { profileId: access.profiles.selected, isBlocked: access.isDeviceBlocked };
}

/** Rows have no MAC address. They match by UID, or else by a name that is unique on both sides. */
function matchRows(devices: LanDevice[], rows: DeviceRow[]): TableMatch[] {
  const rowsByUid = new Map(rows.map(row => [row.uid, row]));
  const unmatchedDevices = devices.filter(({ UID }) => !rowsByUid.has(UID));
  const unmatchedRows = rows.filter(({ uid }) => !uid.startsWith('landevice'));
  return devices.map(device => {
    if (rowsByUid.has(device.UID)) {
      return { device, row: rowsByUid.get(device.UID) };
    }
    const namedRows = unmatchedRows.filter(({ name }) => name === device.name);
    const namedDevices = unmatchedDevices.filter(({ name }) => name === device.name);
    return namedRows.length * namedDevices.length > 1
      ? { device, isAmbiguous: true }
      : { device, row: namedRows[0] };
  });
}

async function fetchTableMatches(client: RouterClient): Promise<TableMatch[]> {
  const rows = parseDeviceTable(await fetchPage(client, 'kidLis'));
  const page = parseJson(await fetchPage(client, 'netDev', { xhrId: 'all' }), networkPageSchema);
  if (!page) {
    throw new AppError('unexpectedReply', 'Page netDev has no device lists');
  }
  return matchRows([...page.data.active, ...page.data.passive], rows);
}

export async function fetchAccessByMac(client: RouterClient): Promise<Map<string, DeviceAccess>> {
  const accessByMac = new Map<string, DeviceAccess>();
  for (const { device, row, isAmbiguous } of await fetchTableMatches(client)) {
    const access = isAmbiguous
      ? await ignoreRefusal(
          fetchPage(client, 'edit_device', { xhrId: 'all', dev: device.UID }).then(parseDevicePage),
        )
      : row;
    if (device.mac && access) {
      accessByMac.set(device.mac, access);
    }
  }
  return accessByMac;
}

async function fetchRow(client: RouterClient, mac: string): Promise<DeviceRow> {
  const match = (await fetchTableMatches(client)).find(({ device }) => device.mac === mac);
  if (match?.isAmbiguous) {
    throw new AppError('deviceNameAmbiguous', 'Several rows of the device table have this name');
  }
  if (!match?.row) {
    throw new AppError('deviceNotRestrictable', 'Device table has no row for this device');
  }
  return match.row;
}

export async function blockInDeviceTable(
  client: RouterClient,
  mac: string,
  isBlocked: boolean,
): Promise<void> {
  const row = await fetchRow(client, mac);
  if (row.isBlocked === undefined) {
    throw new AppError('featureUnavailable', 'Device table has no block control');
  }
  await submitPage(client, { page: 'kidLis', toBeBlocked: row.uid, blocked: String(isBlocked) });
  await readBack(fetchAccessByMac(client), access => access.get(mac)?.isBlocked === isBlocked);
}

export async function assignInDeviceTable(
  client: RouterClient,
  mac: string,
  profileId: string,
): Promise<void> {
  const { uid } = await fetchRow(client, mac);
  await submitPage(client, {
    // Firmware from before the HostFilter service addresses the page by its path.
    ...(client.tr064.hasService(HOST_FILTER_SERVICE)
      ? { page: 'kidLis', editProfiles: 'true' }
      : { oldpage: '/internet/kids_userlist.lua' }),
    [`profile:${uid}`]: profileId,
    apply: '',
  });
  await readBack(fetchAccessByMac(client), access => access.get(mac)?.profileId === profileId);
}

import type { SmartDevice } from '../../../domain/smart-home/smart-device';
import { findChildren, getText, parseXml, type XmlElement } from '../client/xml';
import { parseDevice } from './device-parser';

/** Matches the names that the router assigns, such as `FRITZ!DECT #11`. */
const DEFAULT_NAME_PATTERN = /#\d+$/;

interface ListEntry {
  device: SmartDevice;
  /** The internal number by which units and groups refer to this entry. */
  id: string;
  /** Empty unless the entry is a unit of a HAN-FUN or Zigbee device. */
  parentId: string;
}

function parseEntry(element: XmlElement, routerId: string): ListEntry {
  return {
    device: parseDevice(element, routerId),
    id: element.attributes.id ?? '',
    parentId: getText(element, 'etsiunitinfo', 'etsideviceid').trim(),
  };
}

/** A two-way meter lists import as unit `-1` and export as unit `-2`, both with the same power. */
function mergeMeterUnits(entries: ListEntry[]): ListEntry[] {
  const meters = entries.map(entry => entry.device).filter(device => device.kind === 'meter');
  const findExportUnit = ({ ain }: SmartDevice) =>
    meters.find(meter => ain.endsWith('-1') && meter.ain === ain.replace(/-1$/, '-2'));
  const exportUnits = meters.map(findExportUnit);

  return entries
    .filter(entry => !exportUnits.includes(entry.device))
    .map(entry => {
      const exportUnit = findExportUnit(entry.device);
      const gridExport = exportUnit && { ain: exportUnit.ain, energyWh: exportUnit.energyWh };
      return { ...entry, device: { ...entry.device, gridExport } };
    });
}

/** Replaces each parent by its units. A unit takes the commands, and its parent has the battery. */
function mergeParents(entries: ListEntry[]): SmartDevice[] {
  const devicesById = new Map(entries.map(({ id, device }) => [id, device]));
  const parentIds = entries.map(entry => entry.parentId).filter(Boolean);

  return entries
    .filter(entry => !parentIds.includes(entry.id))
    .map(({ device, parentId }) => {
      const parent = parentId ? devicesById.get(parentId) : undefined;
      if (!parent) {
        return device;
      }
      const isOnlyUnit = parentIds.indexOf(parentId) === parentIds.lastIndexOf(parentId);
      return {
        ...device,
        name: isOnlyUnit && DEFAULT_NAME_PATTERN.test(device.name) ? parent.name : device.name,
        batteryPercent: device.batteryPercent ?? parent.batteryPercent,
        isBatteryLow: device.isBatteryLow || parent.isBatteryLow,
      };
    });
}

function parseGroup(element: XmlElement, routerId: string, entries: ListEntry[]): SmartDevice {
  const memberIds: string[] = getText(element, 'groupinfo', 'members').match(/\d+/g) ?? [];
  const members = entries.filter(
    ({ id, parentId }) => memberIds.includes(id) || memberIds.includes(parentId),
  );
  return { ...parseDevice(element, routerId), memberAins: members.map(({ device }) => device.ain) };
}

/** Returns one device for each AIN. An entry without an AIN cannot be addressed, and is left out. */
export function parseDeviceList(xml: string, routerId: string): SmartDevice[] {
  const root = parseXml(xml, 'devicelist');
  const entries = findChildren(root, 'device').map(element => parseEntry(element, routerId));
  const devices = [
    ...mergeParents(mergeMeterUnits(entries)),
    ...findChildren(root, 'group').map(element => parseGroup(element, routerId, entries)),
  ].filter(device => device.ain !== '');
  return [...new Map(devices.map(device => [device.ain, device])).values()];
}

import { z } from 'zod';
import { deviceClassSchema, type DeviceClass } from './device-class';
import type { NetDevice } from './net-device';

/** The user's choices by MAC address. `name` identifies a device that has left the host list. */
export const deviceIconsSchema = z.record(
  z.string(),
  z.object({ iconClass: deviceClassSchema, name: z.string() }),
);

export type DeviceIcons = z.infer<typeof deviceIconsSchema>;

export interface IconEntry {
  mac: string;
  name: string;
  iconClass: DeviceClass;
  isCustom: boolean;
}

/** Returns one entry for each MAC address in `hosts` or `icons`: custom ones first, then by name. */
export function listIconEntries(hosts: NetDevice[], icons: DeviceIcons): IconEntry[] {
  const storedDevices = Object.entries(icons).map(([mac, choice]) => ({ mac, ...choice }));
  const deviceByMac = new Map([...storedDevices, ...hosts].map(device => [device.mac, device]));
  return [...deviceByMac.values()]
    .filter(({ mac }) => mac !== '')
    .map(({ mac, name, iconClass }) => ({
      mac,
      name,
      iconClass: icons[mac]?.iconClass ?? iconClass,
      isCustom: mac in icons,
    }))
    .sort(
      (first, second) =>
        Number(second.isCustom) - Number(first.isCustom) || first.name.localeCompare(second.name),
    );
}

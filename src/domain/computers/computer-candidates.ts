import type { DeviceClass } from '../network/device-class';
import type { NetDevice } from '../network/net-device';
import { createSearchKey, createSearchMatcher } from '../search';

const COMPUTER_CLASSES: DeviceClass[] = ['computer', 'laptop', 'server'];

type Candidate = Pick<NetDevice, 'name' | 'mac' | 'ip' | 'iconClass'>;

export function isComputerClass({ iconClass }: Candidate): boolean {
  return COMPUTER_CLASSES.includes(iconClass);
}

/** Returns the devices that can still be added and match `query`: computers first, then by name. */
export function listComputerCandidates<T extends Candidate>(
  devices: T[],
  addedMacs: string[],
  query: string,
): T[] {
  const matchesQuery = createSearchMatcher(query);
  const collator = new Intl.Collator();
  return devices
    .filter(({ mac }) => mac !== '' && !addedMacs.includes(mac))
    .filter(({ name, ip, mac }) => matchesQuery(createSearchKey(`${name} ${ip} ${mac}`)))
    .sort(
      (first, second) =>
        Number(isComputerClass(second)) - Number(isComputerClass(first)) ||
        collator.compare(first.name, second.name),
    );
}

import { z } from 'zod';
import { netDeviceSchema } from '../network/net-device';
import type { RouterDateTime } from '../routers/router-time';
import type { ProfileSummary } from './profile';
import { isAllowedAt, type TimePlan } from './time-plan';

export const familyDeviceSchema = netDeviceSchema.extend({
  /** True when the block comes from pausing the device's profile on this phone. */
  isPaused: z.boolean(),
});

export type FamilyDevice = z.infer<typeof familyDeviceSchema>;

/** A device's time online today. */
export interface TimeUsage {
  mac: string;
  usedSec: number;
  /** Absent without a limit. */
  limitSec?: number;
  /** What is left of running and reserved tickets. */
  extraSec: number;
  isShared: boolean;
}

export type AccessState =
  'online' | 'disconnected' | 'paused' | 'blocked' | 'outsideHours' | 'budgetExhausted' | 'denied';

export type ProfileState = AccessState | 'partlyPaused';

interface AccessContext {
  usage?: TimeUsage;
  timePlan?: TimePlan;
  now: RouterDateTime;
}

function findDenialReason({ usage, timePlan, now }: AccessContext): AccessState | undefined {
  if (usage?.extraSec) {
    return undefined;
  }
  if (usage?.limitSec && usage.usedSec >= usage.limitSec) {
    return 'budgetExhausted';
  }
  return timePlan && !isAllowedAt(timePlan, now) ? 'outsideHours' : undefined;
}

/** Says why a device has no internet now. The router reports only whether it has. */
export function getAccessState(device: FamilyDevice, context: AccessContext): AccessState {
  if (device.isBlocked) {
    return device.isPaused ? 'paused' : 'blocked';
  }
  const allowedState = device.active ? 'online' : 'disconnected';
  if (device.wanAccess === 'granted') {
    return allowedState;
  }
  return findDenialReason(context) ?? (device.wanAccess === 'denied' ? 'denied' : allowedState);
}

const STATES_BY_PRECEDENCE: AccessState[] = [
  'online',
  'outsideHours',
  'budgetExhausted',
  'denied',
  'disconnected',
  'blocked',
];

/** Summarises the states of a profile's devices. Returns undefined when it has none. */
export function getProfileState(states: AccessState[]): ProfileState | undefined {
  if (states.includes('paused')) {
    const isComplete = states.every(state => state === 'paused' || state === 'blocked');
    return isComplete ? 'paused' : 'partlyPaused';
  }
  return STATES_BY_PRECEDENCE.find(state => states.includes(state));
}

export function listProfileDevices<Device extends Pick<FamilyDevice, 'filterProfileId'>>(
  devices: Device[],
  profileId: string,
): Device[] {
  return devices.filter(device => device.filterProfileId === profileId);
}

/** Personal profiles come first, and devices without a known profile last. */
export function sortByProfile(devices: FamilyDevice[], profiles: ProfileSummary[]): FamilyDevice[] {
  const assignedDevices = [
    ...profiles.filter(({ kind }) => kind === 'personal'),
    ...profiles.filter(({ kind }) => kind !== 'personal'),
  ].flatMap(({ id }) => listProfileDevices(devices, id));
  return [...new Set([...assignedDevices, ...devices])];
}

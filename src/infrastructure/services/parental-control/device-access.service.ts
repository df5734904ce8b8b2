import {
  addTicketTime,
  fetchTimeUsage,
  writeBlockState,
  writeDeviceProfile,
} from '../../../data/router/parental-control/device-access.api';
import { getPausedDevicesStore, removePauses } from '../../../data/store/paused-devices.store';
import { hasErrorCode, ignoreFailure, isConnectionError } from '../../../domain/errors';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import { defineRouterLock, type AppContext } from '../../app-context';
import {
  invalidateTimeUsage,
  recordDeviceWrite,
  resolveDevices,
} from '../../queries/family-devices.query';

export interface DeviceResults {
  succeeded: FamilyDevice[];
  failed: FamilyDevice[];
  /** The error of the first failed device. */
  error?: unknown;
}

// A resume that overlapped with a pause would miss the devices that the pause has not reached yet.
const runExclusively = defineRouterLock();

/** Runs `operation` exclusively, on `devices` as the router lists them at that moment. */
function runWithCurrentDevices<T>(
  app: AppContext,
  routerId: string,
  devices: FamilyDevice[],
  operation: (currentDevices: FamilyDevice[]) => Promise<T>,
): Promise<T> {
  return runExclusively(app, routerId, async () =>
    operation(await resolveDevices(app, routerId, devices)),
  );
}

/** Writes to one device after the other. Rejects only if the write fails for all of them. */
async function writeEach(
  devices: FamilyDevice[],
  writeDevice: (device: FamilyDevice) => Promise<void>,
): Promise<DeviceResults> {
  const succeeded: FamilyDevice[] = [];
  const errors: unknown[] = [];
  for (const device of devices) {
    try {
      await writeDevice(device);
      succeeded.push(device);
    } catch (error) {
      errors.push(error);
      if (isConnectionError(error) || hasErrorCode(error, 'secondFactorCancelled')) {
        break;
      }
    }
  }
  if (errors.length > 0 && succeeded.length === 0) {
    throw errors[0];
  }
  const failed = devices.filter(device => !succeeded.includes(device));
  return { succeeded, failed, error: errors[0] };
}

/** Sets or lifts a lasting block. Either ends the device's pause. */
async function writeBlock(app: AppContext, device: FamilyDevice, isBlocked: boolean) {
  await app.connections.runOperation(device.routerId, client =>
    writeBlockState(client, device, isBlocked),
  );
  // The router has the change, so a storage failure must not report it as failed.
  await ignoreFailure(
    removePauses(getPausedDevicesStore(app.storage, device.routerId), [device.mac]),
  );
  await recordDeviceWrite(app, device, { isBlocked });
}

async function writePause(app: AppContext, device: FamilyDevice): Promise<void> {
  const pauseStore = getPausedDevicesStore(app.storage, device.routerId);
  // Stored first, so that a block whose reply is lost can still be resumed.
  await pauseStore.update(pauses => ({ ...pauses, [device.mac]: Date.now() }));
  try {
    await app.connections.runOperation(device.routerId, client =>
      writeBlockState(client, device, true),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'outcomeUnknown')) {
      await removePauses(pauseStore, [device.mac]);
    }
    throw error;
  }
  // The second factor can delay the write by minutes, and the host list lags from the write on.
  await ignoreFailure(pauseStore.update(pauses => ({ ...pauses, [device.mac]: Date.now() })));
  await recordDeviceWrite(app, device, { isBlocked: true });
}

function hasPauseRecord(app: AppContext, { mac, routerId }: FamilyDevice): boolean {
  return mac in getPausedDevicesStore(app.storage, routerId).getState();
}

export async function setDeviceBlocked(
  app: AppContext,
  routerId: string,
  { device, isBlocked }: { device: FamilyDevice; isBlocked: boolean },
): Promise<void> {
  await runWithCurrentDevices(app, routerId, [device], currentDevices =>
    writeEach(currentDevices, current => writeBlock(app, current, isBlocked)),
  );
}

export function pauseDevices(
  app: AppContext,
  routerId: string,
  devices: FamilyDevice[],
): Promise<DeviceResults> {
  return runWithCurrentDevices(app, routerId, devices, currentDevices =>
    writeEach(
      currentDevices.filter(device => !device.isBlocked),
      device => writePause(app, device),
    ),
  );
}

/** Unblocks only the devices that a pause blocked. */
export function resumeDevices(
  app: AppContext,
  routerId: string,
  devices: FamilyDevice[],
): Promise<DeviceResults> {
  return runWithCurrentDevices(app, routerId, devices, currentDevices =>
    writeEach(
      currentDevices.filter(device => hasPauseRecord(app, device)),
      device => writeBlock(app, device, false),
    ),
  );
}

/** Returns the budget and extra time in seconds that `device` shares with others, or 0. */
async function fetchSharedAllowanceSec(app: AppContext, device: FamilyDevice): Promise<number> {
  const usage = await app.connections.runOperation(device.routerId, client =>
    fetchTimeUsage(client, device),
  );
  return usage?.isShared ? (usage.limitSec ?? 0) + usage.extraSec : 0;
}

async function writeExtraTime(app: AppContext, devices: FamilyDevice[]): Promise<DeviceResults> {
  const allowancesSec = await Promise.all(
    devices.map(device => fetchSharedAllowanceSec(app, device)),
  );
  return writeEach(devices, async device => {
    // Neither extra time nor a ticket has an effect on a blocked device.
    if (device.isBlocked || hasPauseRecord(app, device)) {
      await writeBlock(app, device, false);
    }
    // With a shared budget, the time added to an earlier device may already apply to this one.
    const previousAllowanceSec = allowancesSec[devices.indexOf(device)] ?? 0;
    if ((await fetchSharedAllowanceSec(app, device)) <= previousAllowanceSec) {
      await app.connections.runOperation(device.routerId, client => addTicketTime(client, device));
    }
    await recordDeviceWrite(app, device, {});
  });
}

/**
 * Adds the time of one ticket, and resumes the devices. One with a lasting block is left out unless
 * all have one. Fails with `extraTimeUnavailable` where only a ticket can give more time.
 */
export function grantExtraTime(
  app: AppContext,
  routerId: string,
  devices: FamilyDevice[],
): Promise<DeviceResults> {
  return runWithCurrentDevices(app, routerId, devices, currentDevices => {
    const eligibleDevices = currentDevices.filter(device => !device.isBlocked || device.isPaused);
    return writeExtraTime(app, eligibleDevices.length > 0 ? eligibleDevices : currentDevices);
  }).finally(() => void invalidateTimeUsage(app, routerId));
}

export async function assignProfile(
  app: AppContext,
  routerId: string,
  { device, profileId }: { device: FamilyDevice; profileId: string },
): Promise<void> {
  await runWithCurrentDevices(app, routerId, [device], currentDevices =>
    writeEach(currentDevices, async current => {
      await app.connections.runOperation(routerId, client =>
        writeDeviceProfile(client, current, profileId),
      );
      await recordDeviceWrite(app, current, { filterProfileId: profileId });
    }),
  );
  void invalidateTimeUsage(app, routerId);
}

/** Resolves to true when one of `devices` has the address that this phone has in the WiFi. */
export async function checkIncludesOwnPhone(
  app: AppContext,
  devices: FamilyDevice[],
): Promise<boolean> {
  const ownAddress = await app.platform.network.getWifiAddress();
  return devices.some(({ ip }) => ip === ownAddress);
}

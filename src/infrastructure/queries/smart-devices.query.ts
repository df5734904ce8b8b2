import { z } from 'zod';
import type { RouterClient } from '../../data/router/client/router-client';
import { fetchSmartDevices, writeDeviceCommand } from '../../data/router/smart-home/smart-home.api';
import { getFavoriteDevicesStore } from '../../data/store/smart-home.store';
import { AppError } from '../../domain/errors';
import {
  applyCommand,
  normalizeCommand,
  type DeviceCommand,
} from '../../domain/smart-home/device-command';
import { smartDeviceSchema, type SmartDevice } from '../../domain/smart-home/smart-device';
import { defineRouterSingleton, type AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';

// Long enough for a blind to travel from end to end.
const MAX_EXECUTION_TIME_MS = 45_000;

/** The last command that the router accepted for each AIN. */
const getAcceptedCommands = defineRouterSingleton(
  () => new Map<string, { command: DeviceCommand; acceptedAt: number }>(),
);

/**
 * The router lists the previous state while it transmits a command, and while a blind travels. The
 * command stays applied for that time, so that a poll does not move its control back.
 */
async function fetchExpectedStates(client: RouterClient, app: AppContext): Promise<SmartDevice[]> {
  const devices = await fetchSmartDevices(client);
  return devices.map(device => {
    const accepted = getAcceptedCommands(app, client.routerId).get(device.ain);
    const isRecent = accepted && Date.now() - accepted.acceptedAt < MAX_EXECUTION_TIME_MS;
    const mayBeMoving = device.kind === 'blind' && !device.blindFault;
    return isRecent && (device.isTransmitting || mayBeMoving)
      ? applyCommand(device, accepted.command)
      : device;
  });
}

export const smartDevicesQuery = defineRouterQuery({
  name: 'smart-devices',
  fetchData: fetchExpectedStates,
  cacheSchema: z.array(smartDeviceSchema),
});

async function getControllableDevice(
  app: AppContext,
  routerId: string,
  ain: string,
): Promise<SmartDevice> {
  const devices =
    smartDevicesQuery.getData(app, routerId) ?? (await smartDevicesQuery.fetch(app, routerId));
  const device = devices.find(candidate => candidate.ain === ain);
  if (!device) {
    throw new AppError('smartDeviceNotFound', 'Device list has no entry for ain');
  }
  // The router can answer with status 200 although such a device ignores the command.
  if (!device.present) {
    throw new AppError('smartDeviceUnreachable', 'Device is not present');
  }
  if (device.lock) {
    throw new AppError('smartDeviceLocked', `Device has the lock "${device.lock}"`);
  }
  return device;
}

/** Sends one command at once, without a timer. The cache changes after the router has accepted it. */
export async function sendDeviceCommand(
  app: AppContext,
  routerId: string,
  input: DeviceCommand,
): Promise<void> {
  const command = normalizeCommand(input);
  const device = await getControllableDevice(app, routerId, command.ain);
  await app.connections.runOperation(routerId, client =>
    writeDeviceCommand(client, device, command),
  );
  getAcceptedCommands(app, routerId).set(command.ain, { command, acceptedAt: Date.now() });
  await smartDevicesQuery.setData(app, routerId, devices =>
    devices.map(cached => (cached.ain === command.ain ? applyCommand(cached, command) : cached)),
  );
  // Only the router knows which members of a group followed, and where a blind stopped.
  if (device.memberAins || (command.type === 'move' && command.direction === 'stop')) {
    void smartDevicesQuery.invalidate(app, routerId);
  }
}

export function toggleFavoriteDevice(
  app: AppContext,
  routerId: string,
  ain: string,
): Promise<void> {
  return getFavoriteDevicesStore(app.storage, routerId).update(ains =>
    ains.includes(ain) ? ains.filter(favoriteAin => favoriteAin !== ain) : [...ains, ain],
  );
}

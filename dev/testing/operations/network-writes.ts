import { AppError } from '../../../src/domain/errors';
import type { WifiBand } from '../../../src/domain/network/wifi-band';
import type { DeviceCommand } from '../../../src/domain/smart-home/device-command';
import type { AppContext } from '../../../src/infrastructure/app-context';
import {
  changeGuestCredentials,
  guestAccessQuery,
} from '../../../src/infrastructure/queries/guest-access.query';
import { wakeDevice } from '../../../src/infrastructure/queries/hosts.query';
import { internetQuery } from '../../../src/infrastructure/queries/internet.query';
import { smartDevicesQuery } from '../../../src/infrastructure/queries/smart-devices.query';
import {
  setGuestEnabled,
  switchWifiBand,
  wifiQuery,
} from '../../../src/infrastructure/queries/wifi.query';
import {
  cancelWps,
  enableAndStartWps,
  startWps,
} from '../../../src/infrastructure/queries/wps.query';
import {
  reconnectInternet,
  restartRouter,
} from '../../../src/infrastructure/services/network/router-control.service';
import { updateRouter } from '../../../src/infrastructure/services/routers/routers.service';
import { getCommandScheduler } from '../../../src/infrastructure/services/smart-home/device-commands.service';
import { SAMPLE_AINS } from '../smart-home-app';
import { STUDY_PC } from '../test-agent';
import { createUniqueText } from './inputs';
import {
  CHECKS_OUTCOME,
  defineOperation,
  getNoInput,
  NEEDS_NO_RIGHT,
  reloadQuery,
  type RouterOperation,
} from './operation';

/** The result `disconnected` has its own text on the screen, and means an unconfirmed write. */
async function switchOffBand(app: AppContext, routerId: string, band: WifiBand): Promise<void> {
  if ((await switchWifiBand(app, routerId, { ...band, enabled: false })) === 'disconnected') {
    throw new AppError('outcomeUnknown', 'switchWifiBand returned disconnected');
  }
}

function defineGuestChange(name: string, field: 'ssid' | 'password'): RouterOperation {
  return defineOperation(
    name,
    changeGuestCredentials,
    async context => {
      await reloadQuery(context, guestAccessQuery);
      return { [field]: createUniqueText(`guest-${field}-`) };
    },
    CHECKS_OUTCOME,
  );
}

function defineDeviceCommand(name: string, command: DeviceCommand): RouterOperation {
  return defineOperation(
    name,
    (app, routerId) => getCommandScheduler(app, routerId).submitCommand(command),
    context => reloadQuery(context, smartDevicesQuery),
    {
      // Steppers and sliders wait for their debounce first.
      timeoutSec: 15.5,
      // The status confirms a command. Its reply is a digit or two, or has no specified content.
      specialResults: { truncatedBody: 'success' },
    },
  );
}

const { blind, hanFunSocket, lamp, socket, thermostat } = SAMPLE_AINS;

export const NETWORK_WRITES: RouterOperation[] = [
  defineOperation(
    'switch on a WiFi band',
    switchWifiBand,
    async context => {
      context.router.wifi.radios[0]!.isEnabled = false;
      const [band] = await reloadQuery(context, wifiQuery);
      return { ...band!, enabled: true };
    },
    CHECKS_OUTCOME,
  ),
  defineOperation(
    'switch off a WiFi band',
    switchOffBand,
    async context => {
      context.router.wifi.radios[1]!.isEnabled = true;
      return (await reloadQuery(context, wifiQuery))[1]!;
    },
    CHECKS_OUTCOME,
  ),
  defineOperation('switch on the guest WiFi', setGuestEnabled, () => true, CHECKS_OUTCOME),
  defineGuestChange('rename the guest WiFi', 'ssid'),
  defineGuestChange('change the guest password', 'password'),
  defineOperation('start WPS', startWps, getNoInput, CHECKS_OUTCOME),
  defineOperation('enable WPS', enableAndStartWps, getNoInput, CHECKS_OUTCOME),
  defineOperation('cancel WPS', cancelWps, getNoInput, CHECKS_OUTCOME),
  defineOperation('wake a device', wakeDevice, () => STUDY_PC.mac, NEEDS_NO_RIGHT),

  defineDeviceCommand('switch a socket', { ain: socket, type: 'switch', on: false }),
  defineDeviceCommand('switch a HAN-FUN socket', { ain: hanFunSocket, type: 'switch', on: true }),
  defineDeviceCommand('set a temperature', { ain: thermostat, type: 'target', target: 23 }),
  defineDeviceCommand('end a boost', { ain: thermostat, type: 'boost', endsAt: undefined }),
  defineDeviceCommand('end an airing', { ain: thermostat, type: 'windowOpen', endsAt: undefined }),
  defineDeviceCommand('dim a lamp', { ain: lamp, type: 'level', percent: 30 }),
  defineDeviceCommand('move a blind', { ain: blind, type: 'move', direction: 'down' }),

  defineOperation(
    'reconnect',
    reconnectInternet,
    context => {
      context.router.internet.connectedAt = Date.now() - 3600_000;
      context.router.internet.reconnectDurationMs = 0;
      return reloadQuery(context, internetQuery);
    },
    // It polls for 90 s, because over remote access the router is gone for that long.
    { timeoutSec: 120, specialResults: { silence: 'reconnectTimeout', reset: 'reconnectTimeout' } },
  ),
  defineOperation(
    'restart',
    restartRouter,
    ({ app, router, routerId }) => {
      router.restartDurationMs = 0;
      return updateRouter(app, routerId, { restartEndsAt: undefined });
    },
    // A router that stops answering after this request has obeyed it.
    { ...CHECKS_OUTCOME, specialResults: { silence: 'success', reset: 'success' } },
  ),
];

import { z } from 'zod';
import { AppError, ignoreRefusal } from '../../../domain/errors';
import type { DeviceCommand } from '../../../domain/smart-home/device-command';
import { hasCapability, type SmartDevice } from '../../../domain/smart-home/smart-device';
import type { StatSeries } from '../../../domain/smart-home/stat-series';
import type { FormFields } from '../../http/http-request';
import type { RequestConfig } from '../../http/pinned-http-client';
import { readText } from '../../http/reply';
import type { RouterClient } from '../client/router-client';
import { parseDeviceList } from './device-list-parser';
import { parseDeviceStatistics, type DeviceStatistics } from './statistics-parser';
import { encodeTarget } from './thermostat-codec';

const BLIND_TARGETS = { up: 'open', stop: 'stop', down: 'close' };
const TIMED_MODE_COMMANDS = { boost: 'sethkrboost', windowOpen: 'sethkrwindowopen' };

const restSeriesSchema = z.object({
  statisticsState: z.string(),
  period: z.string().optional(),
  interval: z.number().optional(),
  values: z.array(z.number().nullable()).optional(),
});

export const restUnitSchema = z.object({
  UID: z.string(),
  statistics: z.object({ energies: z.array(restSeriesSchema).optional() }).optional(),
});

async function sendRequest(
  client: RouterClient,
  kind: RequestConfig['kind'],
  fields: FormFields,
): Promise<string> {
  const reply = await client.web.send(sid => ({
    kind,
    url: '/webservices/homeautoswitch.lua',
    params: { ...fields, sid },
  }));
  const text = readText(reply).trim();
  if (text === 'inval') {
    throw new AppError('smartDeviceUnreachable', `${fields.switchcmd} returned "inval"`);
  }
  return text;
}

/** The replies to most commands are unspecified, but none of them is a web page. */
async function sendCommand(client: RouterClient, fields: FormFields): Promise<string> {
  const text = await sendRequest(client, 'write', fields);
  if (/<(!doctype|html)/i.test(text)) {
    throw new AppError('outcomeUnknown', `Reply to ${fields.switchcmd} is an HTML page`);
  }
  return text;
}

export async function fetchSmartDevices(client: RouterClient): Promise<SmartDevice[]> {
  const xml = await sendRequest(client, 'read', { switchcmd: 'getdevicelistinfos' });
  return parseDeviceList(xml, client.routerId);
}

function encodeCommand(command: DeviceCommand): FormFields {
  switch (command.type) {
    case 'switch':
      return { switchcmd: 'setsimpleonoff', onoff: Number(command.on) };
    case 'target':
      return { switchcmd: 'sethkrtsoll', param: encodeTarget(command.target) };
    case 'level':
    case 'position':
      return { switchcmd: 'setlevelpercentage', level: command.percent };
    case 'move':
      return { switchcmd: 'setblind', target: BLIND_TARGETS[command.direction] };
    case 'boost':
    case 'windowOpen':
      return {
        switchcmd: TIMED_MODE_COMMANDS[command.type],
        endtimestamp: Math.floor((command.endsAt ?? 0) / 1000),
      };
  }
}

/** These commands exist on every firmware, and return the resulting state. */
async function switchRelay(client: RouterClient, ain: string, on: boolean): Promise<void> {
  const switchcmd = on ? 'setswitchon' : 'setswitchoff';
  const state = await sendCommand(client, { switchcmd, ain });
  if (state !== (on ? '1' : '0')) {
    throw new AppError('writeNotApplied', `${switchcmd} did not return the requested state`);
  }
}

export async function writeDeviceCommand(
  client: RouterClient,
  device: SmartDevice,
  command: DeviceCommand,
): Promise<void> {
  if (command.type === 'switch' && hasCapability(device, 'relay')) {
    return switchRelay(client, device.ain, command.on);
  }
  await sendCommand(client, { ...encodeCommand(command), ain: device.ain });
}

export async function fetchDeviceStatistics(
  client: RouterClient,
  ain: string,
): Promise<DeviceStatistics> {
  const xml = await sendRequest(client, 'read', { switchcmd: 'getbasicdevicestats', ain });
  return parseDeviceStatistics(xml, ain, Date.now());
}

/** Returns the energy of the last 24 hours. Null before FRITZ!OS 8.20, and without valid values. */
export async function fetchIntradayEnergy(
  client: RouterClient,
  ain: string,
): Promise<StatSeries | null> {
  const path = `/api/v0/smarthome/overview/units/${encodeURIComponent(ain)}`;
  const unit = await ignoreRefusal(client.web.fetchRest(path, restUnitSchema));
  // In any other state, a meter can return its whole reading as the newest value.
  const series = unit?.statistics?.energies?.find(
    ({ period, statisticsState }) => period === 'day' && statisticsState === 'valid',
  );
  if (!series?.values?.length || !series.interval) {
    return null;
  }
  return {
    ain,
    metric: 'energy',
    period: 'day',
    values: series.values.reverse(),
    stepSec: series.interval,
    endsAt: Date.now(),
  };
}

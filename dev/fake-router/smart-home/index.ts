import {
  createJsonReply,
  createReply,
  createStatusReply,
  type FakeReply,
  type FakeRequest,
} from '../core/http';
import type { RouterCore } from '../core/router-core';
import { WRITE_COMMANDS } from './commands';
import { renderDeviceList } from './device-list';
import { getExportAin, hasFunction, isApiLocked, type FakeSmartDevice } from './devices';
import { createSampleDevices } from './sample-devices';
import { createRestUnit, renderDeviceStatistics } from './statistics';

const REST_UNITS_PATH = '/api/v0/smarthome/overview/units/';
const TYPICAL_DAILY_EXPORT_WH = 1100;

function createTextReply(text: string | number, contentType = 'text/plain'): FakeReply {
  return createReply(`${contentType}; charset=utf-8`, `${text}\n`);
}

class FakeSmartHome {
  devices: FakeSmartDevice[];
  private readonly osVersion: number;

  constructor(core: RouterCore) {
    this.osVersion = core.profile.osVersion;
    this.devices = this.createSupportedSamples();
    core.web.addRoute('/webservices/homeautoswitch.lua', {
      right: 'HomeAuto',
      handleRequest: request => this.handleCommand(request),
    });
    if (this.osVersion >= 8.2) {
      core.web.addRoute(REST_UNITS_PATH, {
        right: 'HomeAuto',
        handleRequest: request => this.handleRestUnit(request),
      });
    }
    core.triggers.set('Toggle holiday mode', () => {
      const thermostat = this.getDevice('Living room');
      thermostat.isHolidayActive = !thermostat.isHolidayActive;
    });
  }

  getDevice(name: string): FakeSmartDevice {
    const device = this.devices.find(candidate => candidate.name === name);
    if (!device) {
      throw new Error(`No smart home device has the name "${name}"`);
    }
    return device;
  }

  /** Removes every other device. */
  keepDevices(...names: string[]): void {
    this.devices = names.map(name => this.getDevice(name));
  }

  /** Replaces the devices with numbered copies of the samples. */
  loadSamples(deviceCount: number): void {
    const samples = this.createSupportedSamples().filter(device => !device.members);
    this.devices = Array.from({ length: deviceCount }, (_, index) => {
      const sample = samples[index % samples.length]!;
      const serialNumber = String(index).padStart(4, '0');
      const ain = sample.ain.slice(0, 6) + serialNumber + sample.ain.slice(10);
      return { ...sample, ain, name: `${sample.name} ${index + 1}` };
    });
  }

  private createSupportedSamples(): FakeSmartDevice[] {
    return createSampleDevices().filter(device => device.product.minOsVersion <= this.osVersion);
  }

  /** The space in an AIN is optional. The AIN of a HAN-FUN or Zigbee parent matches nothing. */
  private findUnit(ain: string): FakeSmartDevice | undefined {
    const matchesAin = (candidate?: string) => candidate?.replace(' ', '') === ain.replace(' ', '');
    const exportingMeter = this.devices.find(device => matchesAin(getExportAin(device)));
    return exportingMeter
      ? { ...exportingMeter, ain, typicalDailyWh: TYPICAL_DAILY_EXPORT_WH }
      : this.devices.find(device => matchesAin(device.ain));
  }

  private handleCommand({ fields }: FakeRequest): FakeReply {
    const name = fields.get('switchcmd') ?? '';
    if (name === 'getdevicelistinfos') {
      return createTextReply(renderDeviceList(this.devices, this.osVersion), 'text/xml');
    }
    const device = this.findUnit(fields.get('ain') ?? '');
    if (!device) {
      return createStatusReply(400);
    }
    return name === 'getbasicdevicestats'
      ? createTextReply(renderDeviceStatistics(device, this.osVersion), 'text/xml')
      : this.executeWrite(name, device, fields);
  }

  private executeWrite(name: string, device: FakeSmartDevice, fields: URLSearchParams): FakeReply {
    const command = WRITE_COMMANDS[name];
    if (
      !command ||
      command.minOsVersion > this.osVersion ||
      !hasFunction(device, command.requiredFunction) ||
      !command.getChanges(fields, device)
    ) {
      return createStatusReply(400);
    }
    if (device.isDisconnected) {
      return createTextReply('inval');
    }
    // The reply for a locked device is unknown. Status 200 without an effect is the worst case.
    for (const target of [device, ...(device.members ?? [])]) {
      if (!isApiLocked(target)) {
        Object.assign(target, command.getChanges(fields, target));
      }
    }
    return createTextReply(command.getResult?.(device) ?? '');
  }

  private handleRestUnit({ path }: FakeRequest): FakeReply {
    const device = this.findUnit(decodeURIComponent(path.slice(REST_UNITS_PATH.length)));
    return device ? createJsonReply(createRestUnit(device)) : createStatusReply(404);
  }
}

export function installSmartHome(core: RouterCore) {
  return new FakeSmartHome(core);
}

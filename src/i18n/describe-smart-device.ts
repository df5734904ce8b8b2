import type { TFunction } from 'i18next';
import { getTarget, type SmartDevice } from '../domain/smart-home/smart-device';
import type { ThermostatTarget } from '../domain/smart-home/thermostat';
import { formatCelsius, formatEnergy, formatPercent, formatPower } from './format-measurement';

export function describeTarget(t: TFunction, language: string, target: ThermostatTarget): string {
  return typeof target === 'number'
    ? formatCelsius(language, target)
    : t(`smartHome.presets.${target}`);
}

function describePosition(t: TFunction, language: string, position: number): string {
  if (position === 0 || position === 100) {
    return t(position === 0 ? 'smartHome.state.open' : 'smartHome.state.closed');
  }
  return t('smartHome.state.partlyClosed', { percent: formatPercent(language, position) });
}

function describeMeter(t: TFunction, language: string, { powerW, energyWh }: SmartDevice) {
  if (powerW === undefined) {
    return energyWh !== undefined && formatEnergy(language, energyWh);
  }
  const power = formatPower(language, Math.abs(powerW));
  return t(powerW < 0 ? 'smartHome.state.exporting' : 'smartHome.state.importing', { power });
}

/** An unknown value yields false. */
function listStateParts(t: TFunction, language: string, device: SmartDevice): (string | false)[] {
  const { on, level, powerW, position, tempC, humidityPercent, detection } = device;
  const target = getTarget(device);
  switch (device.kind) {
    case 'thermostat':
      return [
        target !== undefined && describeTarget(t, language, target),
        tempC !== undefined &&
          t('smartHome.state.measured', { temperature: formatCelsius(language, tempC) }),
      ];
    case 'socket':
    case 'lamp':
      return [
        on !== undefined && t(on ? 'smartHome.state.on' : 'smartHome.state.off'),
        on !== false && level !== undefined && formatPercent(language, level),
        on !== false && powerW !== undefined && formatPower(language, powerW),
      ];
    case 'blind':
      return [position !== undefined && describePosition(t, language, position)];
    case 'meter':
      return [describeMeter(t, language, device)];
    case 'sensor':
      return [
        detection !== undefined && t(`smartHome.state.${detection}`),
        tempC !== undefined && formatCelsius(language, tempC),
        humidityPercent !== undefined &&
          t('smartHome.state.humidity', { percent: formatPercent(language, humidityPercent) }),
      ];
    case 'other':
      return [t('smartHome.state.connected')];
  }
}

/** Returns a device's state in one line, such as "On · 412 W" or "Not reachable". */
export function describeSmartDevice(t: TFunction, language: string, device: SmartDevice): string {
  if (!device.present) {
    return t('smartHome.state.unreachable');
  }
  const parts = listStateParts(t, language, device).filter(Boolean);
  return parts.join(' · ') || t('smartHome.state.unknown');
}

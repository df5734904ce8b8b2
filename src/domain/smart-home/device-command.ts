import type { SmartDevice } from './smart-device';
import { roundTargetC, type ThermostatTarget, type TimedMode } from './thermostat';

export const PERCENT_STEP = 10;

export type BlindDirection = 'up' | 'stop' | 'down';

export type DeviceCommand = { ain: string } & (
  | { type: 'switch'; on: boolean }
  | { type: 'target'; target: ThermostatTarget }
  | { type: 'level' | 'position'; percent: number }
  | { type: 'move'; direction: BlindDirection }
  /** `endsAt` is Unix time in milliseconds, at most 24 hours ahead. Undefined ends the mode. */
  | { type: TimedMode; endsAt: number | undefined }
);

function roundPercent(percent: number): number {
  return Math.min(Math.max(Math.round(percent / PERCENT_STEP) * PERCENT_STEP, 0), 100);
}

/** Rounds the command's value to the range and the steps that are written. */
export function normalizeCommand(command: DeviceCommand): DeviceCommand {
  if (command.type === 'level' || command.type === 'position') {
    return { ...command, percent: roundPercent(command.percent) };
  }
  if (command.type === 'target' && typeof command.target === 'number') {
    return { ...command, target: roundTargetC(command.target) };
  }
  return command;
}

/** Returns the state of `device` once it has executed `command`. */
export function applyCommand(device: SmartDevice, command: DeviceCommand): SmartDevice {
  switch (command.type) {
    case 'switch':
      return { ...device, on: command.on };
    case 'target':
      return typeof command.target === 'number'
        ? { ...device, targetC: command.target, valveMode: undefined }
        : { ...device, targetC: undefined, valveMode: command.target };
    case 'level':
    case 'position':
      return { ...device, [command.type]: command.percent };
    case 'move':
      return {
        ...device,
        position: { up: 0, stop: device.position, down: 100 }[command.direction],
      };
    case 'boost':
    case 'windowOpen': {
      const mode = command.endsAt === undefined ? undefined : { endsAt: command.endsAt };
      return {
        ...device,
        thermostat: device.thermostat && { ...device.thermostat, [command.type]: mode },
      };
    }
  }
}

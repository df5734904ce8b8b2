import { z } from 'zod';
import { thermostatSchema, valveModeSchema, type ThermostatTarget } from './thermostat';

/** In the order of the device list. */
export const SMART_DEVICE_KINDS = [
  'thermostat',
  'socket',
  'lamp',
  'blind',
  'meter',
  'sensor',
  'other',
] as const;

/** `relay` marks the vendor's own sockets, which `onOff` reaches through different commands. */
export const CAPABILITIES = ['onOff', 'relay', 'level', 'energy', 'temperature'] as const;

/** A value that the router does not know is undefined, never 0. */
export const smartDeviceSchema = z.object({
  ain: z.string(),
  routerId: z.string(),
  name: z.string(),
  productName: z.string(),
  /** Selects the card. The controls follow from `capabilities`. */
  kind: z.enum(SMART_DEVICE_KINDS),
  capabilities: z.array(z.enum(CAPABILITIES)),
  present: z.boolean(),
  /** True while the router is sending a command to the device. */
  isTransmitting: z.boolean(),
  on: z.boolean().optional(),
  /** Negative while a meter exports to the grid. */
  powerW: z.number().optional(),
  energyWh: z.number().optional(),
  tempC: z.number().optional(),
  /** Undefined while `valveMode` is set. */
  targetC: z.number().optional(),
  valveMode: valveModeSchema.optional(),
  /** Brightness in percent. */
  level: z.number().optional(),
  /** 0 is open and 100 is closed. */
  position: z.number().optional(),
  humidityPercent: z.number().optional(),
  batteryPercent: z.number().optional(),
  isBatteryLow: z.boolean(),
  /** Why the device accepts no command. */
  lock: z.enum(['holiday', 'summer', 'manual']).optional(),
  detection: z.enum(['open', 'closed', 'motion', 'noMotion', 'alarm', 'noAlarm']).optional(),
  blindFault: z.enum(['obstacle', 'overheated', 'uncalibrated']).optional(),
  thermostat: thermostatSchema.optional(),
  /** The second register of a two-way meter. */
  gridExport: z.object({ ain: z.string(), energyWh: z.number().optional() }).optional(),
  /** Defined for a group. */
  memberAins: z.array(z.string()).optional(),
});

export type SmartDevice = z.infer<typeof smartDeviceSchema>;
export type SmartDeviceKind = SmartDevice['kind'];
export type Capability = (typeof CAPABILITIES)[number];

export function hasCapability(device: SmartDevice, capability: Capability): boolean {
  return device.capabilities.includes(capability);
}

export function getTarget(device: SmartDevice): ThermostatTarget | undefined {
  return device.valveMode ?? device.targetC;
}

export function acceptsCommands(device: SmartDevice): boolean {
  return device.present && device.lock === undefined;
}

const FUNCTION_BITS = {
  thermostat: 6,
  energy: 7,
  temperature: 8,
  relay: 9,
  onOff: 15,
  level: 16,
  blind: 18,
};

export type FunctionName = keyof typeof FUNCTION_BITS;

interface Product {
  name: string;
  functionMask: number;
  minOsVersion: number;
  /** A HAN-FUN or Zigbee product is listed twice: as a parent, and as a unit that takes commands. */
  unit?: { type: number; interfaces: string };
}

export const PRODUCTS = {
  thermostat: { name: 'FRITZ!DECT 301', functionMask: 320, minOsVersion: 6.83 },
  socket: { name: 'FRITZ!DECT 200', functionMask: 35712, minOsVersion: 6 },
  button: { name: 'FRITZ!DECT 440', functionMask: 1048864, minOsVersion: 7.2 },
  repeater: { name: 'FRITZ!DECT Repeater 100', functionMask: 1024, minOsVersion: 6 },
  hanFunSocket: {
    name: 'HAN-FUN',
    functionMask: 40960,
    minOsVersion: 7.2,
    unit: { type: 262, interfaces: '512' },
  },
  colorLamp: {
    name: 'FRITZ!DECT 500',
    functionMask: 237572,
    minOsVersion: 7.2,
    unit: { type: 278, interfaces: '512,514,513' },
  },
  zigbeeLamp: {
    name: 'IKEA of Sweden TRADFRI bulb',
    functionMask: 106500,
    minOsVersion: 7.5,
    unit: { type: 265, interfaces: '512,513' },
  },
  blind: {
    name: 'Rollotron 1213',
    functionMask: 335888,
    minOsVersion: 7.2,
    unit: { type: 281, interfaces: '256,513,516,517' },
  },
  contact: {
    name: 'FRITZ!DECT 350',
    functionMask: 8208,
    minOsVersion: 7.5,
    unit: { type: 513, interfaces: '256' },
  },
  // No source names the meter's unit type and interfaces.
  meter: {
    name: 'FRITZ!Smart Energy 250',
    functionMask: 8322,
    minOsVersion: 8,
    unit: { type: 0, interfaces: '' },
  },
  thermostatGroup: { name: '', functionMask: 4160, minOsVersion: 6.83 },
} satisfies Record<string, Product>;

/** The state of one device, in the router's own units. */
export interface FakeSmartDevice {
  /** For a HAN-FUN or Zigbee product, the identifier of its unit. */
  ain: string;
  name: string;
  product: Product;
  isDisconnected?: boolean;
  isBusy?: boolean;
  isLocked?: boolean;
  batteryPercent?: number;
  isOn?: boolean;
  /** What a socket draws while it is on. A meter's value is negative on export. */
  loadMilliwatts?: number;
  energyWh?: number;
  exportedWh?: number;
  typicalDailyWh?: number;
  decicelsius?: number;
  humidityPercent?: number;
  /** Half degrees Celsius; 253 is off and 254 is on. */
  targetCode?: number;
  errorCode?: number;
  isHolidayActive?: boolean;
  isSummerActive?: boolean;
  boostEndSec?: number;
  windowOpenEndSec?: number;
  /** A lamp's brightness, or the position to which a blind was last sent. */
  levelPercent?: number;
  /** A blind's last movement. It reports `fromPercent` until `endsAt`. */
  travel?: { fromPercent: number; startedAt: number; endsAt: number };
  alertState?: number;
  members?: FakeSmartDevice[];
}

export function hasFunction(device: FakeSmartDevice, name: FunctionName): boolean {
  return (device.product.functionMask >> FUNCTION_BITS[name]) % 2 === 1;
}

/** Returns the identifier of a two-way meter's second unit. */
export function getExportAin(device: FakeSmartDevice): string | undefined {
  return device.exportedWh === undefined ? undefined : `${device.ain.slice(0, -1)}2`;
}

export function getUnixSec(): number {
  return Math.floor(Date.now() / 1000);
}

export function isApiLocked(device: FakeSmartDevice): boolean {
  return Boolean(device.isLocked || device.isHolidayActive || device.isSummerActive);
}

import {
  CAPABILITIES,
  type Capability,
  type SmartDevice,
  type SmartDeviceKind,
} from '../../../domain/smart-home/smart-device';
import { findChild, getFields, type XmlElement } from '../client/xml';
import { parseHalfDegrees, parseThermostat, parseValveMode } from './thermostat-codec';
import { parseFlag, parsePercent, parseScaledInteger } from './values';

/** The bits of `functionbitmask`. */
const BITS = {
  lamp: 1 << 2,
  alarm: 1 << 4,
  thermostat: 1 << 6,
  energy: 1 << 7,
  temperature: 1 << 8,
  relay: 1 << 9,
  onOff: 1 << 15,
  level: 1 << 16,
  blind: 1 << 18,
  humidity: 1 << 20,
};

/** The first match wins, because a lamp can also be switched, and a socket also measures. */
const KIND_MASKS: [SmartDeviceKind, number][] = [
  ['blind', BITS.blind],
  ['thermostat', BITS.thermostat],
  ['lamp', BITS.lamp],
  ['socket', BITS.relay | BITS.onOff],
  ['meter', BITS.energy],
  ['sensor', BITS.alarm | BITS.temperature | BITS.humidity],
];

const CAPABILITY_MASKS: Record<Capability, number> = {
  onOff: BITS.relay | BITS.onOff,
  relay: BITS.relay,
  level: BITS.level,
  energy: BITS.energy,
  temperature: BITS.temperature,
};

const CONTACT_UNIT_TYPES = [513, 514];
const MOTION_UNIT_TYPE = 515;
const BLIND_ALERT_BITS = { obstacle: 1, overheated: 2 };

function getSection(element: XmlElement, name: string) {
  return getFields(findChild(element, name));
}

function parseLock(element: XmlElement): SmartDevice['lock'] {
  const hkr = getSection(element, 'hkr');
  // Both modes also set `lock`, so they are tested first.
  if (parseFlag(hkr.holidayactive)) {
    return 'holiday';
  }
  if (parseFlag(hkr.summeractive)) {
    return 'summer';
  }
  return parseFlag(hkr.lock ?? getSection(element, 'switch').lock) ? 'manual' : undefined;
}

function parseDetection(element: XmlElement): SmartDevice['detection'] {
  const isTriggered = parseFlag(getSection(element, 'alert').state);
  if (isTriggered === undefined) {
    return undefined;
  }
  const unitType = Number(getSection(element, 'etsiunitinfo').unittype);
  if (CONTACT_UNIT_TYPES.includes(unitType)) {
    return isTriggered ? 'open' : 'closed';
  }
  if (unitType === MOTION_UNIT_TYPE) {
    return isTriggered ? 'motion' : 'noMotion';
  }
  return isTriggered ? 'alarm' : 'noAlarm';
}

function parseBlindFault(element: XmlElement): SmartDevice['blindFault'] {
  const alertMask = Number(getSection(element, 'alert').state);
  if (alertMask & BLIND_ALERT_BITS.obstacle) {
    return 'obstacle';
  }
  if (alertMask & BLIND_ALERT_BITS.overheated) {
    return 'overheated';
  }
  const isCalibrated = parseFlag(getSection(element, 'blind').endpositionsset);
  return isCalibrated === false ? 'uncalibrated' : undefined;
}

/** Reads one `<device>` or `<group>`, without regard to the other entries of the list. */
export function parseDevice(element: XmlElement, routerId: string): SmartDevice {
  const ain = element.attributes.identifier?.trim() ?? '';
  const productName = element.attributes.productname ?? '';
  const functionMask = Number(element.attributes.functionbitmask);
  const kind = KIND_MASKS.find(([, mask]) => functionMask & mask)?.[0] ?? 'other';
  const fields = getFields(element);
  const hkr = getSection(element, 'hkr');
  const powerMeter = getSection(element, 'powermeter');
  const powerW = parseScaledInteger(powerMeter.power, 1000);
  const percent = parsePercent(getSection(element, 'levelcontrol').levelpercentage);

  return {
    ain,
    routerId,
    name: fields.name?.trim() || productName || ain,
    productName,
    kind,
    capabilities: CAPABILITIES.filter(capability => functionMask & CAPABILITY_MASKS[capability]),
    present: parseFlag(fields.present) ?? false,
    isTransmitting: parseFlag(fields.txbusy) ?? false,
    on: parseFlag(getSection(element, 'switch').state || getSection(element, 'simpleonoff').state),
    // A house meter that withholds its power, such as one without its PIN, can report 0.
    powerW: kind === 'meter' && powerW === 0 ? undefined : powerW,
    energyWh: parseScaledInteger(powerMeter.energy),
    tempC:
      parseScaledInteger(getSection(element, 'temperature').celsius, 10) ??
      parseHalfDegrees(hkr.tist),
    targetC: parseHalfDegrees(hkr.tsoll),
    valveMode: parseValveMode(hkr.tsoll),
    humidityPercent: parsePercent(getSection(element, 'humidity').rel_humidity),
    // Older firmware reports the battery only inside `<hkr>`.
    batteryPercent: parsePercent(fields.battery ?? hkr.battery),
    isBatteryLow: parseFlag(fields.batterylow ?? hkr.batterylow) ?? false,
    lock: parseLock(element),
    thermostat: kind === 'thermostat' ? parseThermostat(findChild(element, 'hkr')) : undefined,
    // A blind gives `<levelcontrol>` and `<alert>` meanings of its own.
    ...(kind === 'blind'
      ? { position: percent, blindFault: parseBlindFault(element) }
      : { level: percent, detection: parseDetection(element) }),
  };
}

import {
  VALVE_STATES,
  type Thermostat,
  type ThermostatTarget,
} from '../../../domain/smart-home/thermostat';
import { getFields, getText, type XmlElement } from '../client/xml';
import { parseFlag, parseScaledInteger, parseUnixTime } from './values';

// Lower codes are half degrees Celsius, and 255 means unknown.
const OFF_CODE = 253;
const ON_CODE = 254;

export function encodeTarget(target: ThermostatTarget): number {
  return typeof target === 'number' ? target * 2 : { off: OFF_CODE, on: ON_CODE }[target];
}

/** Returns undefined for the codes that are no temperature. */
export function parseHalfDegrees(text: string | undefined): number | undefined {
  const code = parseScaledInteger(text) ?? 0;
  return code > 0 && code < OFF_CODE ? code / 2 : undefined;
}

export function parseValveMode(text: string | undefined): 'off' | 'on' | undefined {
  const code = parseScaledInteger(text);
  if (code === OFF_CODE) {
    return 'off';
  }
  return code === ON_CODE ? 'on' : undefined;
}

function parseTarget(text: string | undefined): ThermostatTarget | undefined {
  return parseValveMode(text) ?? parseHalfDegrees(text);
}

function parseNextChange(hkr: XmlElement | undefined): Thermostat['nextChange'] {
  const startsAt = parseUnixTime(getText(hkr, 'nextchange', 'endperiod'));
  const target = parseTarget(getText(hkr, 'nextchange', 'tchange'));
  return startsAt && target ? { startsAt, target } : undefined;
}

function parseTimedMode(flag: string | undefined, endTime: string | undefined) {
  return parseFlag(flag) ? { endsAt: parseUnixTime(endTime) } : undefined;
}

export function parseThermostat(hkr: XmlElement | undefined): Thermostat {
  const fields = getFields(hkr);
  return {
    comfortTarget: parseTarget(fields.komfort),
    ecoTarget: parseTarget(fields.absenk),
    nextChange: parseNextChange(hkr),
    valveState: VALVE_STATES[Number(fields.errorcode) - 1],
    supportsTimedModes: fields.boostactive !== undefined,
    boost: parseTimedMode(fields.boostactive, fields.boostactiveendtime),
    // The router spells the flag without a final "e".
    windowOpen: parseTimedMode(fields.windowopenactiv, fields.windowopenactiveendtime),
  };
}

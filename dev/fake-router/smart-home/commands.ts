import { getUnixSec, hasFunction, type FakeSmartDevice, type FunctionName } from './devices';

const BLIND_MS_PER_PERCENT = 200;
const MAX_MODE_DURATION_SEC = 24 * 3600;

type Changes = Partial<FakeSmartDevice>;

interface WriteCommand {
  requiredFunction: FunctionName;
  minOsVersion: number;
  /** Returns false when a parameter is missing or out of range. */
  getChanges: (fields: URLSearchParams, device: FakeSmartDevice) => Changes | false;
  /** Without it, the reply is empty. */
  getResult?: (device: FakeSmartDevice) => number;
}

function readInteger(fields: URLSearchParams, name: string): number {
  const text = fields.get(name) ?? '';
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function getBlindPercent({ travel, levelPercent = 0 }: FakeSmartDevice): number {
  if (!travel || Date.now() >= travel.endsAt) {
    return levelPercent;
  }
  const progress = (Date.now() - travel.startedAt) / (travel.endsAt - travel.startedAt);
  return Math.round(travel.fromPercent + (levelPercent - travel.fromPercent) * progress);
}

function moveBlind(device: FakeSmartDevice, levelPercent: number): Changes {
  const fromPercent = getBlindPercent(device);
  const startedAt = Date.now();
  const endsAt = startedAt + Math.abs(levelPercent - fromPercent) * BLIND_MS_PER_PERCENT;
  return { levelPercent, travel: { fromPercent, startedAt, endsAt } };
}

function defineRelayCommand(isOn: boolean): WriteCommand {
  return {
    requiredFunction: 'relay',
    minOsVersion: 6,
    getChanges: () => ({ isOn }),
    getResult: device => Number(device.isOn),
  };
}

function defineTimedCommand(field: 'boostEndSec' | 'windowOpenEndSec'): WriteCommand {
  return {
    requiredFunction: 'thermostat',
    minOsVersion: 7.2,
    getChanges(fields) {
      const endSec = readInteger(fields, 'endtimestamp');
      const durationSec = endSec - getUnixSec();
      const isValid = endSec === 0 || (durationSec > 0 && durationSec <= MAX_MODE_DURATION_SEC);
      return isValid && { [field]: endSec };
    },
    getResult: device => device[field] ?? 0,
  };
}

export const WRITE_COMMANDS: Record<string, WriteCommand> = {
  setswitchon: defineRelayCommand(true),
  setswitchoff: defineRelayCommand(false),
  sethkrboost: defineTimedCommand('boostEndSec'),
  sethkrwindowopen: defineTimedCommand('windowOpenEndSec'),
  setsimpleonoff: {
    requiredFunction: 'onOff',
    minOsVersion: 7.2,
    getChanges(fields) {
      const state = readInteger(fields, 'onoff');
      return state <= 1 && { isOn: state === 1 };
    },
  },
  sethkrtsoll: {
    requiredFunction: 'thermostat',
    minOsVersion: 6.35,
    getChanges(fields) {
      const targetCode = readInteger(fields, 'param');
      const isValid = (targetCode >= 16 && targetCode <= 56) || [253, 254].includes(targetCode);
      return isValid && { targetCode };
    },
  },
  setlevelpercentage: {
    requiredFunction: 'level',
    minOsVersion: 7.2,
    getChanges(fields, device) {
      const levelPercent = readInteger(fields, 'level');
      const changes = hasFunction(device, 'blind')
        ? moveBlind(device, levelPercent)
        : { levelPercent };
      return levelPercent <= 100 && changes;
    },
  },
  setblind: {
    requiredFunction: 'blind',
    minOsVersion: 7.2,
    getChanges(fields, device) {
      const percents: Record<string, number> = {
        open: 0,
        close: 100,
        stop: getBlindPercent(device),
      };
      const levelPercent = percents[fields.get('target') ?? ''];
      return levelPercent !== undefined && moveBlind(device, levelPercent);
    },
  },
};

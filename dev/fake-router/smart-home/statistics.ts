import { getUnixSec, hasFunction, type FakeSmartDevice } from './devices';

const QUARTER_HOUR_SEC = 900;
const DAY_SEC = 86_400;
const MONTH_SEC = 2_678_400;

/** The samples, counted from the newest, for which a device was out of range. */
const GAP_INDEXES = [58, 59, 60, 61, 62];

/** Varies a typical consumption from one sample to the next. */
const LOAD_FACTORS = [0.9, 2, 1.1, 0.25, 1.4, 0.2, 0.8, 1.3, 1.7, 0.6, 0.75];

// Every list of samples is ordered newest first.

function listEnergies(typicalWh: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    Math.round(typicalWh * (LOAD_FACTORS[index % LOAD_FACTORS.length] ?? 1)),
  );
}

function listTemperatures(currentDecicelsius: number): (number | '-')[] {
  return Array.from({ length: 96 }, (_, index) => {
    const angle = (index / 96) * 2 * Math.PI;
    const deviation = 16 * (Math.cos(angle) - 1) + 7 * Math.sin(2 * angle);
    // The sensors resolve half degrees.
    return GAP_INDEXES.includes(index) ? '-' : currentDecicelsius + Math.round(deviation / 5) * 5;
  });
}

export function renderDeviceStatistics(device: FakeSmartDevice, osVersion: number): string {
  const { decicelsius, typicalDailyWh = 0, loadMilliwatts = 0 } = device;
  const dataTime = osVersion >= 7.39 ? ` datatime="${getUnixSec()}"` : '';
  const renderStats = (gridSec: number, values: (number | string)[]) =>
    device.isDisconnected
      ? ''
      : `<stats count="${values.length}" grid="${gridSec}"${dataTime}>${values.join()}</stats>`;

  const metrics: Record<string, string> = {};
  if (decicelsius !== undefined) {
    metrics.temperature = renderStats(QUARTER_HOUR_SEC, listTemperatures(decicelsius));
  }
  if (hasFunction(device, 'energy')) {
    metrics.voltage = renderStats(10, Array<number>(360).fill(230_100));
    metrics.power = renderStats(10, Array<number>(360).fill(loadMilliwatts / 10));
    metrics.energy =
      renderStats(MONTH_SEC, listEnergies(typicalDailyWh * 30, 12)) +
      renderStats(DAY_SEC, listEnergies(typicalDailyWh, 31));
  }
  const elements = Object.entries(metrics).map(([name, stats]) => `<${name}>${stats}</${name}>`);
  return `<devicestats>${elements.join('')}</devicestats>`;
}

/** The reply of the REST interface for one unit. */
export function createRestUnit(device: FakeSmartDevice) {
  const createSeries = (period: string, interval: number, count: number) => {
    if (device.isDisconnected) {
      return { statisticsState: 'notConnected' };
    }
    const values = listEnergies(((device.typicalDailyWh ?? 0) * interval) / DAY_SEC, count);
    // A Smart Energy 250 has been seen to return its whole reading as the newest value.
    return hasFunction(device, 'relay')
      ? { period, interval, statisticsState: 'valid', values }
      : {
          period,
          interval,
          statisticsState: 'unknown',
          values: values.with(0, device.energyWh ?? 0),
        };
  };
  const energies = [
    createSeries('day', QUARTER_HOUR_SEC, 96),
    createSeries('week', DAY_SEC / 4, 28),
    createSeries('month', DAY_SEC, 31),
  ];
  return {
    UID: device.ain,
    ain: device.ain,
    name: device.name,
    isConnected: !device.isDisconnected,
    statistics: { energies: hasFunction(device, 'energy') ? energies : [] },
  };
}

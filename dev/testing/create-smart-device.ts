import type { SmartDevice } from '../../src/domain/smart-home/smart-device';
import type { StatSeries } from '../../src/domain/smart-home/stat-series';

export function createSmartDevice(overrides: Partial<SmartDevice> = {}): SmartDevice {
  return {
    ain: '11630 0000001',
    routerId: 'router-1',
    name: 'Kettle',
    productName: 'FRITZ!DECT 200',
    kind: 'socket',
    capabilities: [],
    present: true,
    isTransmitting: false,
    isBatteryLow: false,
    ...overrides,
  };
}

export function createStatSeries(overrides: Partial<StatSeries> = {}): StatSeries {
  return {
    ain: '11630 0000001',
    metric: 'temp',
    period: 'day',
    values: [],
    stepSec: 900,
    endsAt: 0,
    ...overrides,
  };
}

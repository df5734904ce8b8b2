import assert from 'node:assert/strict';
import path from 'node:path';
import { z } from 'zod';
import { parseDeviceList } from '../../src/data/router/smart-home/device-list-parser';
import { restUnitSchema } from '../../src/data/router/smart-home/smart-home.api';
import { parseDeviceStatistics } from '../../src/data/router/smart-home/statistics-parser';
import { smartDeviceSchema } from '../../src/domain/smart-home/smart-device';
import { omitGaps } from '../../src/domain/smart-home/stat-series';
import type { CaptureCheck } from './capture-check';

function assertPlausibleCelsius(celsius = 20): void {
  assert.ok(celsius > -40 && celsius < 60, `${celsius} °C is implausible`);
}

function checkDeviceList(text: string, relativePath: string): void {
  // The reply to `getdeviceinfos` is one entry of the list.
  const xml = text.includes('<devicelist') ? text : `<devicelist>${text}</devicelist>`;
  const devices = z.array(smartDeviceSchema).min(1).parse(parseDeviceList(xml, 'router'));
  for (const device of devices) {
    assert.notEqual(device.kind, 'other', `${device.name} has no known kind`);
    assertPlausibleCelsius(device.tempC);
    assertPlausibleCelsius(device.targetC);
  }
  const expectedKind = /thermostat|socket|lamp|blind|meter/.exec(path.basename(relativePath))?.[0];
  if (expectedKind) {
    assert.deepEqual(new Set(devices.map(device => device.kind)), new Set([expectedKind]));
  }
}

export const CAPTURE_CHECKS: CaptureCheck[] = [
  { pathPattern: /smart-home\/(?!stats-).*\.xml$/, checkCapture: checkDeviceList },
  {
    pathPattern: /smart-home\/stats-/,
    checkCapture(text) {
      const { temperature, dailyEnergy } = parseDeviceStatistics(text, 'ain', Date.now());
      assert.equal(temperature?.values.length, 96);
      omitGaps(temperature.values).forEach(celsius => assertPlausibleCelsius(celsius));
      assert.equal(dailyEnergy?.values.length, text.includes('<energy>') ? 31 : undefined);
    },
  },
  {
    pathPattern: /smart-home\/rest-units/,
    checkCapture: text => z.array(restUnitSchema).parse(JSON.parse(text)),
  },
  {
    pathPattern: /smart-home\/rest-overview/,
    checkCapture: text => z.object({ units: z.array(restUnitSchema) }).parse(JSON.parse(text)),
  },
];

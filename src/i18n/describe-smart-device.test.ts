import { createSmartDevice } from '../../dev/testing/create-smart-device';
import type { Language } from '../domain/settings';
import type { SmartDevice } from '../domain/smart-home/smart-device';
import { createI18n } from './create-i18n';
import { describeSmartDevice } from './describe-smart-device';

async function describeDevice(language: Language, state: Partial<SmartDevice>): Promise<string> {
  const { t } = await createI18n(language);
  return describeSmartDevice(t, language, createSmartDevice(state)).replaceAll('\u00a0', ' ');
}

test.each<[Partial<SmartDevice>, string]>([
  [{ on: true, powerW: 412.3 }, 'On · 412 W'],
  [{ on: true, powerW: 0 }, 'On · 0 W'],
  [{ on: true }, 'On'],
  [{ on: false, powerW: 412 }, 'Off'],
  [{ on: true, present: false }, 'Not reachable'],
  [{ kind: 'socket' }, 'No reading'],
  [{ kind: 'lamp', on: true, level: 78 }, 'On · 78 %'],
  [{ kind: 'blind', position: 0 }, 'Open'],
  [{ kind: 'blind', position: 40 }, '40 % closed'],
  [{ kind: 'blind' }, 'No reading'],
  [{ kind: 'thermostat', targetC: 21, tempC: 20.5 }, '21 °C · Now 20.5 °C'],
  [{ kind: 'thermostat', valveMode: 'off' }, 'Off'],
  [{ kind: 'meter', powerW: -1250 }, 'Exporting 1.25 kW'],
  [{ kind: 'meter', energyWh: 19_025_300 }, '19,025.3 kWh'],
  [{ kind: 'sensor', tempC: 0, humidityPercent: 46 }, '0 °C · 46 % humidity'],
])('describes %j as %j', async (state, expectedText) => {
  expect(await describeDevice('en', state)).toBe(expectedText);
});

test('uses a decimal comma in German', async () => {
  expect(await describeDevice('de', { on: true, powerW: 1.5 })).toBe('An · 1,5 W');
});

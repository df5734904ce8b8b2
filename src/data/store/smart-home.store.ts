import { z } from 'zod';
import {
  EMPTY_TEMPERATURE_HISTORY,
  temperatureHistorySchema,
  type TemperatureHistory,
} from '../../domain/smart-home/temperature-history';
import type { RecordDefinition } from '../storage/record';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

const FAVORITES_RECORD: RecordDefinition<string[]> = {
  name: 'smart-home-favorites',
  kind: 'userData',
  schema: z.array(z.string()),
  initialValue: [],
};

const TARIFF_RECORD: RecordDefinition<number | null> = {
  name: 'energy-tariff',
  kind: 'userData',
  schema: z.number().nullable(),
  initialValue: null,
};

/** The AINs of the favourites. An AIN stays when its device is missing from a poll. */
export function getFavoriteDevicesStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<string[]> {
  return storage.getStore(FAVORITES_RECORD, routerId);
}

/** The price of electricity in euros per kWh, or null before the user has entered one. */
export function getTariffStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<number | null> {
  return storage.getStore(TARIFF_RECORD, routerId);
}

/** Each device has its own record of about 4 kB, so no record grows with the number of devices. */
export function getTemperatureHistoryStore(
  storage: RecordStorage,
  routerId: string,
  ain: string,
): RecordStore<TemperatureHistory> {
  return storage.getStore(
    {
      name: `temperature-history/${ain}`,
      kind: 'userData',
      schema: temperatureHistorySchema,
      initialValue: EMPTY_TEMPERATURE_HISTORY,
    },
    routerId,
  );
}

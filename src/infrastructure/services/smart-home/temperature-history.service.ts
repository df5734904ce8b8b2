import { fetchDeviceStatistics } from '../../../data/router/smart-home/smart-home.api';
import { getTemperatureHistoryStore } from '../../../data/store/smart-home.store';
import { hasErrorCode, ignoreRefusal } from '../../../domain/errors';
import { hasCapability } from '../../../domain/smart-home/smart-device';
import type { StatSeries } from '../../../domain/smart-home/stat-series';
import { isRecordingDue, mergeTemperatures } from '../../../domain/smart-home/temperature-history';
import type { AppContext } from '../../app-context';
import { smartDevicesQuery } from '../../queries/smart-devices.query';

export function storeTemperatures(
  app: AppContext,
  routerId: string,
  ain: string,
  series: StatSeries | undefined,
): Promise<void> {
  return getTemperatureHistoryStore(app.storage, routerId, ain).update(history =>
    mergeTemperatures(history, series, Date.now()),
  );
}

/** Resolves to undefined when the router answers, but has no statistics for this device. */
async function fetchTemperatures(
  app: AppContext,
  routerId: string,
  ain: string,
): Promise<StatSeries | undefined> {
  try {
    const statistics = await app.connections.runOperation(routerId, client =>
      ignoreRefusal(fetchDeviceStatistics(client, ain)),
    );
    return statistics?.temperature;
  } catch (error) {
    if (hasErrorCode(error, 'smartDeviceUnreachable', 'unexpectedReply')) {
      return undefined;
    }
    throw error;
  }
}

/**
 * Stores the last 24 hours of each cached temperature device whose last recording is 12 hours old.
 * It rejects when the connection fails. The next call continues with the remaining devices, also
 * after the system has ended a background task early.
 */
export async function recordTemperatureHistoryIfDue(
  app: AppContext,
  routerId: string,
): Promise<void> {
  const devices = smartDevicesQuery.getData(app, routerId) ?? [];
  for (const { ain } of devices.filter(device => hasCapability(device, 'temperature'))) {
    const history = getTemperatureHistoryStore(app.storage, routerId, ain).getState();
    if (isRecordingDue(history, Date.now())) {
      await storeTemperatures(app, routerId, ain, await fetchTemperatures(app, routerId, ain));
    }
  }
}

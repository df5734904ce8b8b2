import { getFavoriteDevicesStore } from '../../../data/store/smart-home.store';
import { filterDevices, NO_DEVICE_FILTER } from '../../../domain/smart-home/device-rows';
import type { SmartDevice } from '../../../domain/smart-home/smart-device';
import type { AppContext } from '../../app-context';
import { smartDevicesQuery } from '../../queries/smart-devices.query';

type RankedDevice = SmartDevice & { isFavorite: boolean };

export function compareFavoritesFirst(
  first: { isFavorite: boolean },
  second: { isFavorite: boolean },
): number {
  return Number(second.isFavorite) - Number(first.isFavorite);
}

/** Returns a router's cached devices in the order of the Smart Home tab. */
export function listRankedDevices(app: AppContext, routerId: string): RankedDevice[] {
  const favoriteAins = getFavoriteDevicesStore(app.storage, routerId).getState();
  return filterDevices(smartDevicesQuery.getData(app, routerId) ?? [], NO_DEVICE_FILTER)
    .map(device => ({ ...device, isFavorite: favoriteAins.includes(device.ain) }))
    .sort(compareFavoritesFirst);
}

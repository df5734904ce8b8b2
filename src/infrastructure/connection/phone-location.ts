import type { Platform } from '../../domain/platform/platform';
import type { PhoneLocation } from '../../domain/routers/routes';

async function canReadSsid({ permissions, lifecycle }: Platform): Promise<boolean> {
  const permission = lifecycle.isForeground() ? 'location' : 'backgroundLocation';
  return (await permissions.check(permission)) === 'granted';
}

/** Resolves to undefined without WiFi or without the location permission. */
export async function readCurrentSsid(platform: Platform): Promise<string | undefined> {
  return (await canReadSsid(platform)) ? platform.network.getSsid() : undefined;
}

export async function detectPhoneLocation(
  platform: Platform,
  homeSsid: string | undefined,
): Promise<PhoneLocation> {
  if (!homeSsid || !(await canReadSsid(platform))) {
    return 'unknown';
  }
  return (await platform.network.getSsid()) === homeSsid ? 'home' : 'away';
}

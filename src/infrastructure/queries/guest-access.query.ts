import {
  fetchGuestAccess,
  writeGuestPassword,
  writeGuestSsid,
} from '../../data/router/network/guest-access.api';
import { findGuestInstance } from '../../data/router/network/wifi.api';
import type { GuestCredentials } from '../../domain/network/guest-access';
import type { AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';
import { runVerifiedWrite } from './verified-write';
import { wifiQuery } from './wifi.query';

/** Has no `cacheSchema`, because the data holds the passphrase. */
export const guestAccessQuery = defineRouterQuery({
  name: 'guest-access',
  fetchData: async client => fetchGuestAccess(client, await findGuestInstance(client)),
});

/** Each field is its own write and cache update, so the QR code is right if only the first succeeds. */
export async function changeGuestCredentials(
  app: AppContext,
  routerId: string,
  { ssid, password }: Partial<GuestCredentials>,
): Promise<void> {
  const instance = await app.connections.runOperation(routerId, findGuestInstance);
  if (password !== undefined) {
    await runVerifiedWrite(app, routerId, {
      write: client => writeGuestPassword(client, instance, password),
      checkApplied: async client =>
        (await fetchGuestAccess(client, instance)).password === password,
    });
    await guestAccessQuery.setData(app, routerId, access => ({ ...access, password }));
  }
  if (ssid !== undefined) {
    await runVerifiedWrite(app, routerId, {
      write: client => writeGuestSsid(client, instance, ssid),
      checkApplied: async client => (await fetchGuestAccess(client, instance)).ssid === ssid,
    });
    await guestAccessQuery.setData(app, routerId, access => ({ ...access, ssid }));
    await wifiQuery.setData(app, routerId, bands =>
      bands.map(band => (band.instance === instance ? { ...band, ssid } : band)),
    );
  }
}

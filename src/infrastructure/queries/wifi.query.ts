import { z } from 'zod';
import {
  fetchWifiBand,
  fetchWifiBands,
  fetchWifiClients,
  findGuestInstance,
  writeWifiEnabled,
} from '../../data/router/network/wifi.api';
import { hasErrorCode } from '../../domain/errors';
import { wifiBandSchema, type WifiBand } from '../../domain/network/wifi-band';
import type { AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';
import { runVerifiedWrite } from './verified-write';

export const wifiQuery = defineRouterQuery({
  name: 'wifi',
  fetchData: fetchWifiBands,
  cacheSchema: z.array(wifiBandSchema),
});

export const wifiClientsQuery = defineRouterQuery({
  name: 'wifi-clients',
  fetchData: fetchWifiClients,
});

async function setInstanceEnabled(
  app: AppContext,
  routerId: string,
  { instance, enabled }: Pick<WifiBand, 'instance' | 'enabled'>,
): Promise<void> {
  await runVerifiedWrite(app, routerId, {
    write: client => writeWifiEnabled(client, instance, enabled),
    checkApplied: async client => (await fetchWifiBand(client, instance)).enabled === enabled,
  });
  await wifiQuery.setData(app, routerId, bands =>
    bands.map(band => (band.instance === instance ? { ...band, enabled } : band)),
  );
}

export async function setGuestEnabled(
  app: AppContext,
  routerId: string,
  enabled: boolean,
): Promise<void> {
  const instance = await app.connections.runOperation(routerId, findGuestInstance);
  await setInstanceEnabled(app, routerId, { instance, enabled });
}

/**
 * Switches a radio or the guest network to `band.enabled`. Resolves to `disconnected` when switching
 * off left the router unreachable: that is expected if the phone used this band, but unconfirmed.
 */
export async function switchWifiBand(
  app: AppContext,
  routerId: string,
  band: Pick<WifiBand, 'band' | 'instance' | 'enabled'>,
): Promise<'confirmed' | 'disconnected'> {
  try {
    await (band.band === 'guest'
      ? setGuestEnabled(app, routerId, band.enabled)
      : setInstanceEnabled(app, routerId, band));
    return 'confirmed';
  } catch (error) {
    if (band.enabled || !hasErrorCode(error, 'outcomeUnknown')) {
      throw error;
    }
    void wifiQuery.invalidate(app, routerId);
    return 'disconnected';
  }
}

import { z } from 'zod';
import { fetchHosts, wakeHost } from '../../data/router/network/hosts.api';
import { netDeviceSchema } from '../../domain/network/net-device';
import type { AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';

export const hostsQuery = defineRouterQuery({
  name: 'hosts',
  fetchData: fetchHosts,
  cacheSchema: z.array(netDeviceSchema),
});

/** `mac` has the form that `parseMacAddress` returns. */
export function wakeDevice(app: AppContext, routerId: string, mac: string): Promise<void> {
  return app.connections.runOperation(routerId, client => wakeHost(client, mac));
}

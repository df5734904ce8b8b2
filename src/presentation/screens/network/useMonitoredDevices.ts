import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { addLiveData } from '../../../domain/network/device-list';
import type { TrafficByMac } from '../../../domain/network/traffic';
import { hostsQuery } from '../../../infrastructure/queries/hosts.query';
import { wifiClientsQuery, wifiQuery } from '../../../infrastructure/queries/wifi.query';
import { useApp } from '../../hooks/useApp';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useCachedRouterData, useRouterQuery } from '../../hooks/useRouterQuery';

/** For data that changes far less often than rates. */
export const STATUS_POLLING = { pollIntervalMs: 20_000 };

/** Returns undefined in a foreign WiFi, where the same address belongs to another device. */
function usePhoneAddress(): string | undefined {
  const { network } = useApp().platform;
  const state = useConnectionState();
  const isAtHome =
    state.status === 'online' && state.route.kind === 'local' && !state.route.mayBeForeign;
  const { data: address } = useQuery({
    queryKey: ['phone-address'],
    queryFn: async () => (await network.getWifiAddress()) ?? null,
    enabled: isAtHome,
  });
  return isAtHome && address ? address : undefined;
}

/** Polls the host list, and adds `traffic` and the cached WiFi links to its devices. */
export function useMonitoredDevices(traffic?: TrafficByMac) {
  const hosts = useRouterQuery(hostsQuery, STATUS_POLLING);
  const bands = useCachedRouterData(wifiQuery);
  const wifiClients = useCachedRouterData(wifiClientsQuery);
  const phoneAddress = usePhoneAddress();
  const data = useMemo(
    () => hosts.data && addLiveData(hosts.data, { traffic, bands, wifiClients, phoneAddress }),
    [hosts.data, traffic, bands, wifiClients, phoneAddress],
  );
  return { data, error: hosts.error, refetch: hosts.refetch };
}

import { TRAFFIC_SAMPLE_INTERVAL_MS } from '../../../domain/network/traffic';
import type { RouterQuery } from '../../../infrastructure/queries/router-query';
import {
  deviceTrafficQuery,
  totalTrafficQuery,
  trafficSourceQuery,
} from '../../../infrastructure/queries/traffic.query';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useRouterQuery } from '../../hooks/useRouterQuery';

/** Unlike other router data, rates that could not be refreshed are not shown. */
function useLiveQuery<T>(query: RouterQuery<T>, isEnabled = true) {
  const isOffline = useIsOffline();
  const { data, error, refetch } = useRouterQuery(query, {
    isEnabled: isEnabled && !isOffline,
    pollIntervalMs: TRAFFIC_SAMPLE_INTERVAL_MS,
  });
  return { data: error || isOffline ? undefined : data, error, refetch };
}

export function useTotalTraffic() {
  return useLiveQuery(totalTrafficQuery);
}

export function useDeviceTraffic() {
  const source = useRouterQuery(trafficSourceQuery);
  const rates = useLiveQuery(deviceTrafficQuery, Boolean(source.data));
  const { error, refetch } = source.data ? rates : source;
  return { data: rates.data, isUnsupported: source.data === null, error, refetch };
}

export type DeviceTraffic = ReturnType<typeof useDeviceTraffic>;

import { focusManager, notifyManager, QueryClient } from '@tanstack/react-query';
import type { AppLifecycle } from '../../domain/platform/device';

// Long enough that the components of one screen share a fetch.
const DEFAULT_STALE_TIME_MS = 1000;

export function createQueryClient(lifecycle: AppLifecycle): QueryClient {
  // With the default timer, a second tap can arrive before its button knows that a write is pending.
  notifyManager.setScheduler(notify => void Promise.resolve().then(notify));
  focusManager.setFocused(lifecycle.isForeground());
  lifecycle.subscribe(isForeground => focusManager.setFocused(isForeground));

  // `networkMode: 'always'`: a router is reachable without internet, and a write is never queued.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        staleTime: DEFAULT_STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

/** Refetches what mounted screens show of one router. A fetch in flight is not repeated. */
export function refetchStaleQueries(queryClient: QueryClient, routerId: string): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: [routerId], type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

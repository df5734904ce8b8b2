import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../../domain/errors';
import type { RouterQuery } from '../../infrastructure/queries/router-query';
import { useApp, useRouterId } from './useApp';
import { useRetainedError } from './useRetainedError';

interface RouterQueryOptions {
  isEnabled?: boolean;
  pollIntervalMs?: number;
}

/**
 * Reads a resource of the active router. It fetches when its screen comes into view, and polls only
 * while that screen is visible and the app is in the foreground.
 */
export function useRouterQuery<T>(
  query: RouterQuery<T>,
  { isEnabled = true, pollIntervalMs }: RouterQueryOptions = {},
): UseQueryResult<T> {
  const isFocused = useIsFocused();
  const result = useQuery({
    ...query.getOptions(useApp(), useRouterId()),
    enabled: isEnabled && isFocused,
    // A poll cannot resolve these errors.
    refetchInterval: ({ state }) =>
      hasErrorCode(state.error, 'permissionDenied', 'featureUnavailable') ? false : pollIntervalMs,
  });
  return useRetainedError(result);
}

/** Follows a resource's cached data without fetching it. Also works outside the navigator. */
export function useCachedRouterData<T>(query: RouterQuery<T>): T | undefined {
  return useQuery({ ...query.getOptions(useApp(), useRouterId()), enabled: false }).data;
}

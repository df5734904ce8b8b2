import { useFocusEffect } from '@react-navigation/native';
import { noop, QueryObserver, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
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
  const app = useApp();
  const options = query.getOptions(app, useRouterId());
  const result = useQuery({ ...options, enabled: false });

  // A separate observer fetches, so that a change of focus does not render the screen again.
  const [fetchObserver] = useState(() => new QueryObserver(app.queryClient, options));
  useEffect(() =>
    fetchObserver.setOptions({
      ...options,
      enabled: isEnabled,
      // A poll cannot resolve these errors.
      refetchInterval: ({ state }) =>
        hasErrorCode(state.error, 'permissionDenied', 'featureUnavailable')
          ? false
          : pollIntervalMs,
    }),
  );
  useFocusEffect(useCallback(() => fetchObserver.subscribe(noop), [fetchObserver]));

  return useRetainedError(result);
}

/** For the screen that lists a resource: it fetches on opening, even within the stale time. */
export function useFreshRouterQuery<T>(query: RouterQuery<T>): UseQueryResult<T> {
  const result = useRouterQuery(query);
  const { refetch } = result;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  return result;
}

/** Follows a resource's cached data without fetching it. Also works outside the navigator. */
export function useCachedRouterData<T>(query: RouterQuery<T>): T | undefined {
  return useQuery({ ...query.getOptions(useApp(), useRouterId()), enabled: false }).data;
}

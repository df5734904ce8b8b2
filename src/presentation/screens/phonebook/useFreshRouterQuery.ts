import { useEffect } from 'react';
import type { RouterQuery } from '../../../infrastructure/queries/router-query';
import { useRouterQuery } from '../../hooks/useRouterQuery';

/** For the screen that lists a resource: it fetches on opening, even within the stale time. */
export function useFreshRouterQuery<T>(routerQuery: RouterQuery<T>) {
  const query = useRouterQuery(routerQuery);
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  return query;
}

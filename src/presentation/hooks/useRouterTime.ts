import { toRouterDateTime, type RouterDateTime } from '../../domain/routers/router-time';
import { useRegion } from './useRegion';

/** The time of this render on the active router's clock. */
export function useRouterTime(): RouterDateTime {
  return toRouterDateTime(Date.now(), useRegion().utcOffsetMinutes);
}

import type { Region } from '../../domain/routers/region';
import { regionQuery } from '../../infrastructure/queries/region.query';
import { useCachedRouterData } from './useRouterQuery';

const UNKNOWN_REGION: Region = {};

/** The active router's region. The Calls tab fetches it after the call list. */
export function useRegion(): Region {
  return useCachedRouterData(regionQuery) ?? UNKNOWN_REGION;
}

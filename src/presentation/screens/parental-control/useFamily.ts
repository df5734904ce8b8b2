import { hasBudget } from '../../../domain/parental-control/budget';
import { getAccessState, type FamilyDevice } from '../../../domain/parental-control/family-device';
import { NEW_PROFILE_ID, type ProfileSummary } from '../../../domain/parental-control/profile';
import { isAlwaysAllowed } from '../../../domain/parental-control/time-plan';
import {
  createTimeUsageQuery,
  familyDevicesQuery,
} from '../../../infrastructure/queries/family-devices.query';
import {
  createProfileSettingsQuery,
  profilesQuery,
} from '../../../infrastructure/queries/profiles.query';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useRouterTime } from '../../hooks/useRouterTime';
import { useScreenRefresh } from '../../hooks/useScreenRefresh';

// The router counts time online in minutes.
const POLL_INTERVAL_MS = 60_000;

export function useFamily() {
  return {
    profiles: useRouterQuery(profilesQuery),
    devices: useRouterQuery(familyDevicesQuery, { pollIntervalMs: POLL_INTERVAL_MS }),
    refreshScreen: useScreenRefresh(),
  };
}

/** Loads today's time for devices of `profile`, and says why each of them has no internet. */
export function useDeviceAccess(profile: ProfileSummary | undefined, devices: FamilyDevice[]) {
  const now = useRouterTime();
  const { data: usages = [], isLoading } = useRouterQuery(createTimeUsageQuery(devices), {
    isEnabled: devices.some(device => device.isExtraTimeAvailable !== undefined),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
  const isRestrictable = profile !== undefined && profile.kind !== 'unrestricted';
  const { data: settings } = useRouterQuery(
    createProfileSettingsQuery(profile?.id ?? NEW_PROFILE_ID),
    { isEnabled: isRestrictable && !profile.timePlan },
  );
  const timePlan = isRestrictable ? (profile.timePlan ?? settings?.timePlan) : undefined;
  const hasKnownBudget =
    hasBudget(settings?.budgetMinutes) ||
    usages.some(usage => usage.limitSec) ||
    devices.some(device => device.isExtraTimeAvailable);

  return {
    usages,
    isUsageLoading: isLoading,
    /** False where more time would change nothing. */
    hasTimeLimit: isRestrictable && (hasKnownBudget || !timePlan || !isAlwaysAllowed(timePlan)),
    getState: (device: FamilyDevice) =>
      getAccessState(device, {
        usage: usages.find(({ mac }) => mac === device.mac),
        timePlan,
        now,
      }),
  };
}

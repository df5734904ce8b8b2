import { z } from 'zod';
import { fetchProfileSummaries } from '../../data/router/parental-control/profile-list.api';
import {
  createProfile,
  deleteProfile,
  fetchProfileSettings,
  updateProfile,
} from '../../data/router/parental-control/profiles.api';
import { ignoreMissingPage } from '../../data/router/parental-control/web-pages';
import {
  profileSettingsSchema,
  profileSummarySchema,
  type ProfileChanges,
  type ProfileSettings,
  type ProfileSummary,
} from '../../domain/parental-control/profile';
import type { AppContext } from '../app-context';
import { familyDevicesQuery, invalidateTimeUsage } from './family-devices.query';
import { defineRouterQuery } from './router-query';

export const profilesQuery = defineRouterQuery({
  name: 'profiles',
  fetchData: fetchProfileSummaries,
  cacheSchema: z.array(profileSummarySchema),
});

/** Its data is null where the firmware has no profile form. */
export function createProfileSettingsQuery(profileId: string) {
  return defineRouterQuery({
    name: `profile-settings/${profileId}`,
    fetchData: client => ignoreMissingPage(fetchProfileSettings(client, profileId)),
    cacheSchema: profileSettingsSchema.nullable(),
  });
}

export async function addProfile(
  app: AppContext,
  routerId: string,
  settings: ProfileSettings,
): Promise<ProfileSummary> {
  const profile = await app.connections.runOperation(routerId, client =>
    createProfile(client, settings),
  );
  await profilesQuery.setData(app, routerId, profiles => [
    ...profiles.filter(({ id }) => id !== profile.id),
    profile,
  ]);
  return profile;
}

export async function saveProfileChanges(
  app: AppContext,
  routerId: string,
  { profileId, changes }: { profileId: string; changes: ProfileChanges },
): Promise<void> {
  const settings = await app.connections.runOperation(routerId, client =>
    updateProfile(client, profileId, changes),
  );
  await createProfileSettingsQuery(profileId).setData(app, routerId, () => settings);
  await profilesQuery.setData(app, routerId, profiles =>
    profiles.map(profile =>
      profile.id === profileId
        ? { ...profile, name: changes.name ?? profile.name, timePlan: settings.timePlan }
        : profile,
    ),
  );
  void familyDevicesQuery.invalidate(app, routerId);
  void invalidateTimeUsage(app, routerId);
}

export async function removeProfile(
  app: AppContext,
  routerId: string,
  profileId: string,
): Promise<void> {
  await app.connections.runOperation(routerId, client => deleteProfile(client, profileId));
  await profilesQuery.setData(app, routerId, profiles =>
    profiles.filter(({ id }) => id !== profileId),
  );
  void familyDevicesQuery.invalidate(app, routerId);
}

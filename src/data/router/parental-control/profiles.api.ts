import { AppError, ignoreRefusal } from '../../../domain/errors';
import { getDailyMinutes } from '../../../domain/parental-control/budget';
import { listProfileDevices } from '../../../domain/parental-control/family-device';
import {
  findChanges,
  NEW_PROFILE_ID,
  type AccessProfile,
  type ProfileChanges,
  type ProfileSettings,
  type ProfileSummary,
} from '../../../domain/parental-control/profile';
import { readBack } from '../client/read-back';
import type { RouterClient } from '../client/router-client';
import { fetchDevicesWithProfiles } from './device-access.api';
import {
  applyChanges,
  parseProfileForm,
  readSettings,
  throwUnexpectedForm,
  type ProfileForm,
} from './profile-form';
import { fetchProfileSummaries, fetchProfileTable } from './profile-list.api';
import { fetchPage, submitPage } from './web-pages';

const FORM_PAGE = 'kids_profileedit';

/** A form that has a time plan but no timer items is completed from the profile list. */
async function fetchProfileForm(client: RouterClient, profileId: string): Promise<ProfileForm> {
  const form = parseProfileForm(await fetchPage(client, FORM_PAGE, { edit: profileId }), profileId);
  if (readSettings(form).timePlan) {
    return form;
  }
  const summary = (await fetchProfileSummaries(client)).find(({ id }) => id === profileId);
  return applyChanges(form, { timePlan: summary?.timePlan });
}

export async function fetchProfileSettings(
  client: RouterClient,
  profileId: string,
): Promise<ProfileSettings> {
  return readSettings(await fetchProfileForm(client, profileId));
}

/** Submits the router's current form with `changes`, and returns the settings that it sent. */
async function submitChanges(
  client: RouterClient,
  profileId: string,
  changes: ProfileChanges,
): Promise<ProfileSettings> {
  const form = applyChanges(await fetchProfileForm(client, profileId), changes);
  const settings = readSettings(form);
  if (!settings.timePlan) {
    throwUnexpectedForm('has no timer items, so a write would erase the time plan');
  }
  await submitPage(client, { ...form.fields, page: FORM_PAGE, apply: '' });
  return settings;
}

async function verifySettings(
  client: RouterClient,
  profileId: string,
  expected: ProfileSettings,
): Promise<void> {
  await readBack(
    fetchProfileSettings(client, profileId),
    actual => Object.keys(findChanges(actual, expected)).length === 0,
  );
}

function assertNameUnused(profiles: ProfileSummary[], name: string): void {
  if (profiles.some(profile => profile.name.toLowerCase() === name.toLowerCase())) {
    throw new AppError('duplicateProfileName', 'Another profile has this name');
  }
}

/** Returns the settings that the router has after the write. */
export async function updateProfile(
  client: RouterClient,
  profileId: string,
  changes: ProfileChanges,
): Promise<ProfileSettings> {
  if (changes.name !== undefined) {
    const otherProfiles = (await fetchProfileTable(client)).filter(({ id }) => id !== profileId);
    assertNameUnused(otherProfiles, changes.name);
  }
  const settings = await submitChanges(client, profileId, changes);
  await verifySettings(client, profileId, settings);
  return settings;
}

export async function createProfile(
  client: RouterClient,
  settings: ProfileSettings,
): Promise<ProfileSummary> {
  // The reply has no id, so the name must identify the new profile.
  assertNameUnused(await fetchProfileTable(client), settings.name);
  const sentSettings = await submitChanges(client, NEW_PROFILE_ID, settings);
  const profiles = await readBack(fetchProfileTable(client));
  const profile = profiles.find(({ name }) => name === settings.name);
  if (!profile) {
    throw new AppError('writeNotApplied', 'Profile list lacks the new profile');
  }
  await verifySettings(client, profile.id, sentSettings);
  return profile;
}

export async function deleteProfile(client: RouterClient, profileId: string): Promise<void> {
  await submitPage(client, { page: 'kidPro', delete: profileId });
  await readBack(fetchProfileTable(client), profiles =>
    profiles.every(({ id }) => id !== profileId),
  );
}

/** Returns every profile with its settings and devices. It reads one form for each profile. */
export async function fetchAccessProfiles(client: RouterClient): Promise<AccessProfile[]> {
  const summaries = await fetchProfileSummaries(client);
  const devices = await fetchDevicesWithProfiles(client);
  return Promise.all(
    summaries.map(async summary => {
      const settings: ProfileChanges | undefined =
        summary.kind === 'unrestricted'
          ? { filterMode: 'none' }
          : await ignoreRefusal(fetchProfileSettings(client, summary.id));
      return {
        ...summary,
        ...settings,
        name: summary.name,
        dailyMinutes: getDailyMinutes(settings?.budgetMinutes),
        deviceMacs: listProfileDevices(devices, summary.id).map(({ mac }) => mac),
      };
    }),
  );
}

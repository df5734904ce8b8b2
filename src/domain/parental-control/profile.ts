import { z } from 'zod';
import { nameField } from '../form-fields';
import { MINUTES_PER_DAY, repeatForWeek, timePlanSchema, WHOLE_DAY } from './time-plan';

export const STANDARD_PROFILE_ID = 'filtprof1';
export const GUEST_PROFILE_ID = 'filtprof2';
export const UNRESTRICTED_PROFILE_ID = 'filtprof3';
/** Selects the router's form for a new profile. */
export const NEW_PROFILE_ID = '';

/** The router writes "no limit" as a budget of 24 hours. */
export const UNLIMITED_MINUTES = MINUTES_PER_DAY;
export const DEFAULT_BUDGET_MINUTES = 120;

export const FILTER_MODES = ['none', 'blacklist', 'whitelist'] as const;

export const profileSummarySchema = z.object({
  id: z.string(),
  routerId: z.string(),
  /** Can be empty for a built-in profile. */
  name: z.string(),
  kind: z.enum(['standard', 'guest', 'unrestricted', 'personal']),
  /** Part of the profile list from FRITZ!OS 8.20. */
  timePlan: timePlanSchema.optional(),
});

export const profileSettingsSchema = z.object({
  name: z.string(),
  /** One value for each weekday. Absent where the form has no budget, like `isBudgetShared`. */
  budgetMinutes: z.array(z.number()).optional(),
  isBudgetShared: z.boolean().optional(),
  /** Absent when the router has a plan and does not reveal it. Such a profile is read-only. */
  timePlan: timePlanSchema.optional(),
  filterMode: z.enum(FILTER_MODES),
});

// The limit of the router's own form.
const MAX_PROFILE_NAME_LENGTH = 30;

export const profileNameFormSchema = z.object({
  name: nameField.max(MAX_PROFILE_NAME_LENGTH, 'validation.tooLong'),
});

export type ProfileSummary = z.infer<typeof profileSummarySchema>;
export type ProfileSettings = z.infer<typeof profileSettingsSchema>;
export type ProfileChanges = Partial<ProfileSettings>;
export type FilterMode = ProfileSettings['filterMode'];

/** A complete profile. Its settings are absent where the firmware has no profile form. */
export interface AccessProfile extends ProfileSummary, Omit<ProfileChanges, 'name'> {
  /** Set when every weekday has the same limit. */
  dailyMinutes?: number;
  deviceMacs: string[];
}

export const NEW_PROFILE_SETTINGS: ProfileSettings = {
  name: '',
  budgetMinutes: repeatForWeek(DEFAULT_BUDGET_MINUTES),
  isBudgetShared: true,
  timePlan: repeatForWeek([WHOLE_DAY]),
  filterMode: 'blacklist',
};

/** Returns the fields of `edited` whose values differ from `original`. */
export function findChanges(original: ProfileSettings, edited: ProfileChanges): ProfileChanges {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([key, value]) =>
        JSON.stringify(value) !== JSON.stringify(original[key as keyof ProfileSettings]),
    ),
  );
}

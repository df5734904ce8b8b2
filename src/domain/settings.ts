import { z } from 'zod';

/** Every field has a default, so a record from before the field existed still opens. */
export const settingsSchema = z.object({
  voiceAnnounce: z.boolean().default(false),
  lookupEnabled: z.boolean().default(true),
  notifyCalls: z.boolean().default(true),
  /** Extends `notifyCalls` from missed calls to all incoming ones. */
  notifyAnsweredCalls: z.boolean().default(false),
  notifyVoicemail: z.boolean().default(true),
  notifyFax: z.boolean().default(true),
  /** Keeps the call monitor connected through Android's foreground service. */
  monitorInBackground: z.boolean().default(false),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  language: z.enum(['system', 'en', 'de']).default('system'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = Exclude<Settings['language'], 'system'>;

export function resolveLanguage(setting: Settings['language'], deviceLocale: string): Language {
  if (setting !== 'system') {
    return setting;
  }
  return deviceLocale.toLowerCase().startsWith('de') ? 'de' : 'en';
}

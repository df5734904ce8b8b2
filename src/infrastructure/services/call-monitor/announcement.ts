import type { TFunction } from 'i18next';
import type { CallerIdentity } from '../../../domain/phonebook/caller-directory';
import { resolveLanguage } from '../../../domain/settings';
import type { AppContext } from '../../app-context';

function getAnnouncementText(t: TFunction, number: string, { name, city }: CallerIdentity): string {
  if (name) {
    return t('callMonitor.speech.name', { name });
  }
  if (city) {
    return t('callMonitor.speech.city', { city });
  }
  return t(number ? 'callMonitor.speech.unknown' : 'callMonitor.speech.withheld');
}

/** Speaks in the app's language, provided that the voice setting is on. */
export async function announceCaller(
  app: AppContext,
  number: string,
  caller: CallerIdentity,
): Promise<void> {
  const { speech, device } = app.platform;
  const { voiceAnnounce, language } = app.preferences.getState();
  if (voiceAnnounce) {
    const text = getAnnouncementText(app.i18n.t, number, caller);
    await speech.speakText(text, resolveLanguage(language, device.locale));
  }
}

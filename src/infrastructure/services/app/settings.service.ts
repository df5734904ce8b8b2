import type { Settings } from '../../../domain/settings';
import type { AppContext } from '../../app-context';

export async function updateSettings(app: AppContext, changes: Partial<Settings>): Promise<void> {
  await app.preferences.update(settings => ({ ...settings, ...changes }));
  if (changes.voiceAnnounce === false) {
    await app.platform.speech.stop();
  }
}

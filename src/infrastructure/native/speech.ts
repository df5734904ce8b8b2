import Speech from '@mhpdev/react-native-speech';
import type { TextToSpeech } from '../../domain/platform/speech';

const VOICE_LOCALES = { en: 'en-GB', de: 'de-DE' };

export const nativeSpeech: TextToSpeech = {
  async speakText(text, language) {
    await Speech.speak(text, { language: VOICE_LOCALES[language], ducking: true });
  },

  stop: () => Speech.stop(),
};

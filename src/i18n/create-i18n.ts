import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/settings';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function createI18n(language: Language): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de } },
    // Texts are never rendered as HTML.
    interpolation: { escapeValue: false },
    // Asynchronous initialisation needs a timer, and Android pauses timers in the background.
    initAsync: false,
  });
  return instance;
}

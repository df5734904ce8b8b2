import type { Language } from '../settings';

export interface TextToSpeech {
  speak(text: string, language: Language): Promise<void>;
  stop(): Promise<void>;
}

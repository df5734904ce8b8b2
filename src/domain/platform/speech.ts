import type { Language } from '../settings';

export interface TextToSpeech {
  speakText(text: string, language: Language): Promise<void>;
  stop(): Promise<void>;
}

import { z } from 'zod';
import { AUDIO_OUTPUTS, type AudioOutput } from '../../domain/platform/audio';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

/** Where voicemail plays. It is stored, so that a message never starts louder than the last one. */
export function getAudioOutputStore(storage: RecordStorage): RecordStore<AudioOutput> {
  return storage.getStore<AudioOutput>({
    name: 'audio-output',
    kind: 'userData',
    schema: z.enum(AUDIO_OUTPUTS),
    initialValue: 'speaker',
  });
}

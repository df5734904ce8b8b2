import type { ComponentType, Ref } from 'react';

export const AUDIO_OUTPUTS = ['speaker', 'earpiece'] as const;

export type AudioOutput = (typeof AUDIO_OUTPUTS)[number];

export interface AudioPlayerHandle {
  seekTo(positionSec: number): void;
}

export interface AudioPlayerProps {
  ref: Ref<AudioPlayerHandle>;
  /** A URI from `FileStore.getUri`. A router URL would bypass the certificate pin. */
  uri: string;
  isPaused: boolean;
  output: AudioOutput;
  onLoad: (durationSec: number) => void;
  onProgress: (positionSec: number) => void;
  onEnd: () => void;
  /** A call or another app took over the audio, or the headphones were unplugged. */
  onInterrupt: () => void;
  onError: () => void;
}

export interface AudioPlatform {
  /** Plays one file while it is mounted, also with the ringer muted. It draws nothing. */
  AudioPlayer: ComponentType<AudioPlayerProps>;
}

import type { AudioPlatform } from '../../domain/platform/audio';

export const nativeAudioPlatform: AudioPlatform = {};

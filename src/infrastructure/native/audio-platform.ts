import type { AudioPlatform } from '../../domain/platform/audio';
import { NativeAudioPlayer } from './NativeAudioPlayer';

export const nativeAudioPlatform: AudioPlatform = { AudioPlayer: NativeAudioPlayer };

import type { AudioPlatform } from '../../src/domain/platform/audio';
import type { FakeContext } from './fake-phone';

export function createFakeAudioPlatform(_context: FakeContext) {
  return {} satisfies AudioPlatform;
}

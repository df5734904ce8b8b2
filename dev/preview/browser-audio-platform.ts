import type { AudioPlatform } from '../../src/domain/platform/audio';
import type { FakePlatform } from '../fakes/fake-platform';

export function createBrowserAudioPlatform(_platform: FakePlatform): AudioPlatform {
  return {};
}

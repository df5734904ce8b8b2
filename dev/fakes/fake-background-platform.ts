import type { BackgroundPlatform } from '../../src/domain/platform/background';
import type { FakeContext } from './fake-phone';

export function createFakeBackgroundPlatform(_context: FakeContext) {
  return {} satisfies BackgroundPlatform;
}

import type { ViewCapturePlatform } from '../../src/domain/platform/view-capture';
import type { FakeContext } from './fake-phone';

export function createFakeViewCapturePlatform(_context: FakeContext) {
  return {} satisfies ViewCapturePlatform;
}

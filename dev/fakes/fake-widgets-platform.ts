import type { WidgetsPlatform } from '../../src/domain/platform/widgets';
import type { FakeContext } from './fake-phone';

export function createFakeWidgetsPlatform(_context: FakeContext) {
  return {} satisfies WidgetsPlatform;
}

import type { FaxPlatform } from '../../src/domain/platform/fax';
import type { FakeContext } from './fake-phone';

export function createFakeFaxPlatform(_context: FakeContext) {
  return {} satisfies FaxPlatform;
}

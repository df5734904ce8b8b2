import type { FaxPlatform } from '../../src/domain/platform/fax';
import type { FakePlatform } from '../fakes/fake-platform';

export function createBrowserFaxPlatform(_platform: FakePlatform): FaxPlatform {
  return {};
}

import type { ViewCapturePlatform } from '../../src/domain/platform/view-capture';
import type { FakePlatform } from '../fakes/fake-platform';

export function createBrowserViewCapturePlatform(_platform: FakePlatform): ViewCapturePlatform {
  return {};
}

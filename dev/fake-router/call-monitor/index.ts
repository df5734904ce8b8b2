import type { FakeCallList } from '../call-list';
import type { RouterCore } from '../core/router-core';

export function installCallMonitor(_core: RouterCore, _calls: FakeCallList) {
  return {};
}

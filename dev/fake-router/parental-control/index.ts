import type { RouterCore } from '../core/router-core';
import type { FakeHosts } from '../hosts';

export function installParentalControl(_core: RouterCore, _hosts: FakeHosts) {
  return {};
}

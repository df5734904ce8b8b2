import type { RouterCore } from '../core/router-core';

export function installHosts(_core: RouterCore) {
  return {};
}

export type FakeHosts = ReturnType<typeof installHosts>;

import type { RouterCore } from '../core/router-core';

export function installWifi(_core: RouterCore) {
  return {};
}

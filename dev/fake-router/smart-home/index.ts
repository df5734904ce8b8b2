import type { RouterCore } from '../core/router-core';

export function installSmartHome(_core: RouterCore) {
  return {};
}

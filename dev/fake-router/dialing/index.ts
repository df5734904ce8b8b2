import type { RouterCore } from '../core/router-core';

export function installDialing(_core: RouterCore) {
  return {};
}

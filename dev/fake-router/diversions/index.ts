import type { RouterCore } from '../core/router-core';

export function installDiversions(_core: RouterCore) {
  return {};
}

import type { RouterCore } from '../core/router-core';

export function installPhonebook(_core: RouterCore) {
  return {};
}

import type { FakeCallList } from '../call-list';
import type { RouterCore } from '../core/router-core';
import type { FakeDownloads } from '../downloads';

export function installFax(_core: RouterCore, _calls: FakeCallList, _downloads: FakeDownloads) {
  return {};
}

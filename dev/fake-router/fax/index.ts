import type { FakeCallList } from '../call-list';
import type { RouterCore } from '../core/router-core';
import type { FakeDownloads } from '../downloads';
import { installInbox } from './inbox';
import { installOutbox } from './outbox';

export function installFax(core: RouterCore, calls: FakeCallList, downloads: FakeDownloads) {
  return { receiveFax: installInbox(core, calls, downloads), ...installOutbox(core) };
}

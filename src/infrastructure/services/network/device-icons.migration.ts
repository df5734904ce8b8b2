import {
  getDeviceIconsStore,
  getLegacyDeviceIconsStore,
} from '../../../data/store/device-icons.store';
import type { AppContext } from '../../app-context';
import { hostsQuery } from '../../queries/hosts.query';

/** Returns the routers whose cached host list has `mac`, or all routers if none has it. */
function listOwnerIds(app: AppContext, mac: string): string[] {
  const routerIds = app.routers.getState().map(({ id }) => id);
  const ownerIds = routerIds.filter(id =>
    hostsQuery.getData(app, id)?.some(host => host.mac === mac),
  );
  return ownerIds.length > 0 ? ownerIds : routerIds;
}

/** Moves app-wide icons to their routers' records. An interrupted run can be repeated. */
export async function migrateDeviceIcons(app: AppContext): Promise<void> {
  const legacyStore = getLegacyDeviceIconsStore(app.storage);
  const legacyIcons = Object.entries(legacyStore.getState());
  const isMigrated = legacyIcons.length === 0 && !legacyStore.isCorrupt();
  if (isMigrated || app.routers.isCorrupt()) {
    return;
  }
  for (const { id } of app.routers.getState()) {
    const ownIcons = legacyIcons.filter(([mac]) => listOwnerIds(app, mac).includes(id));
    await getDeviceIconsStore(app.storage, id).update(icons => ({
      ...Object.fromEntries(ownIcons),
      ...icons,
    }));
  }
  await legacyStore.update(() => ({}));
}

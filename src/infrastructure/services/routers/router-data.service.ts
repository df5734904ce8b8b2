import pLimit from 'p-limit';
import { getLostRoutersStore } from '../../../data/store/routers.store';
import { getRouterPrefix, parseRouterId, ROUTERS_DIRECTORY } from '../../../domain/routers/router';
import { defineSingleton, type AppContext } from '../../app-context';
import { writeSecret } from '../app/secrets.service';

// A router's data is spread over stores that share no transaction. So one write to the router list
// commits each change, and whatever the list does not refer to is removed afterwards.

// A new password is not yet in the router list, and must not be taken for an orphan.
const getCleanupLock = defineSingleton(() => pLimit(1));

function getPasswordPrefix(routerId: string): string {
  return `${getRouterPrefix(routerId)}password/`;
}

function isOrphaned(app: AppContext, key: string): boolean {
  const routerId = parseRouterId(key);
  return routerId !== undefined && app.routers.getState().every(({ id }) => id !== routerId);
}

/** The user never deleted a lost router, so its history and files stay for a later recovery. */
function isRemovable(app: AppContext, key: string): boolean {
  const lostRouterIds = getLostRoutersStore(app.storage).getState();
  return isOrphaned(app, key) && lostRouterIds.every(id => id !== parseRouterId(key));
}

function listRouterIds(keys: string[]): string[] {
  return [...new Set(keys.flatMap(key => parseRouterId(key) ?? []))];
}

function isReplacedPassword(app: AppContext, key: string): boolean {
  return app.routers
    .getState()
    .some(({ id, passwordRef }) => key.startsWith(getPasswordPrefix(id)) && key !== passwordRef);
}

async function removeOrphanedSecrets(app: AppContext): Promise<void> {
  const { credentials } = app.platform;
  const keys = await credentials.listKeys();
  const orphanedKeys = keys.filter(key => isOrphaned(app, key) || isReplacedPassword(app, key));
  await Promise.allSettled(orphanedKeys.map(key => credentials.remove(key)));
}

async function removeOrphanedRecords(app: AppContext): Promise<void> {
  const routerIds = listRouterIds(app.storage.listKeys().filter(key => isRemovable(app, key)));
  await Promise.allSettled(routerIds.map(id => app.storage.removeRouterRecords(id)));
}

async function removeOrphanedFiles(app: AppContext): Promise<void> {
  const { files } = app.platform;
  const paths = (await files.listDirectory(ROUTERS_DIRECTORY)).map(getRouterPrefix);
  const orphanedPaths = paths.filter(path => isRemovable(app, path));
  await Promise.allSettled(orphanedPaths.map(path => files.remove(path)));
}

async function cancelOrphanedNotifications(app: AppContext): Promise<void> {
  const { notifier } = app.platform;
  const orphanedIds = (await notifier.listDisplayedIds()).filter(id => isOrphaned(app, id));
  await Promise.allSettled(orphanedIds.map(id => notifier.cancel(id)));
}

/** Removes all data that belongs to no listed router. It never rejects: each launch runs it again. */
export function removeOrphanedData(app: AppContext): Promise<void> {
  const runExclusively = getCleanupLock(app);
  return runExclusively(async () => {
    // An unreadable list says nothing about what is orphaned.
    if (!app.routers.isCorrupt()) {
      await Promise.allSettled([
        removeOrphanedSecrets(app),
        removeOrphanedRecords(app),
        removeOrphanedFiles(app),
        cancelOrphanedNotifications(app),
      ]);
    }
  });
}

/** Stores `password` under a new key. The previous one stays in use until `saveRouter` succeeds. */
export async function savePassword(
  app: AppContext,
  { routerId, password }: { routerId: string; password: string },
  saveRouter: (passwordRef: string) => Promise<void>,
): Promise<void> {
  const passwordRef = getPasswordPrefix(routerId) + app.platform.crypto.createUuid();
  const runExclusively = getCleanupLock(app);
  try {
    await runExclusively(async () => {
      if (app.routers.isCorrupt()) {
        await getLostRoutersStore(app.storage).update(() => listRouterIds(app.storage.listKeys()));
      }
      await writeSecret(app.platform, passwordRef, password);
      await saveRouter(passwordRef);
    });
  } finally {
    await removeOrphanedData(app);
  }
}

import { verifyCredentials } from '../../../data/router/device/account.api';
import { hasErrorCode } from '../../../domain/errors';
import type { Credentials, Router } from '../../../domain/routers/router';
import type { AppContext } from '../../app-context';
import { RouteSelector } from '../../connection/route-selector';
import { removeOrphanedData, savePassword } from './router-data.service';

const DESCRIPTION_MAX_AGE_MS = 24 * 3600_000;

/** Saves changes that affect the connection, and connects again with them. */
export async function updateRouter(
  app: AppContext,
  routerId: string,
  changes: Partial<Router>,
): Promise<void> {
  await app.routers.updateRouter(routerId, () => changes);
  const connection = app.connections.getConnection(routerId);
  connection.reset();
  void connection.checkReachable();
}

/** Replaces the stored login only after the router has accepted the new one. */
export async function changeLogin(
  app: AppContext,
  routerId: string,
  credentials: Credentials,
): Promise<void> {
  const router = app.routers.getRouter(routerId);
  const selector = new RouteSelector({
    platform: app.platform,
    getRouter: () => router,
    getCredentials: () => Promise.resolve(credentials),
  });
  try {
    await verifyCredentials((await selector.getClient()).tr064);
  } catch (error) {
    if (hasErrorCode(error, 'certificateMismatch')) {
      // The certificate must be approved first, so the connection has to reach that state.
      await updateRouter(app, routerId, { isPasswordRejected: false });
    }
    throw error;
  } finally {
    selector.dispose();
  }
  const { username, password } = credentials;
  await savePassword(app, { routerId, password }, passwordRef =>
    updateRouter(app, routerId, { username, passwordRef, isPasswordRejected: false }),
  );
}

/** Notices a firmware update, which can add services, within a day. */
export async function refreshStaleDescription(app: AppContext, routerId: string): Promise<void> {
  if (Date.now() - app.routers.getRouter(routerId).describedAt < DESCRIPTION_MAX_AGE_MS) {
    return;
  }
  const { model, firmware, controlUrls } = await app.connections.runOperation(routerId, client =>
    client.fetchDescription(),
  );
  await app.routers.updateRouter(routerId, router => ({
    model,
    firmware: firmware || router.firmware,
    controlUrls,
    describedAt: Date.now(),
  }));
}

/** Removes the router with its secrets, records, files and notifications. */
export async function deleteRouter(app: AppContext, routerId: string): Promise<void> {
  await app.routers.removeRouter(routerId);
  app.connections.removeConnection(routerId);
  app.queryClient.removeQueries({ queryKey: [routerId] });
  await removeOrphanedData(app);
}

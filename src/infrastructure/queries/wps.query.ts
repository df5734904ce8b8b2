import type { RouterClient } from '../../data/router/client/router-client';
import { enableWps, fetchWpsStatus, writeWpsActive } from '../../data/router/network/wps.api';
import { getWpsSessionStore } from '../../data/store/wps-session.store';
import { applyWpsStatus } from '../../domain/network/wps';
import type { AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';
import { runVerifiedWrite } from './verified-write';

async function syncWpsSession(client: RouterClient, app: AppContext): Promise<null> {
  const requestedAt = Date.now();
  const status = await fetchWpsStatus(client);
  await getWpsSessionStore(app.storage, client.routerId).update(
    session => session && applyWpsStatus(session, status, requestedAt),
  );
  return null;
}

/** Records the router's result in the WPS session store. */
export const wpsQuery = defineRouterQuery({ name: 'wps', fetchData: syncWpsSession });

async function setWpsActive(app: AppContext, routerId: string, isActive: boolean): Promise<void> {
  await runVerifiedWrite(app, routerId, {
    write: client => writeWpsActive(client, isActive),
    checkApplied: async client => ((await fetchWpsStatus(client)) === 'active') === isActive,
  });
  await getWpsSessionStore(app.storage, routerId).update(() =>
    isActive ? { startedAt: Date.now() } : null,
  );
}

/** Resolves to `disabled`, without a write, when WPS is turned off in the router's settings. */
export async function startWps(app: AppContext, routerId: string): Promise<'started' | 'disabled'> {
  if ((await app.connections.runOperation(routerId, fetchWpsStatus)) === 'disabled') {
    return 'disabled';
  }
  await setWpsActive(app, routerId, true);
  return 'started';
}

/** Changes a persistent security setting, so the user must have agreed. */
export async function enableAndStartWps(app: AppContext, routerId: string): Promise<void> {
  await app.connections.runOperation(routerId, enableWps);
  await setWpsActive(app, routerId, true);
}

export function cancelWps(app: AppContext, routerId: string): Promise<void> {
  return setWpsActive(app, routerId, false);
}

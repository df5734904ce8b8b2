import { rebootRouter, terminateConnection } from '../../../data/router/network/internet.api';
import { waitMs } from '../../../domain/delay';
import {
  AppError,
  hasErrorCode,
  isNetworkError,
  rethrowAsOutcomeUnknown,
} from '../../../domain/errors';
import type { InternetStatus } from '../../../domain/network/internet-status';
import { defineRouterSingleton, type AppContext } from '../../app-context';
import { internetQuery } from '../../queries/internet.query';
import { updateRouter } from '../routers/routers.service';

const RESTART_DURATION_MS = 180_000;
const RECONNECT_TIMEOUT_MS = 90_000;
const RECONNECT_POLL_INTERVAL_MS = 1500;

export interface ReconnectResult {
  previousAddress: string;
  address: string;
}

// A second call joins the running one, so that neither command is sent twice.
const getRunningCommands = defineRouterSingleton<{
  restart?: Promise<void>;
  reconnect?: Promise<ReconnectResult>;
}>(() => ({}));

function isRouterDown(app: AppContext, routerId: string): Promise<boolean> {
  return app.connections
    .runOperation(routerId, client => client.checkReachable())
    .then(() => false, isNetworkError);
}

async function runRestart(app: AppContext, routerId: string): Promise<void> {
  try {
    await app.connections.runOperation(routerId, rebootRouter);
  } catch (error) {
    // The router can shut down before its reply has left.
    if (!hasErrorCode(error, 'outcomeUnknown') || !(await isRouterDown(app, routerId))) {
      throw error;
    }
  }
  await updateRouter(app, routerId, { restartEndsAt: Date.now() + RESTART_DURATION_MS });
}

/** Restarts the router, and marks it as offline for `RESTART_DURATION_MS`. */
export function restartRouter(app: AppContext, routerId: string): Promise<void> {
  const commands = getRunningCommands(app, routerId);
  commands.restart ??= runRestart(app, routerId).finally(() => delete commands.restart);
  return commands.restart;
}

async function waitForNewConnection(
  app: AppContext,
  routerId: string,
  isNewConnection: (status: InternetStatus) => boolean,
): Promise<InternetStatus> {
  const deadline = Date.now() + RECONNECT_TIMEOUT_MS;
  let wasDisconnected = false;
  while (true) {
    // Over remote access, the router is unreachable until its name points to the new address.
    const status = await internetQuery
      .fetch(app, routerId)
      .catch(error => (isNetworkError(error) ? undefined : rethrowAsOutcomeUnknown(error)));
    if (status?.isOnline && (wasDisconnected || isNewConnection(status))) {
      return status;
    }
    if (Date.now() >= deadline) {
      throw new AppError(
        status?.isOnline ? 'writeNotApplied' : 'reconnectTimeout',
        `Router reported no new connection within ${RECONNECT_TIMEOUT_MS} ms`,
      );
    }
    wasDisconnected ||= status?.isOnline === false;
    await waitMs(RECONNECT_POLL_INTERVAL_MS);
  }
}

async function runReconnect(app: AppContext, routerId: string): Promise<ReconnectResult> {
  const { externalAddress: previousAddress } = await internetQuery.fetch(app, routerId);
  const requestedAt = Date.now();
  try {
    await app.connections.runOperation(routerId, terminateConnection);
  } catch (error) {
    // Over remote access, the reply is lost together with the connection.
    if (!hasErrorCode(error, 'outcomeUnknown')) {
      throw error;
    }
  }
  const status = await waitForNewConnection(
    app,
    routerId,
    ({ connectedAt, externalAddress }) =>
      connectedAt >= requestedAt || externalAddress !== previousAddress,
  );
  return { previousAddress, address: status.externalAddress };
}

/** Renews the internet connection, and resolves once the router is online again. */
export function reconnectInternet(app: AppContext, routerId: string): Promise<ReconnectResult> {
  const commands = getRunningCommands(app, routerId);
  commands.reconnect ??= runReconnect(app, routerId).finally(() => delete commands.reconnect);
  return commands.reconnect;
}

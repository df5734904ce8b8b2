import {
  AppError,
  CertificateMismatchError,
  hasErrorCode,
  isNetworkError,
  LockoutError,
} from '../../domain/errors';
import type { ConnectionState } from '../../domain/routers/connection-state';
import type { Router } from '../../domain/routers/router';
import type { Route } from '../../domain/routers/routes';
import { describeCertificateChange } from './router-endpoints';

export function getInitialState({
  isPasswordRejected,
  restartEndsAt = 0,
}: Router): ConnectionState {
  if (isPasswordRejected) {
    return { status: 'passwordRejected' };
  }
  return restartEndsAt > Date.now()
    ? { status: 'restarting', endsAt: restartEndsAt }
    : { status: 'connecting' };
}

/** Returns undefined for an error that concerns one request and not the connection. */
export function getFailureState(
  error: unknown,
  router: Router,
  route: Route | undefined,
): ConnectionState | undefined {
  if (error instanceof CertificateMismatchError && route && !route.mayBeForeign) {
    return {
      status: 'certificateChanged',
      change: describeCertificateChange(router, route, error),
    };
  }
  if (error instanceof LockoutError) {
    return { status: 'lockedOut', endsAt: Date.now() + error.durationSec * 1000 };
  }
  if (hasErrorCode(error, 'loginFailed')) {
    return { status: 'passwordRejected' };
  }
  if (isNetworkError(error) || hasErrorCode(error, 'certificateMismatch', 'keychainUnavailable')) {
    return { status: 'offline' };
  }
  return undefined;
}

/** Throws in the states in which nothing may be sent to the router. */
export function assertRequestsAllowed(state: ConnectionState): void {
  if (state.status === 'certificateChanged') {
    throw new CertificateMismatchError(state.change.address, state.change.presented);
  }
  if (state.status === 'passwordRejected') {
    throw new AppError('loginFailed', 'Automatic logins are stopped until the user acts');
  }
  if (state.status === 'lockedOut' && state.endsAt > Date.now()) {
    throw new LockoutError(Math.ceil((state.endsAt - Date.now()) / 1000));
  }
  if (state.status === 'restarting' && state.endsAt > Date.now()) {
    throw new AppError('routerRestarting', 'Router is restarting');
  }
}

const RETRY_BASE_DELAY_MS = 1000;
const RETRY_MAX_DELAY_MS = 15_000;

/** Returns undefined for the states that do not end by themselves. */
export function getRetryDelayMs(state: ConnectionState, retryCount: number): number | undefined {
  if (state.status === 'offline') {
    return Math.min(RETRY_BASE_DELAY_MS * 2 ** retryCount, RETRY_MAX_DELAY_MS);
  }
  return 'endsAt' in state ? Math.max(state.endsAt - Date.now(), 0) : undefined;
}

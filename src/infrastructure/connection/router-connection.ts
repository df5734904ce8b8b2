import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RouterClient } from '../../data/router/client/router-client';
import type { RoutersStore } from '../../data/store/routers.store';
import { AppError, ignoreFailure } from '../../domain/errors';
import type { Platform } from '../../domain/platform/platform';
import type { ConnectionState } from '../../domain/routers/connection-state';
import type { Credentials, Router } from '../../domain/routers/router';
import type { Route } from '../../domain/routers/routes';
import type { SecondFactorPrompt } from '../../domain/routers/second-factor';
import { readSecret } from '../services/app/secrets.service';
import {
  assertRequestsAllowed,
  getFailureState,
  getInitialState,
  getRetryDelayMs,
} from './connection-states';
import { RouteSelector } from './route-selector';

const LAST_SEEN_RESOLUTION_MS = 60_000;

export interface ConnectionDependencies {
  platform: Platform;
  routers: RoutersStore;
  secondFactorPrompt: SecondFactorPrompt;
  onOnline: (routerId: string) => void;
}

/** Runs every request to one router, and derives the connection state from the outcomes. */
export class RouterConnection {
  readonly state: StoreApi<ConnectionState>;
  private selector: RouteSelector;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly routerId: string,
  ) {
    this.state = createStore(() => getInitialState(this.getRouter()));
    this.selector = this.createSelector();
    this.scheduleRetry();
  }

  async runOperation<T>(operation: (client: RouterClient) => Promise<T>): Promise<T> {
    assertRequestsAllowed(this.state.getState());
    const { selector } = this;
    try {
      const result = await operation(await selector.getClient());
      this.recordOutcome(selector, undefined);
      return result;
    } catch (error) {
      this.recordOutcome(selector, error);
      throw error;
    }
  }

  /** Checks now whether the router answers. The result is in `state`. */
  async checkReachable(): Promise<void> {
    await ignoreFailure(this.runOperation(client => client.checkReachable()));
  }

  /** Aborts running requests, and starts over from the stored router. */
  reset(): void {
    this.replaceSelector();
    this.retryCount = 0;
    this.setState(getInitialState(this.getRouter()));
  }

  /** Closes idle sockets, so that the next request selects its route again. */
  suspend(): void {
    this.selector.clearSelection();
    this.retryCount = 0;
    this.scheduleRetry();
  }

  dispose(): void {
    clearTimeout(this.retryTimer);
    this.replaceSelector();
  }

  private getRouter(): Router {
    return this.dependencies.routers.getRouter(this.routerId);
  }

  private async readCredentials(): Promise<Credentials> {
    const { username, passwordRef } = this.getRouter();
    const password = await readSecret(this.dependencies.platform, passwordRef);
    if (password === undefined) {
      throw new AppError('loginFailed', 'Keychain has no password for this router');
    }
    return { username, password };
  }

  private createSelector(): RouteSelector {
    return new RouteSelector({
      platform: this.dependencies.platform,
      secondFactorPrompt: this.dependencies.secondFactorPrompt,
      getRouter: () => this.getRouter(),
      getCredentials: () => this.readCredentials(),
    });
  }

  private replaceSelector(): void {
    this.selector.dispose();
    this.selector = this.createSelector();
  }

  private recordOutcome(selector: RouteSelector, error: unknown): void {
    // The outcome of a request from before a reset says nothing about the current connection.
    if (selector !== this.selector) {
      return;
    }
    const failureState = getFailureState(error, this.getRouter(), selector.route);
    if (failureState) {
      this.enterFailureState(failureState);
    } else if (selector.route) {
      this.enterOnlineState(selector.route);
    } else {
      selector.clearSelection();
    }
  }

  private enterFailureState(state: ConnectionState): void {
    if (state.status === 'offline') {
      this.selector.clearSelection();
    } else {
      this.replaceSelector();
    }
    if (state.status === 'passwordRejected') {
      this.saveRouterChanges({ isPasswordRejected: true });
    }
    this.setState(state);
  }

  private enterOnlineState(route: Route): void {
    const previous = this.state.getState();
    this.retryCount = 0;
    if (Date.now() - this.getRouter().lastSeen >= LAST_SEEN_RESOLUTION_MS) {
      this.saveRouterChanges({ lastSeen: Date.now() });
    }
    if (previous.status !== 'online' || previous.route.host !== route.host) {
      this.setState({ status: 'online', route });
      this.dependencies.onOnline(this.routerId);
    }
  }

  /** A failed write is not reported: `state` already holds what matters while the app runs. */
  private saveRouterChanges(changes: Partial<Router>): void {
    void ignoreFailure(this.dependencies.routers.updateRouter(this.routerId, () => changes));
  }

  private setState(state: ConnectionState): void {
    this.state.setState(state, true);
    this.scheduleRetry();
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    const delayMs = getRetryDelayMs(this.state.getState(), this.retryCount);
    if (delayMs !== undefined && this.dependencies.platform.lifecycle.isForeground()) {
      this.retryTimer = setTimeout(() => {
        this.retryCount += 1;
        this.state.setState({ status: 'offline' }, true);
        void this.checkReachable();
      }, delayMs);
    }
  }
}

import { RouterClient } from '../../data/router/client/router-client';
import { AppError, CertificateMismatchError, isNetworkError } from '../../domain/errors';
import type { Platform } from '../../domain/platform/platform';
import type { Credentials, Router } from '../../domain/routers/router';
import { listRoutes, type Route } from '../../domain/routers/routes';
import type { SecondFactorPrompt } from '../../domain/routers/second-factor';
import { detectPhoneLocation } from './phone-location';
import { createEndpoints } from './router-endpoints';

interface RouteSelectorOptions {
  platform: Platform;
  getRouter: () => Router;
  getCredentials: () => Promise<Credentials>;
  secondFactorPrompt?: SecondFactorPrompt;
}

/** Finds the route on which a router answers, and owns one client for each route. */
export class RouteSelector {
  /** The route in use, or the one that was tried last. */
  route: Route | undefined;
  private readonly clients = new Map<string, RouterClient>();
  private selection: Promise<RouterClient> | undefined;
  private isDisposed = false;

  constructor(private readonly options: RouteSelectorOptions) {}

  /** Concurrent callers share one selection. */
  getClient(): Promise<RouterClient> {
    this.selection ??= this.selectClient();
    return this.selection;
  }

  /** Makes the next caller select again. Running requests and web sessions are kept. */
  clearSelection(): void {
    this.selection = undefined;
    this.clients.forEach(client => client.closeIdleSockets());
  }

  dispose(): void {
    this.isDisposed = true;
    this.clients.forEach(client => client.dispose());
  }

  private async selectClient(): Promise<RouterClient> {
    const router = this.options.getRouter();
    const [credentials, location] = await Promise.all([
      this.options.getCredentials(),
      detectPhoneLocation(this.options.platform, router.homeSsid),
    ]);
    for (const route of listRoutes(router, location)) {
      if (this.isDisposed) {
        break;
      }
      this.route = route;
      const client = this.getRouteClient(router, route, credentials);
      try {
        await client.connect();
        return client;
      } catch (error) {
        const isForeignRouter = route.mayBeForeign && error instanceof CertificateMismatchError;
        if (!isForeignRouter && !isNetworkError(error)) {
          throw error;
        }
      }
    }
    throw new AppError('unreachable', `No route to the router from location ${location}`);
  }

  private getRouteClient(router: Router, route: Route, credentials: Credentials): RouterClient {
    const key = `${route.kind} ${route.host}`;
    const client =
      this.clients.get(key) ??
      new RouterClient({
        routerId: router.id,
        transport: this.options.platform,
        endpoints: createEndpoints(router, route),
        credentials,
        getControlUrls: () => this.options.getRouter().controlUrls,
        secondFactorPrompt: this.options.secondFactorPrompt,
      });
    this.clients.set(key, client);
    return client;
  }
}

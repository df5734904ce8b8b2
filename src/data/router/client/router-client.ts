import type { Credentials, Router, RouterDescription } from '../../../domain/routers/router';
import type { SecondFactorPrompt } from '../../../domain/routers/second-factor';
import type { Transport } from '../../http/http-channel';
import { PinnedHttpClient } from '../../http/pinned-http-client';
import type { PinnedEndpoint } from '../../http/tls';
import { GET_SECURITY_PORT } from '../actions/device.actions';
import { fetchDescription } from '../device/description.api';
import { NO_SECOND_FACTOR_PROMPT } from './second-factor';
import { TR064_PATH_PREFIX, Tr064Client } from './tr064-client';
import { WebClient } from './web-client';
import { WebSession } from './web-session';

export type RouterEndpoints =
  { tr064: PinnedEndpoint; web: PinnedEndpoint } | { remote: PinnedEndpoint };

interface RouterClientOptions {
  routerId: string;
  transport: Transport;
  endpoints: RouterEndpoints;
  credentials: Credentials;
  getControlUrls: () => Router['controlUrls'];
  secondFactorPrompt?: SecondFactorPrompt;
}

/** Both interfaces of one router over one route. API modules take it as their first argument. */
export class RouterClient {
  readonly routerId: string;
  readonly tr064: Tr064Client;
  readonly web: WebClient;
  readonly fetchDescription: () => Promise<RouterDescription>;
  private readonly tr064Http: PinnedHttpClient;
  private readonly webHttp: PinnedHttpClient;

  constructor({
    routerId,
    transport,
    endpoints,
    credentials,
    getControlUrls,
    secondFactorPrompt = NO_SECOND_FACTOR_PROMPT,
  }: RouterClientOptions) {
    const isRemote = 'remote' in endpoints;
    const pathPrefix = isRemote ? TR064_PATH_PREFIX : '';
    this.routerId = routerId;
    this.tr064Http = new PinnedHttpClient(transport, isRemote ? endpoints.remote : endpoints.tr064);
    this.webHttp = new PinnedHttpClient(transport, isRemote ? endpoints.remote : endpoints.web);
    this.tr064 = new Tr064Client({
      http: this.tr064Http,
      pathPrefix,
      credentials,
      getControlUrls,
      secondFactorPrompt,
    });
    this.web = new WebClient({
      session: new WebSession(this.webHttp, transport.crypto, credentials),
      secondFactorPrompt,
      checkRouterReachable: () => this.checkReachable(),
    });
    this.fetchDescription = () => fetchDescription(this.tr064Http, pathPrefix, credentials);
  }

  /** Opens and verifies the first socket without sending a request. */
  connect(): Promise<void> {
    return this.tr064Http.connect();
  }

  /** Sends the cheapest request, because a router can accept connections and never reply. */
  async checkReachable(): Promise<void> {
    await this.tr064.callAction(GET_SECURITY_PORT, {});
  }

  closeIdleSockets(): void {
    this.tr064Http.closeIdleSockets();
    this.webHttp.closeIdleSockets();
  }

  dispose(): void {
    this.tr064Http.dispose();
    this.webHttp.dispose();
  }
}

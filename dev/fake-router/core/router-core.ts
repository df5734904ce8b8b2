import type { IncomingMessage, ServerResponse } from 'node:http';
import https from 'node:https';
import type { Duplex } from 'node:stream';
import { setTimeout as waitMs } from 'node:timers/promises';
import type { FakeNetwork } from '../../fake-network';
import { LoopbackListener } from '../../node/loopback-listener';
import type { RouterProfile } from '../profiles';
import { FakeAccounts } from './accounts';
import { createTlsIdentity, getFingerprint, type TlsIdentity } from './certificates';
import { FaultInjector } from './faults';
import type { FakeRequest, ListenerName } from './http';
import { getRequestName, RequestLog, type LoggedRequest } from './request-log';
import { FakeSecondFactor } from './second-factor';
import { FakeTr064 } from './tr064';
import { FakeWebLogin } from './web-login';
import { FakeWebUi } from './web-ui';

export const REMOTE_PORT = 44443;

export interface RouterOptions {
  profile: RouterProfile;
  identity: TlsIdentity;
  /** The IP address first, then its names. */
  localHosts: string[];
  remoteHost: string;
  /** The time that the sample data leads up to. */
  sampleTime: Date;
}

async function readRequest(listener: ListenerName, message: IncomingMessage): Promise<FakeRequest> {
  const { method = '', url: target = '', headers } = message;
  const url = new URL(target, 'https://router');
  const prefix = listener !== 'tr064' && url.pathname.startsWith('/tr064/') ? '/tr064' : '';
  const body = Buffer.concat(await message.toArray());
  const form =
    headers['content-type'] === 'application/x-www-form-urlencoded' ? body.toString() : '';
  const fields = new URLSearchParams(`${url.search}&${form}`);
  return {
    listener,
    method,
    target,
    headers,
    body,
    fields,
    path: url.pathname.slice(prefix.length),
    baseUrl: `https://${headers.host}${prefix}`,
  };
}

/** The servers, authentication and fault injection on which the router's features are installed. */
export class RouterCore {
  readonly profile: RouterProfile;
  readonly accounts = new FakeAccounts();
  readonly secondFactor = new FakeSecondFactor();
  readonly tr064 = new FakeTr064(this.accounts, this.secondFactor);
  readonly web: FakeWebUi;
  readonly faults = new FaultInjector();
  readonly requests = new RequestLog();
  /** Every server of the router. A feature adds its own, so that a restart and `stop` reach it. */
  readonly listeners = new Map<string, LoopbackListener>();
  /** The buttons of the preview's control panel, by label. */
  readonly triggers = new Map<string, () => unknown>();
  restartDurationMs = 10_000;
  private readonly tlsServers = new Map<ListenerName, https.Server>();
  private readonly memoryStreams = new Set<Duplex>();
  private identity: TlsIdentity;
  private restartEndsAt = 0;

  constructor(
    readonly network: FakeNetwork,
    readonly options: RouterOptions,
  ) {
    this.profile = options.profile;
    this.identity = options.identity;
    this.web = new FakeWebUi(
      new FakeWebLogin(this.accounts, this.profile.osVersion >= 7.24),
      this.secondFactor,
    );
  }

  get fingerprint(): string {
    return getFingerprint(this.identity);
  }

  get isRunning(): boolean {
    return Date.now() >= this.restartEndsAt;
  }

  async start(): Promise<void> {
    await this.startListener('tr064', 49443);
    await this.startListener('web', 443);
    await this.startListener('remote', REMOTE_PORT);
  }

  async stop(): Promise<void> {
    this.restartEndsAt = Infinity;
    await Promise.all([...this.listeners.values()].map(listener => listener.stop()));
  }

  /** Drops every connection and session, and refuses connections for `durationMs`. */
  restart(durationMs = this.restartDurationMs): void {
    this.restartEndsAt = Date.now() + durationMs;
    this.expireSessions();
    this.dropConnections();
  }

  expireSessions(): void {
    this.tr064.expireSessions();
    this.web.login.expireSessions();
  }

  dropConnections(): void {
    this.listeners.forEach(listener => listener.dropConnections());
    this.memoryStreams.forEach(stream => stream.destroy());
  }

  /** Serves `stream` as if its TLS handshake were complete. Returns the PEM certificate. */
  acceptStream(name: ListenerName, stream: Duplex): string {
    this.memoryStreams.add(stream.on('close', () => this.memoryStreams.delete(stream)));
    this.tlsServers.get(name)?.emit('secureConnection', stream);
    return this.identity.cert;
  }

  async changeCertificate({
    keepsKey,
    listener,
  }: { keepsKey?: boolean; listener?: ListenerName } = {}): Promise<void> {
    this.identity = await createTlsIdentity(keepsKey ? this.identity : undefined);
    const names = listener ? [listener] : [...this.tlsServers.keys()];
    names.forEach(name => this.tlsServers.get(name)?.setSecureContext(this.identity));
    this.dropConnections();
  }

  private async startListener(name: ListenerName, port: number): Promise<void> {
    const server = https.createServer(
      { ...this.identity, keepAliveTimeout: 60_000 },
      (message, response) => {
        // Reading fails only when the client aborts its request.
        readRequest(name, message).then(
          request => this.handleRequest(request, response),
          () => response.destroy(),
        );
      },
    );
    const listener = new LoopbackListener(server);
    await listener.start();
    this.tlsServers.set(name, server);
    this.listeners.set(name, listener);
    this.network.addEndpoint({
      hosts: name === 'remote' ? [this.options.remoteHost] : this.options.localHosts,
      port,
      scope: name === 'remote' ? 'internet' : 'home',
      getLoopbackPort: () => (this.isRunning ? listener.port : undefined),
    });
  }

  private async handleRequest(request: FakeRequest, response: ServerResponse): Promise<void> {
    const { socket, rawHeaders } = response.req;
    const head = `${request.method} ${request.target} HTTP/1.1\r\n${rawHeaders.join(': ')}\r\n\r\n`;
    const entry: LoggedRequest = {
      ...request,
      name: getRequestName(request),
      status: undefined,
      byteCount: head.length + request.body.length,
    };
    this.requests.entries.push(entry);
    if (this.faults.latencyMs > 0) {
      await waitMs(this.faults.latencyMs);
    }
    const bytesWrittenBefore = socket.bytesWritten;
    this.faults.sendReply(entry.name, response, () => {
      const isTr064 = request.listener === 'tr064' || request.baseUrl.endsWith('/tr064');
      const reply = isTr064 ? this.tr064.handleRequest(request) : this.web.handleRequest(request);
      entry.status = reply.status;
      entry.needsLogin = reply.needsLogin;
      entry.needsSecondFactor = reply.needsSecondFactor;
      return reply;
    });
    entry.byteCount += socket.bytesWritten - bytesWrittenBefore;
  }
}

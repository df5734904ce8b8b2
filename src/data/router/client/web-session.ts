import pLimit from 'p-limit';
import { hasErrorCode, rethrowAsOutcomeUnknown } from '../../../domain/errors';
import type { CryptoProvider } from '../../../domain/platform/device';
import type { Credentials } from '../../../domain/routers/router';
import type { PinnedHttpClient, Reply, RequestConfig } from '../../http/pinned-http-client';
import { createSession, isSessionValid } from './web-login';

// The router ends a session after 10 or 20 idle minutes, and logs its later use as a failed login.
const MAX_IDLE_MS = 9 * 60_000;

export type RequestFactory = (sid: string) => RequestConfig;

/** The one web UI session that all callers of a router share. */
export class WebSession {
  private readonly runExclusively = pLimit(1);
  private readonly runningRequests = new Set<Promise<Reply>>();
  private login: Promise<string> | undefined;
  private pendingSid: Promise<string> | undefined;
  private lastUsedAt = 0;

  constructor(
    private readonly http: PinnedHttpClient,
    private readonly crypto: CryptoProvider,
    private readonly credentials: Credentials,
  ) {}

  /**
   * Sends a request with the session id. An expired session and a missing right look the same, so a
   * reply that `mayBeExpired` is repeated only after the router confirms that the session has ended.
   */
  async send(
    createRequest: RequestFactory,
    mayBeExpired: (reply: Reply) => boolean,
  ): Promise<Reply> {
    const sid = await this.getSid();
    const request = createRequest(sid);
    const reply = await this.trackRequest(request);
    if (!mayBeExpired(reply)) {
      return reply;
    }
    const isExpired = await this.discardIfExpired(sid).catch((error: unknown) =>
      request.kind === 'write' ? rethrowAsOutcomeUnknown(error) : Promise.reject(error),
    );
    return isExpired ? this.trackRequest(createRequest(await this.getSid())) : reply;
  }

  /** Concurrent callers share one attempt, so a silent router costs them one timeout in total. */
  private getSid(): Promise<string> {
    this.pendingSid ??= this.runExclusively(() => this.ensureLogin()).finally(
      () => (this.pendingSid = undefined),
    );
    return this.pendingSid;
  }

  private async ensureLogin(): Promise<string> {
    if (!this.login || Date.now() - this.lastUsedAt > MAX_IDLE_MS) {
      this.login = createSession(this.http, this.crypto, this.credentials);
    }
    this.lastUsedAt = Date.now();
    try {
      return await this.login;
    } catch (error) {
      // Later callers share a rejected login, because each further attempt extends the lockout.
      if (!hasErrorCode(error, 'loginFailed')) {
        this.login = undefined;
      }
      throw error;
    }
  }

  private discardIfExpired(sid: string): Promise<boolean> {
    return this.runExclusively(async () => {
      if ((await this.login) !== sid) {
        return true;
      }
      if (await isSessionValid(this.http, sid)) {
        return false;
      }
      // A late request with the expired id would make the router end the next session too.
      await Promise.allSettled(this.runningRequests);
      this.login = undefined;
      return true;
    });
  }

  private trackRequest(config: RequestConfig): Promise<Reply> {
    const request = this.http.request(config);
    this.runningRequests.add(request);
    return request.finally(() => this.runningRequests.delete(request));
  }
}

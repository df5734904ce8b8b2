import { bytesToHex } from '@noble/hashes/utils.js';
import { AppError, hasErrorCode, rethrowAsOutcomeUnknown } from '../../domain/errors';
import type { Platform } from '../../domain/platform/platform';
import type { Credentials } from '../../domain/routers/router';
import { DigestSession } from './digest';
import { HttpConnection } from './http-connection';
import type { HttpRequest } from './http-request';
import type { HttpResponse } from './http-response';
import type { PinnedEndpoint } from './tls';

export type Transport = Pick<Platform, 'sockets' | 'crypto'>;

export interface ChannelRequest extends HttpRequest {
  /** A write is never repeated once it may have reached the peer. */
  kind: 'read' | 'write';
  credentials: Credentials | undefined;
}

/** True when the request was sent, and its reply was missing or unusable. */
function isReplyFailure(error: unknown): boolean {
  return hasErrorCode(error, 'connectionLost', 'replyTooLarge', 'timeout', 'unexpectedReply');
}

/** A sequence of requests that share one socket at a time and one digest nonce. */
export class HttpChannel {
  private connection: HttpConnection | undefined;
  private digest: DigestSession | undefined;
  private isDisposed = false;

  constructor(
    private readonly transport: Transport,
    private readonly endpoint: PinnedEndpoint,
  ) {}

  async connect(): Promise<HttpConnection> {
    if (!this.isDisposed && !this.connection?.isReusable()) {
      this.closeSocket();
      this.connection = await HttpConnection.open(this.transport.sockets, this.endpoint);
    }
    if (this.isDisposed || !this.connection) {
      this.closeSocket();
      throw new AppError('unreachable', 'Client was disposed before the request was sent');
    }
    return this.connection;
  }

  /** Answers one digest challenge, so a 401 from this method means rejected credentials. */
  async send(request: ChannelRequest): Promise<HttpResponse> {
    const response = await this.sendWithReconnect(request);
    if (response.status !== 401 || !request.credentials) {
      return response;
    }
    const clientNonce = bytesToHex(this.transport.crypto.getRandomBytes(8));
    this.digest = new DigestSession(response.headers['www-authenticate'] ?? '', clientNonce);
    return this.sendWithReconnect(request);
  }

  /** False until the peer has sent a challenge. Some actions need no login. */
  sendsCredentials(): boolean {
    return this.digest !== undefined;
  }

  closeSocket(): void {
    this.connection?.close();
  }

  dispose(): void {
    this.isDisposed = true;
    this.closeSocket();
  }

  private async sendWithReconnect(request: ChannelRequest): Promise<HttpResponse> {
    try {
      return await this.sendOnce(request);
    } catch (error) {
      if (request.kind === 'write' && isReplyFailure(error)) {
        rethrowAsOutcomeUnknown(error);
      }
      if (hasErrorCode(error, 'connectionLost')) {
        return this.sendOnce(request);
      }
      throw error;
    }
  }

  private async sendOnce(request: ChannelRequest): Promise<HttpResponse> {
    const connection = await this.connect();
    const headers = { ...request.headers };
    if (request.credentials && this.digest) {
      headers.Authorization = this.digest.createAuthorization(
        request.credentials,
        request.method,
        request.path,
      );
    }
    return connection.send({ ...request, headers });
  }
}

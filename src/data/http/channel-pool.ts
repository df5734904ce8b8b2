import pLimit from 'p-limit';
import { AppError, hasErrorCode, ignoreFailure } from '../../domain/errors';
import { HttpChannel, type ChannelRequest, type Transport } from './http-channel';
import type { HttpResponse } from './http-response';
import type { PinnedEndpoint } from './tls';

const MAX_CHANNEL_COUNT = 4;

/** Spreads concurrent requests to one endpoint over a few channels. */
export class ChannelPool {
  private readonly limitConcurrency = pLimit(MAX_CHANNEL_COUNT);
  private readonly channels: HttpChannel[] = [];
  private readonly idleChannels: HttpChannel[] = [];
  private isLoginVerified = false;
  private runningLogin: Promise<HttpResponse> | undefined;
  /** Once set, every request fails with it and nothing more is sent. */
  private terminalError: AppError | undefined;
  private lastSilenceError: unknown;

  constructor(
    private readonly transport: Transport,
    private readonly endpoint: PinnedEndpoint,
  ) {}

  async connect(): Promise<void> {
    await this.runOnChannel(channel => channel.connect());
  }

  async send(request: ChannelRequest): Promise<HttpResponse> {
    if (!request.credentials) {
      return this.runOnChannel(channel => channel.send(request));
    }
    const assertNoSilence = this.watchForSilence();
    // Failed logins lock the account, so requests run one at a time until a login has succeeded.
    while (this.runningLogin) {
      await ignoreFailure(this.runningLogin);
      assertNoSilence();
    }
    if (this.isLoginVerified) {
      return this.sendAuthenticated(request);
    }
    this.runningLogin = this.sendAuthenticated(request).finally(
      () => (this.runningLogin = undefined),
    );
    return this.runningLogin;
  }

  closeIdleSockets(): void {
    this.idleChannels.forEach(channel => channel.closeSocket());
  }

  dispose(): void {
    this.terminalError ??= new AppError('unreachable', 'Client is disposed');
    this.channels.forEach(channel => channel.dispose());
  }

  private sendAuthenticated(request: ChannelRequest): Promise<HttpResponse> {
    return this.runOnChannel(async channel => {
      const response = await channel.send(request);
      if (response.status === 401) {
        this.terminalError = new AppError('loginFailed', 'Digest credentials were rejected');
        throw this.terminalError;
      }
      this.isLoginVerified ||= channel.sendsCredentials();
      return response;
    });
  }

  /** A request that has waited for a silent peer fails too, instead of starting its own timeout. */
  private watchForSilence(): () => void {
    const earlierError = this.lastSilenceError;
    return () => {
      if (this.lastSilenceError !== earlierError) {
        throw this.lastSilenceError;
      }
    };
  }

  private runOnChannel<T>(operation: (channel: HttpChannel) => Promise<T>): Promise<T> {
    const assertNoSilence = this.watchForSilence();
    return this.limitConcurrency(async () => {
      if (this.terminalError) {
        throw this.terminalError;
      }
      assertNoSilence();
      // The most recently used channel is the most likely to have an open socket and a nonce.
      const channel = this.idleChannels.pop() ?? this.addChannel();
      try {
        return await operation(channel);
      } catch (error) {
        if (hasErrorCode(error, 'timeout', 'unreachable')) {
          this.lastSilenceError = error;
        }
        throw error;
      } finally {
        this.idleChannels.push(channel);
      }
    });
  }

  private addChannel(): HttpChannel {
    const channel = new HttpChannel(this.transport, this.endpoint);
    this.channels.push(channel);
    return channel;
  }
}

import { AppError } from '../../domain/errors';
import type { Socket, SocketFactory } from '../../domain/platform/sockets';
import { formatAuthority } from '../../domain/routers/host-address';
import { serializeRequest, type HttpRequest } from './http-request';
import { ResponseReader, type HttpResponse } from './http-response';
import { connectPinned, type PinnedEndpoint } from './tls';

// The router closes a connection after 60 idle seconds. A write must not race with that.
const MAX_IDLE_MS = 45_000;

interface Exchange {
  onData(chunk: Uint8Array): void;
  onClose(error?: Error): void;
}

/** One pinned keep-alive socket with at most one request in flight. */
export class HttpConnection {
  private socket: Socket | undefined;
  private exchange: Exchange | undefined;
  private isClosed = false;
  private lastUsedAt = Date.now();

  private constructor(private readonly authority: string) {}

  static async open(sockets: SocketFactory, endpoint: PinnedEndpoint): Promise<HttpConnection> {
    const connection = new HttpConnection(formatAuthority(endpoint));
    connection.socket = await connectPinned(sockets, endpoint, {
      onData: chunk => connection.exchange?.onData(chunk),
      onClose: error => {
        connection.isClosed = true;
        connection.exchange?.onClose(error);
      },
    });
    return connection;
  }

  isReusable(): boolean {
    return !this.isClosed && Date.now() - this.lastUsedAt < MAX_IDLE_MS;
  }

  async send(request: HttpRequest): Promise<HttpResponse> {
    let response: HttpResponse | undefined;
    try {
      response = await this.writeAndRead(request);
      return response;
    } finally {
      this.exchange = undefined;
      this.lastUsedAt = Date.now();
      if (!response?.keepsAlive) {
        this.close();
      }
    }
  }

  close(): void {
    this.isClosed = true;
    this.socket?.close();
    this.exchange?.onClose(new Error('Closed by the client'));
  }

  private writeAndRead(request: HttpRequest): Promise<HttpResponse> {
    const reader = new ResponseReader(request.maxResponseBytes);
    let inactivityTimer: ReturnType<typeof setTimeout>;

    return new Promise<HttpResponse>((resolve, reject) => {
      function restartTimer() {
        clearTimeout(inactivityTimer);
        inactivityTimer = setTimeout(
          () => reject(new AppError('timeout', `No data for ${request.timeoutMs} ms`)),
          request.timeoutMs,
        );
      }

      this.exchange = {
        onData(chunk) {
          restartTimer();
          try {
            const response = reader.readChunk(chunk);
            if (response) {
              resolve(response);
            }
          } catch (error) {
            reject(error);
          }
        },
        onClose(error) {
          const response = error ? undefined : reader.readEnd();
          if (response) {
            resolve(response);
          } else {
            reject(new AppError('connectionLost', 'Socket closed before the reply was complete'));
          }
        },
      };
      restartTimer();
      this.socket?.write(serializeRequest(this.authority, request));
    }).finally(() => clearTimeout(inactivityTimer));
  }
}

import type { Buffer } from 'buffer';
import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import type { Credentials } from '../../domain/routers/router';
import { ChannelPool } from './channel-pool';
import type { ChannelRequest, Transport } from './http-channel';
import { encodeForm, type FormFields } from './http-request';
import type { PinnedEndpoint } from './tls';

const INACTIVITY_TIMEOUT_MS = 15_000;
const MAX_DOCUMENT_BYTES = 8 * 1024 * 1024;
export const MAX_FILE_BYTES = 50 * 1024 * 1024;

declare module 'axios' {
  interface AxiosRequestConfig {
    kind?: ChannelRequest['kind'];
  }
}

export interface RequestConfig {
  kind: ChannelRequest['kind'];
  method?: 'GET' | 'POST' | 'PUT';
  /** A path on the pinned endpoint. */
  url: string;
  params?: FormFields;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  data?: string | object;
  /** Credentials for digest authentication. */
  auth?: Credentials;
  /** The longest time without a received byte, in milliseconds. */
  timeout?: number;
  maxContentLength?: number;
}

export interface Reply {
  status: number;
  headers: Record<string, unknown>;
  data: Buffer;
}

function createAdapter(pool: ChannelPool): AxiosAdapter {
  return async config => {
    const { status, headers, body } = await pool.send({
      kind: config.kind ?? 'write',
      method: (config.method ?? 'get').toUpperCase(),
      path: axios.getUri(config),
      headers: config.headers.toJSON(true),
      body: typeof config.data === 'string' ? config.data : '',
      credentials: config.auth,
      timeoutMs: config.timeout ?? INACTIVITY_TIMEOUT_MS,
      maxResponseBytes: config.maxContentLength ?? MAX_DOCUMENT_BYTES,
    });
    return { status, statusText: '', headers, data: body, config };
  };
}

/** axios over pinned TLS sockets to one endpoint. It resolves for any status and never redirects. */
export class PinnedHttpClient {
  private readonly pool: ChannelPool;
  private readonly axios: AxiosInstance;

  constructor(transport: Transport, endpoint: PinnedEndpoint) {
    this.pool = new ChannelPool(transport, endpoint);
    this.axios = axios.create({
      adapter: createAdapter(this.pool),
      headers: { Accept: '*/*' },
      maxContentLength: MAX_DOCUMENT_BYTES,
      paramsSerializer: encodeForm,
      timeout: INACTIVITY_TIMEOUT_MS,
    });
  }

  /** Opens and verifies a socket, which the next request uses. */
  connect(): Promise<void> {
    return this.pool.connect();
  }

  request(config: RequestConfig): Promise<Reply> {
    return this.axios.request<Buffer>(config);
  }

  closeIdleSockets(): void {
    this.pool.closeIdleSockets();
  }

  /** Aborts running requests and refuses new ones. */
  dispose(): void {
    this.pool.dispose();
  }
}

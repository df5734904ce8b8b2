import type { Buffer } from 'buffer';
import { z, type ZodType } from 'zod';
import {
  agentStatusSchema,
  COMMAND_TIMEOUT_MS,
  commandResultSchema,
  type AgentStatus,
  type CommandResult,
  type ImageSize,
  type SystemAction,
} from '../../domain/computers/agent';
import { AppError, hasErrorCode } from '../../domain/errors';
import type { SocketAddress, SocketFactory } from '../../domain/platform/sockets';
import type { Transport } from '../http/http-channel';
import { MAX_FILE_BYTES, PinnedHttpClient, type RequestConfig } from '../http/pinned-http-client';
import { fetchCertificate, pinEndpoint } from '../http/tls';
import { parseJson } from '../json';
import { createRefusalError, rethrowAsAgentError } from './agent-errors';
import { readPngSize } from './png-size';

/** Longer than the 3 s for which the agent waits for an action's result. */
const SHORT_TIMEOUT_MS = 5000;
const LONG_TIMEOUT_MS = COMMAND_TIMEOUT_MS + SHORT_TIMEOUT_MS;

export interface AgentPairing {
  fingerprint: string;
  secret: string;
}

/** Reads the certificate that the user compares before pairing. It sends nothing. */
export async function fetchAgentFingerprint(
  sockets: SocketFactory,
  address: SocketAddress,
): Promise<string> {
  const { certificate } = await fetchCertificate(sockets, address).catch(rethrowAsAgentError);
  return certificate.fingerprint;
}

/** The client of the protocol in docs/pc-agent.md. */
export class AgentClient {
  constructor(
    private readonly transport: Transport,
    private readonly address: SocketAddress,
    private readonly pairing: AgentPairing,
  ) {}

  fetchStatus(): Promise<AgentStatus> {
    return this.requestJson(
      { kind: 'read', url: '/v1/status', timeout: SHORT_TIMEOUT_MS },
      agentStatusSchema,
    );
  }

  async runAction(action: SystemAction): Promise<void> {
    await this.requestJson(
      { kind: 'write', method: 'POST', url: `/v1/actions/${action}` },
      z.object({ action: z.literal(action) }),
    );
    const reason = await this.fetchActionFailure(action);
    if (reason) {
      throw new AppError('agentActionFailed', `Action ${action} failed`, { reason });
    }
  }

  async fetchScreenshot(): Promise<{ png: Uint8Array; size: ImageSize }> {
    const png = await this.request({
      kind: 'read',
      url: '/v1/screenshot',
      timeout: LONG_TIMEOUT_MS,
      maxContentLength: MAX_FILE_BYTES,
    });
    const size = readPngSize(png);
    if (!size) {
      throw new AppError('agentUnexpectedReply', 'Screenshot is not a complete PNG file');
    }
    return { png, size };
  }

  runCommand(commandLine: string): Promise<CommandResult> {
    return this.requestJson(
      {
        kind: 'write',
        method: 'POST',
        url: '/v1/commands',
        data: { commandLine },
        timeout: LONG_TIMEOUT_MS,
      },
      commandResultSchema,
    );
  }

  private async fetchActionFailure(action: SystemAction): Promise<string | null> {
    try {
      const { failure } = await this.requestJson(
        { kind: 'read', url: `/v1/actions/${action}/result`, timeout: SHORT_TIMEOUT_MS },
        z.object({ failure: z.string().nullable() }),
      );
      return failure;
    } catch (error) {
      // The agent has accepted the action. Success can end the connection, even in its handshake.
      if (hasErrorCode(error, 'agentUnreachable', 'agentUnexpectedReply', 'replyTooLarge')) {
        return null;
      }
      throw error;
    }
  }

  private async requestJson<T>(config: RequestConfig, schema: ZodType<T>): Promise<T> {
    const body = await this.request(config);
    const value = parseJson(body.toString('utf8'), schema);
    if (value === undefined) {
      const code = config.kind === 'write' ? 'agentOutcomeUnknown' : 'agentUnexpectedReply';
      throw new AppError(code, `Reply to ${config.url} has an unexpected shape`);
    }
    return value;
  }

  // Each request has its own socket, because a computer that goes to sleep does not close one.
  private async request(config: RequestConfig): Promise<Buffer> {
    const { fingerprint, secret } = this.pairing;
    const http = new PinnedHttpClient(this.transport, pinEndpoint(this.address, fingerprint));
    const reply = await http
      .request({ ...config, headers: { Authorization: `Bearer ${secret}` } })
      .catch(rethrowAsAgentError)
      .finally(() => http.dispose());
    if (reply.status !== 200) {
      throw createRefusalError(reply);
    }
    return reply.data;
  }
}

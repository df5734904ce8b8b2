import { z } from 'zod';
import type { ComputersErrorCode } from '../../domain/computers/error-codes';
import { AppError, type ErrorCode } from '../../domain/errors';
import type { Reply } from '../http/pinned-http-client';
import { parseJson } from '../json';

const MAX_REASON_LENGTH = 300;

const refusalSchema = z.object({
  error: z.enum([
    'actionFailed',
    'commandsDisabled',
    'rateLimited',
    'unauthorized',
    'unsupportedAction',
  ]),
  message: z.string(),
});

const ERROR_CODE_BY_REFUSAL = {
  actionFailed: 'agentActionFailed',
  commandsDisabled: 'agentCommandsDisabled',
  rateLimited: 'agentRateLimited',
  unauthorized: 'agentSecretRejected',
  unsupportedAction: 'agentActionUnsupported',
} as const;

const ERROR_CODE_BY_TRANSPORT_CODE: Partial<Record<ErrorCode, ComputersErrorCode>> = {
  certificateMismatch: 'agentCertificateChanged',
  connectionLost: 'agentUnreachable',
  handshakeFailed: 'agentUnexpectedReply',
  outcomeUnknown: 'agentOutcomeUnknown',
  timeout: 'agentUnreachable',
  unexpectedReply: 'agentUnexpectedReply',
  unreachable: 'agentUnreachable',
};

/** The texts of the transport's error codes speak of the router, so the agent has its own codes. */
export function rethrowAsAgentError(error: unknown): never {
  const code = error instanceof AppError && ERROR_CODE_BY_TRANSPORT_CODE[error.code];
  throw code ? new AppError(code, error.message) : error;
}

export function createRefusalError({ status, data }: Reply): AppError {
  const refusal = parseJson(data.toString('utf8'), refusalSchema);
  if (!refusal) {
    return new AppError('agentUnexpectedReply', `HTTP status ${status} without a known refusal`);
  }
  return new AppError(ERROR_CODE_BY_REFUSAL[refusal.error], `Agent replied ${refusal.error}`, {
    reason: refusal.message.slice(0, MAX_REASON_LENGTH),
  });
}

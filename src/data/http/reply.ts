import type { ZodType } from 'zod';
import { AppError } from '../../domain/errors';
import { parseJson } from '../json';
import type { Reply } from './pinned-http-client';

export function assertSuccess({ status }: Reply): void {
  if (status === 404) {
    throw new AppError('featureUnavailable', 'HTTP status 404');
  }
  if (status === 401 || status === 403) {
    throw new AppError('permissionDenied', `HTTP status ${status}`);
  }
  if (status !== 200) {
    throw new AppError('routerRefused', `HTTP status ${status}`, {
      context: 'unknownCause',
      reason: status,
    });
  }
}

export function readText(reply: Reply): string {
  assertSuccess(reply);
  return reply.data.toString('utf8');
}

export function readJson<T>(reply: Reply, schema: ZodType<T>): T {
  const value = parseJson(readText(reply), schema);
  if (value === undefined) {
    throw new AppError('unexpectedReply', 'Reply is not JSON of the expected shape');
  }
  return value;
}

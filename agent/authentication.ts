import { createHash, timingSafeEqual } from 'node:crypto';
import type { RequestHandler } from 'express';
import { FailureLimiter } from './failure-limiter';
import { RequestError } from './request-error';

// Digests have equal lengths, which timingSafeEqual requires.
function isEqualInConstantTime(first: string, second: string): boolean {
  const computeDigest = (text: string) => createHash('sha256').update(text).digest();
  return timingSafeEqual(computeDigest(first), computeDigest(second));
}

/** Passes only requests with the header `Authorization: Bearer <secret>`. */
export function createAuthenticator(readSecret: () => string): RequestHandler {
  const limiter = new FailureLimiter();
  return ({ ip = '', headers }, _response, next) => {
    if (limiter.isBlocked(ip, Date.now())) {
      throw new RequestError('rateLimited', `Too many failed attempts from ${ip}`);
    }
    if (!isEqualInConstantTime(headers.authorization ?? '', `Bearer ${readSecret()}`)) {
      limiter.recordFailure(ip, Date.now());
      throw new RequestError('unauthorized', 'Secret is missing or wrong');
    }
    next();
  };
}

import type { RouterClient } from '../../data/router/router-client';
import { AppError, hasErrorCode } from '../../domain/errors';
import type { AppContext } from '../app-context';

interface VerifiedWrite {
  write: (client: RouterClient) => Promise<void>;
  checkApplied: (client: RouterClient) => Promise<boolean>;
}

/** True when a write failed without a reply that says whether the router executed it. */
export function mayHaveTakenEffect(error: unknown): boolean {
  return hasErrorCode(error, 'outcomeUnknown', 'unexpectedReply');
}

/**
 * Sends `write` once. A change to the WiFi can drop the phone's own link, so without a usable reply
 * `checkApplied` decides. If that fails too, the error of `write` is thrown.
 */
export async function runVerifiedWrite(
  app: AppContext,
  routerId: string,
  { write, checkApplied }: VerifiedWrite,
): Promise<void> {
  try {
    await app.connections.run(routerId, write);
  } catch (error) {
    if (!mayHaveTakenEffect(error)) {
      throw error;
    }
    const isApplied = await app.connections.run(routerId, checkApplied).catch(() => {
      throw error;
    });
    if (!isApplied) {
      throw new AppError('writeNotApplied', 'Router still reports the state from before the write');
    }
  }
}

import { readBack } from '../../data/router/client/read-back';
import type { RouterClient } from '../../data/router/client/router-client';
import { hasErrorCode } from '../../domain/errors';
import type { AppContext } from '../app-context';

interface VerifiedWrite {
  write: (client: RouterClient) => Promise<void>;
  checkApplied: (client: RouterClient) => Promise<boolean>;
}

/**
 * Sends `write` once. A change to the WiFi can drop the phone's own link, so without a usable reply
 * `checkApplied` decides. If that fails too, the outcome stays unknown.
 */
export async function runVerifiedWrite(
  app: AppContext,
  routerId: string,
  { write, checkApplied }: VerifiedWrite,
): Promise<void> {
  try {
    await app.connections.runOperation(routerId, write);
  } catch (error) {
    if (!hasErrorCode(error, 'outcomeUnknown')) {
      throw error;
    }
    await readBack(app.connections.runOperation(routerId, checkApplied), isApplied => isApplied);
  }
}

import { fetchFaxLineStatus, fetchSendingNumbers } from '../../../data/router/telephony/fax.api';
import { waitMs } from '../../../domain/delay';
import { AppError } from '../../../domain/errors';
import type { AppContext } from '../../app-context';

const POLL_INTERVAL_MS = 2000;
const START_TIMEOUT_MS = 60_000;
/** A router can take 8 minutes to give up on a single page. */
const TRANSMISSION_TIMEOUT_MS = 30 * 60_000;

/** Waits while the router sends a fax of another phone, or one from before a relaunch. */
export async function waitForIdleLine(
  app: AppContext,
  routerId: string,
  isCancelled: () => boolean,
): Promise<void> {
  if ((await app.connections.runOperation(routerId, fetchSendingNumbers)).length === 0) {
    throw new AppError('faxNotSetUp', 'Router lists no sending number');
  }
  const deadline = Date.now() + TRANSMISSION_TIMEOUT_MS;
  while (
    !isCancelled() &&
    (await app.connections.runOperation(routerId, fetchFaxLineStatus)).isBusy
  ) {
    if (Date.now() > deadline) {
      throw new AppError('faxRouterBusy', `Fax line stayed busy for ${TRANSMISSION_TIMEOUT_MS} ms`);
    }
    await waitMs(POLL_INTERVAL_MS);
  }
}

/**
 * Follows an uploaded fax. Resolves to the failure that the router reports, or to undefined once the
 * fax is sent. Rejects when the result could not be seen.
 */
export async function waitForResult(
  app: AppContext,
  routerId: string,
  onProgress: (percent: number | undefined) => void,
): Promise<AppError | undefined> {
  const uploadedAt = Date.now();
  // The status has no job id. Until the line was seen busy, it shows the previous fax's result.
  let hasStarted = false;
  while (Date.now() - uploadedAt < (hasStarted ? TRANSMISSION_TIMEOUT_MS : START_TIMEOUT_MS)) {
    const { isBusy, progress, failure } = await app.connections.runOperation(
      routerId,
      fetchFaxLineStatus,
    );
    if (hasStarted && !isBusy) {
      return failure;
    }
    hasStarted = isBusy;
    onProgress(progress);
    await waitMs(POLL_INTERVAL_MS);
  }
  throw new AppError('outcomeUnknown', 'Router reported no result for the fax in time');
}

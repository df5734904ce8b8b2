import { createStore } from 'zustand/vanilla';
import { authorizeRecipient, uploadFax } from '../../../data/router/telephony/fax.api';
import { getFaxArchiveStore } from '../../../data/store/fax-archive.store';
import { AppError, hasErrorCode, ignoreFailure } from '../../../domain/errors';
import { getFaxSffPath, type Fax } from '../../../domain/fax/fax';
import { putFax, type FaxJobs } from '../../../domain/fax/fax-archive';
import { defineRouterLock, defineRouterSingleton, type AppContext } from '../../app-context';
import { updateFax } from './fax-archive.service';
import { waitForIdleLine, waitForResult } from './fax-transmission';

// The archive always holds what would be true if the app were closed at that moment: "not started"
// before the upload and "unknown" after it. The running job hides that until it stores its outcome.

type Outcome = Pick<Fax, 'status' | 'failure' | 'isRead'>;

const SENT: Outcome = { status: 'sent', failure: undefined, isRead: true };
const UNKNOWN: Outcome = { status: 'unknown', failure: undefined, isRead: false };
const NOT_STARTED: Outcome = {
  status: 'failed',
  failure: { code: 'faxNotStarted', details: {} },
  isRead: false,
};

export const getFaxJobsStore = defineRouterSingleton(() => createStore<FaxJobs>(() => ({})));
const runInOrder = defineRouterLock();

function toFailedOutcome(error: unknown): Outcome {
  const failure =
    error instanceof AppError ? { code: error.code, details: error.details } : undefined;
  return { status: 'failed', failure, isRead: false };
}

/** Rejects only while it is certain that the recipient got nothing. */
async function transmitFax(app: AppContext, fax: Fax): Promise<Outcome> {
  const { routerId } = fax;
  const showProgress = (progress?: number) =>
    getFaxJobsStore(app, routerId).setState({ [fax.id]: { status: 'sending', progress } });

  showProgress();
  const sff = await app.platform.files.read(getFaxSffPath(fax));
  await app.connections.runOperation(routerId, client => authorizeRecipient(client, fax));
  await updateFax(app, fax, UNKNOWN);
  try {
    await app.connections.runOperation(routerId, client => uploadFax(client, fax, sff));
  } catch (error) {
    return hasErrorCode(error, 'routerRefused', 'permissionDenied')
      ? toFailedOutcome(error)
      : UNKNOWN;
  }
  return waitForResult(app, routerId, showProgress).then(
    failure => (failure ? toFailedOutcome(failure) : SENT),
    () => UNKNOWN,
  );
}

async function runJob(app: AppContext, fax: Fax): Promise<Outcome> {
  const archive = getFaxArchiveStore(app.storage, fax.routerId);
  const isRemoved = () => !archive.getState().entries.some(({ id }) => id === fax.id);
  try {
    await waitForIdleLine(app, fax.routerId, isRemoved);
    return isRemoved() ? NOT_STARTED : await transmitFax(app, fax);
  } catch (error) {
    return toFailedOutcome(error);
  }
}

/** Queues a fax whose files are stored, for the first time or again. It resolves before the sending. */
export async function enqueueFax(app: AppContext, fax: Fax): Promise<void> {
  const jobs = getFaxJobsStore(app, fax.routerId);
  if (fax.id in jobs.getState()) {
    return;
  }
  jobs.setState({ [fax.id]: { status: 'queued' } });
  const storing = getFaxArchiveStore(app.storage, fax.routerId).update(archive =>
    putFax(archive, { ...fax, ...NOT_STARTED }),
  );
  const job = storing.then(() =>
    runInOrder(app, fax.routerId, async () => updateFax(app, fax, await runJob(app, fax))),
  );
  // If the outcome cannot be stored, the fax keeps its cautious status.
  void ignoreFailure(job).then(() =>
    jobs.setState(({ [fax.id]: endedJob, ...otherJobs }) => otherJobs, true),
  );
  await storing;
}

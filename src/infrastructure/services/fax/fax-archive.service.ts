import { fetchFaxDocument } from '../../../data/router/telephony/fax.api';
import { removeDirectory, writeFile } from '../../../data/storage/files';
import { getCallHistoryStore } from '../../../data/store/call-history.store';
import { getFaxArchiveStore } from '../../../data/store/fax-archive.store';
import { AppError, hasErrorCode } from '../../../domain/errors';
import { getFaxDirectory, getFaxPdfPath, type Fax } from '../../../domain/fax/fax';
import { dropFax, listFaxes, patchFax, putFax } from '../../../domain/fax/fax-archive';
import type { AppContext } from '../../app-context';
import { countPdfPages } from './pdf-page-count';

export function updateFax(app: AppContext, fax: Fax, changes: Partial<Fax>): Promise<void> {
  return getFaxArchiveStore(app.storage, fax.routerId).update(archive =>
    patchFax(archive, fax.id, changes),
  );
}

async function isOnPhone(app: AppContext, fax: Fax): Promise<boolean> {
  const { entries } = getFaxArchiveStore(app.storage, fax.routerId).getState();
  return entries.some(({ id }) => id === fax.id) && app.platform.files.exists(getFaxPdfPath(fax));
}

async function downloadFax(app: AppContext, fax: Fax): Promise<void> {
  const { downloadPath, routerId } = fax;
  if (!downloadPath) {
    throw new AppError('faxMissing', 'Fax has neither a file nor a downloadPath');
  }
  const content = await app.connections.runOperation(routerId, client =>
    fetchFaxDocument(client, downloadPath),
  );
  const path = getFaxPdfPath(fax);
  await writeFile(app.platform.files, path, content);
  const pages = await countPdfPages(app, app.platform.files.getUri(path));
  await getFaxArchiveStore(app.storage, routerId).update(archive =>
    putFax(archive, { ...fax, pages }),
  );
}

/** Downloads a fax unless it is on the phone, and returns the URI of its PDF. */
export async function saveFax(app: AppContext, fax: Fax): Promise<string> {
  if (!(await isOnPhone(app, fax))) {
    // The viewer and "Clear call list" share a download in flight, instead of writing one file twice.
    await app.queryClient.fetchQuery({
      queryKey: [fax.routerId, `fax-download/${fax.id}`],
      queryFn: () => downloadFax(app, fax).then(() => null),
      staleTime: 0,
    });
  }
  return app.platform.files.getUri(getFaxPdfPath(fax));
}

/** Saves each fax that only the call history leads to. One that the router has deleted is skipped. */
export async function saveReferencedFaxes(app: AppContext, routerId: string): Promise<void> {
  const faxes = listFaxes(
    getFaxArchiveStore(app.storage, routerId).getState(),
    getCallHistoryStore(app.storage, routerId).getState().entries,
  );
  for (const fax of faxes) {
    await saveFax(app, fax).catch(error => {
      if (
        hasErrorCode(error, 'faxPdfDamaged', 'replyTooLarge', 'routerRefused', 'unexpectedReply')
      ) {
        throw new AppError('faxNotSaved', 'A fax of the call list could not be saved');
      }
      if (!hasErrorCode(error, 'faxMissing')) {
        throw error;
      }
    });
  }
}

/** Removes a fax from the phone, which also cancels it while it is queued. The router keeps its copy. */
export async function removeFax(app: AppContext, fax: Fax): Promise<void> {
  await getFaxArchiveStore(app.storage, fax.routerId).update(archive => dropFax(archive, fax));
  await removeDirectory(app.platform.files, getFaxDirectory(fax));
}

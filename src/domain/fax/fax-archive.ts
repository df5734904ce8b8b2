import { z } from 'zod';
import type { CallEntry } from '../calls/call';
import { faxSchema, type Fax } from './fax';

export const faxArchiveSchema = z.object({
  /** The faxes whose documents are on the phone. */
  entries: z.array(faxSchema),
  /** Removed faxes that the call list can still reference. */
  removedIds: z.array(z.string()),
});

export type FaxArchive = z.infer<typeof faxArchiveSchema>;

/** The running jobs by fax id. They are never stored, so they end with the app. */
export type FaxJobs = Record<string, { status: 'queued' | 'sending'; progress?: number }>;

export function putFax({ entries, removedIds }: FaxArchive, fax: Fax): FaxArchive {
  return {
    entries: [fax, ...entries.filter(entry => entry.id !== fax.id)],
    removedIds: removedIds.filter(id => id !== fax.id),
  };
}

export function patchFax(archive: FaxArchive, faxId: string, changes: Partial<Fax>): FaxArchive {
  const entries = archive.entries.map(fax => (fax.id === faxId ? { ...fax, ...changes } : fax));
  return { ...archive, entries };
}

export function dropFax({ entries, removedIds }: FaxArchive, fax: Fax): FaxArchive {
  return {
    entries: entries.filter(entry => entry.id !== fax.id),
    removedIds: fax.downloadPath ? [...removedIds, fax.id] : removedIds,
  };
}

export function listCallFaxes(calls: CallEntry[]): Fax[] {
  return calls.flatMap(({ faxId, type, routerId, number, name, ownNumber, date, downloadPath }) => {
    if (!faxId) {
      return [];
    }
    const state =
      type === 'outgoing'
        ? ({ direction: 'out', status: 'sent', isRead: true } as const)
        : ({ direction: 'in', status: 'received', isRead: false } as const);
    return { id: faxId, routerId, number, name, ownNumber, date, downloadPath, ...state };
  });
}

/** Returns the faxes on the phone and those that are only on the router, newest first. */
export function listFaxes(archive: FaxArchive, calls: CallEntry[], jobs: FaxJobs = {}): Fax[] {
  const knownIds = new Set([...archive.entries.map(fax => fax.id), ...archive.removedIds]);
  const storedFaxes = archive.entries.map(fax =>
    fax.id in jobs ? { ...fax, ...jobs[fax.id], failure: undefined, isRead: true } : fax,
  );
  return [...storedFaxes, ...listCallFaxes(calls).filter(fax => !knownIds.has(fax.id))].sort(
    (first, second) => Number(second.date > first.date) - Number(second.date < first.date),
  );
}

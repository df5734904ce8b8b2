import { faxArchiveSchema, type FaxArchive } from '../../domain/fax/fax-archive';
import type { RecordDefinition } from '../storage/record';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

const FAX_ARCHIVE_RECORD: RecordDefinition<FaxArchive> = {
  name: 'faxes',
  kind: 'userData',
  schema: faxArchiveSchema,
  initialValue: { entries: [], removedIds: [] },
};

export function getFaxArchiveStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<FaxArchive> {
  return storage.getStore(FAX_ARCHIVE_RECORD, routerId);
}

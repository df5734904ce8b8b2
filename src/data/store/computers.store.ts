import { z } from 'zod';
import { computerSchema, type Computer } from '../../domain/computers/computer';
import type { RecordDefinition } from '../storage/record';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

const COMPUTERS_RECORD: RecordDefinition<Computer[]> = {
  name: 'computers',
  kind: 'userData',
  schema: z.array(computerSchema),
  initialValue: [],
};

export function getComputersStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<Computer[]> {
  return storage.getStore(COMPUTERS_RECORD, routerId);
}

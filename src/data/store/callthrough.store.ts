import { callthroughConfigSchema, type CallthroughConfig } from '../../domain/dialing/callthrough';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

/** The state is null while callthrough is not set up. The router does not reveal these settings. */
export function getCallthroughStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<CallthroughConfig | null> {
  return storage.getStore(
    {
      name: 'callthrough',
      kind: 'userData',
      schema: callthroughConfigSchema.nullable(),
      initialValue: null,
    },
    routerId,
  );
}

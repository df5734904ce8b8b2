import { settingsSchema, type Settings } from '../../domain/settings';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

export function getPreferencesStore(storage: RecordStorage): RecordStore<Settings> {
  return storage.getStore({
    name: 'settings',
    kind: 'userData',
    schema: settingsSchema,
    initialValue: settingsSchema.parse({}),
  });
}

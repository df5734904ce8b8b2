import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../domain/platform/storage';

const storage = createAsyncStorage('boxline');

export const nativeKeyValueStore: KeyValueStore = {
  readAll: async () => storage.getMany(await storage.getAllKeys()),
  write: (key, value) => storage.setItem(key, value),
  remove: keys => storage.removeMany(keys),
};

import { z } from 'zod';
import { FakeKeyValueStore } from '../../../dev/fakes/fake-storage';
import type { RecordDefinition } from './record';
import { RecordStorage } from './record-storage';

const COUNTER: RecordDefinition<number> = {
  name: 'counter',
  kind: 'userData',
  schema: z.number(),
  initialValue: 0,
};

async function loadStorage(values: Record<string, string> = {}) {
  const keyValueStore = new FakeKeyValueStore(new Map(Object.entries(values)));
  return { keyValueStore, storage: await RecordStorage.load(keyValueStore) };
}

test('applies concurrent updates in order', async () => {
  const { keyValueStore, storage } = await loadStorage();
  const store = storage.getStore(COUNTER);

  await Promise.all([store.update(count => count + 1), store.update(count => count * 10)]);

  expect(keyValueStore.values.get('counter')).toBe('{"version":1,"data":10}');
});

test('a cache takes its new state although the write fails', async () => {
  const { keyValueStore, storage } = await loadStorage();
  const store = storage.getStore({ ...COUNTER, kind: 'cache' });
  keyValueStore.writeFailure = new Error('Disk full');

  await store.update(() => 1);

  expect(store.getState()).toBe(1);
});

test('a cache repeats a failed write with its next update', async () => {
  const { keyValueStore, storage } = await loadStorage();
  const store = storage.getStore({ ...COUNTER, kind: 'cache' });
  keyValueStore.writeFailure = new Error('Disk full');
  await store.update(() => 1);
  keyValueStore.writeFailure = undefined;

  await store.update(() => 1);

  expect(keyValueStore.values.get('counter')).toBe('{"version":1,"data":1}');
});

test('user data keeps its state when the write fails', async () => {
  const { keyValueStore, storage } = await loadStorage();
  keyValueStore.writeFailure = new Error('Disk full');

  await expect(storage.getStore(COUNTER).update(() => 1)).rejects.toMatchObject({
    code: 'storageFailed',
  });
  expect(storage.getStore(COUNTER).getState()).toBe(0);
});

test('migrates a record of an earlier version', async () => {
  const { storage } = await loadStorage({ counter: '{"version":1,"data":"7"}' });

  expect(storage.getStore({ ...COUNTER, migrations: [Number] }).getState()).toBe(7);
});

test.each(['{"version":1,"da', '{"version":1,"data":"x"}', '{"version":2,"data":1}'])(
  'reports the user data %s as corrupt',
  async text => {
    const { storage } = await loadStorage({ counter: text });

    await Promise.resolve(storage.getStore(COUNTER));

    expect(storage.corruptKeys.getState()).toEqual(['counter']);
  },
);

test('backs up corrupt user data before overwriting it', async () => {
  const { keyValueStore, storage } = await loadStorage({ counter: 'damaged' });

  await storage.getStore(COUNTER).update(() => 1);

  expect([...keyValueStore.values.values()]).toEqual(['{"version":1,"data":1}', 'damaged']);
});

test('does not report a corrupt cache', async () => {
  const { storage } = await loadStorage({ counter: 'damaged' });

  await Promise.resolve(storage.getStore({ ...COUNTER, kind: 'cache' }));

  expect(storage.corruptKeys.getState()).toEqual([]);
});

test('discards a write for a removed router', async () => {
  const { keyValueStore, storage } = await loadStorage();
  await storage.removeRouterRecords('router-1');

  await storage.getStore(COUNTER, 'router-1').update(() => 1);

  expect(keyValueStore.values.size).toBe(0);
});

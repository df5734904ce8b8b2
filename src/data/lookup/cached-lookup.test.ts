import { FakeKeyValueStore } from '../../../dev/fakes/fake-storage';
import type { CallerLookup } from '../../domain/phonebook/caller-lookup';
import { RecordStorage } from '../storage/record-storage';
import { getCallerInfoStore } from '../store/caller-info.store';
import { createCachedLookup } from './cached-lookup';

const NUMBER = '+494066969123';
const DAY_MS = 24 * 3600_000;
const FAKE_LOOKUP: CallerLookup = { lookUpNumber: () => ({ city: 'Looked up' }) };

async function createStore() {
  return getCallerInfoStore(
    await RecordStorage.load(new FakeKeyValueStore(new Map())),
    'router-1',
    'en',
  );
}

test.each([
  [29, 'Cached'],
  [31, 'Looked up'],
])('answers with a result that is %i days old: %s', async (dayCount, expectedCity) => {
  const store = await createStore();
  const fetchedAt = Date.now() - dayCount * DAY_MS;
  await store.update(() => ({ [NUMBER]: { info: { city: 'Cached' }, fetchedAt } }));

  const info = createCachedLookup(FAKE_LOOKUP, store).lookUpNumber(NUMBER);

  expect(info.city).toBe(expectedCity);
});

test('stores the results of consecutive lookups in one write', async () => {
  const store = await createStore();
  const lookup = createCachedLookup(FAKE_LOOKUP, store);
  const firstWrite = new Promise<object>(resolve => store.subscribe(resolve));

  lookup.lookUpNumber(NUMBER);
  lookup.lookUpNumber('+491713920077');

  expect(Object.keys(await firstWrite)).toEqual([NUMBER, '+491713920077']);
});

import type { QueryKey } from '@tanstack/react-query';
import { runFeatureTour } from '../../../dev/testing/feature-tour';
import { deleteRouter } from '../services/routers/routers.service';

let tour: Awaited<ReturnType<typeof runFeatureTour>>;
let cachedQueryKeys: QueryKey[];

beforeAll(async () => {
  tour = await runFeatureTour();
  await deleteRouter(tour.app, tour.routerId);
  await deleteRouter(tour.app, tour.secondRouterId);
  // A fax is still being sent, and stores its result later.
  await jest.advanceTimersByTimeAsync(60_000);
  // Read here, because the cleanup after the first test clears the query cache.
  cachedQueryKeys = tour.app.queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey);
});

describe('after a tour of all features and the deletion of both routers', () => {
  test('only the app-wide records remain', () => {
    const keys = [...tour.platform.keyValueStore.values.keys()];

    expect(keys.sort()).toEqual(['audio-output', 'routers', 'settings']);
  });

  test('the router list is empty', () => {
    expect(tour.platform.keyValueStore.values.get('routers')).toBe('{"version":1,"data":[]}');
  });

  test('the keychain is empty', () => {
    expect([...tour.platform.credentials.values.keys()]).toEqual([]);
  });

  test('no file remains', () => {
    expect([...tour.platform.files.contents.keys()]).toEqual([]);
  });

  test('no notification remains', () => {
    expect(tour.platform.notifier.listDisplayed()).toEqual([]);
  });

  test('the iOS widget snapshot names no router', () => {
    expect(tour.platform.widgetSnapshot.writtenTexts.at(-1)).not.toContain(tour.routerId);
  });

  test('the query cache is empty', () => {
    expect(cachedQueryKeys).toEqual([]);
  });
});

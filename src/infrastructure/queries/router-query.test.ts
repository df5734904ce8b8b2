import { launchApp, startTestApp } from '../../../dev/testing/test-app';
import { waitUntil } from '../../../dev/testing/wait-until';
import { regionQuery } from './region.query';
import { defineRouterQuery } from './router-query';

test('returns stored data after a relaunch without a request', async () => {
  const { app, platform, phone, router, routerId } = await startTestApp();
  await regionQuery.fetch(app, routerId);
  await waitUntil(() => platform.keyValueStore.values.has(`routers/${routerId}/cache/region`));
  router.requests.clear();

  const region = await regionQuery.fetch((await launchApp(phone)).app, routerId);

  expect(region).toMatchObject({ countryCode: '49', areaCode: '030' });
  expect(router.requests.entries).toEqual([]);
});

test('discards a fetch that started before setData', async () => {
  const { app, routerId } = await startTestApp();
  const query = defineRouterQuery({
    name: 'switch',
    fetchData: client => client.checkReachable().then(() => 'off'),
  });
  await query.fetch(app, routerId);

  await Promise.allSettled([query.fetch(app, routerId), query.setData(app, routerId, () => 'on')]);

  expect(query.getData(app, routerId)).toBe('on');
});

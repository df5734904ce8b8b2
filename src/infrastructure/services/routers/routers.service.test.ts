import { addSecondRouter, startTestApp } from '../../../../dev/testing/test-app';
import { callsQuery } from '../../queries/calls.query';
import { deleteRouter, refreshStaleDescription } from './routers.service';

test('deleting a router removes its records, files and secrets', async () => {
  const { app, platform, routerId } = await startTestApp();
  await callsQuery.fetch(app, routerId);
  await platform.files.write(`routers/${routerId}/recording.wav`, new Uint8Array(1));

  await deleteRouter(app, routerId);

  const remainingData = [
    ...platform.keyValueStore.values,
    ...platform.credentials.values,
    ...platform.files.contents,
  ];
  expect(JSON.stringify(remainingData)).not.toContain(routerId);
});

test('deleting the default router makes the next one the default', async () => {
  const context = await startTestApp();
  await addSecondRouter(context);

  await deleteRouter(context.app, context.routerId);

  expect(context.app.routers.getState()).toMatchObject([{ name: 'Parents', isDefault: true }]);
});

test('reads the firmware again after a day', async () => {
  const { app, routerId } = await startTestApp();
  await app.routers.updateRouter(routerId, () => ({
    firmware: '7.57',
    describedAt: Date.now() - 24 * 3600_000,
  }));

  await refreshStaleDescription(app, routerId);

  expect(app.routers.getRouter(routerId).firmware).toBe('8.20');
});

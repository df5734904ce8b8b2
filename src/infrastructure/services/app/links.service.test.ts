import { startTestApp } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import { getPendingLinkStore, subscribeToLinks } from './links.service';

test('keeps a link that arrives before the app has loaded', async () => {
  const { app, platform, routerId } = await startTestApp();
  let finishLoading = () => {};
  subscribeToLinks(platform, () => new Promise(resolve => (finishLoading = () => resolve(app))));

  platform.links.open(`boxline://routers/${routerId}/missed-calls`);
  finishLoading();
  await waitUntil(() => getPendingLinkStore(app).getState().link);

  expect(getPendingLinkStore(app).getState().link).toEqual({ routerId, target: 'missed-calls' });
});

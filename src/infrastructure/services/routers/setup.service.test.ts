import { SECOND_ROUTER } from '../../../../dev/fake-router/fake-router';
import { ROUTER_PROFILES } from '../../../../dev/fake-router/profiles';
import { addSampleRouter } from '../../../../dev/sample-router';
import { startFreshApp, startTestApp } from '../../../../dev/testing/test-app';
import { startTestRouter } from '../../../../dev/testing/test-router';
import type { Platform } from '../../../domain/platform/platform';
import { discoverRouters } from './discovery.service';
import { probeRouter } from './router-probe.service';

async function discoverModels(platform: Platform) {
  const models: string[] = [];
  await discoverRouters(platform, candidate => models.push(candidate.model));
  return models.sort();
}

describe('discovery', () => {
  test('lists a router once, although every search finds it', async () => {
    const { platform } = await startFreshApp();

    expect(await discoverModels(platform)).toEqual(['FRITZ!Box 7590']);
  });

  test('filters out a repeater', async () => {
    const { platform, network } = await startFreshApp();
    await startTestRouter(network, {
      localHosts: ['192.168.178.9'],
      profile: { ...ROUTER_PROFILES['7590'], model: 'FRITZ!Repeater 3000' },
    });

    expect(await discoverModels(platform)).toEqual(['FRITZ!Box 7590']);
  });

  test.each(['ssdpHosts', 'mdnsHosts'] as const)(
    'finds a router that is only in %s',
    async search => {
      const { platform, network } = await startFreshApp();
      await startTestRouter(network, SECOND_ROUTER);
      platform.discovery[search] = SECOND_ROUTER.localHosts;

      expect(await discoverModels(platform)).toEqual(['FRITZ!Box 7490', 'FRITZ!Box 7590']);
    },
  );
});

describe('probe', () => {
  test('sends no credentials before the certificate is approved', async () => {
    const { platform, router } = await startFreshApp();

    await probeRouter(platform, { host: 'fritz.box' });

    expect(
      router.requests.entries.map(request => [request.name, request.headers.authorization]),
    ).toEqual([['/tr64desc.xml', undefined]]);
  });

  test('takes a typed port that serves the web UI as webPort', async () => {
    const { platform, network, router } = await startFreshApp();
    network.addEndpoint({
      hosts: ['fritz.box'],
      port: 8443,
      scope: 'home',
      getLoopbackPort: () => router.listeners.get('web')?.port,
    });

    expect(await probeRouter(platform, { host: 'fritz.box', port: 8443 })).toMatchObject({
      port: 49443,
      webPort: 8443,
    });
  });
});

describe('saving', () => {
  test('records the home SSID and the LAN address', async () => {
    const { app, routerId } = await startTestApp();

    expect(app.routers.getRouter(routerId)).toMatchObject({
      homeSsid: 'Lindenweg',
      lanAddress: '192.168.178.1',
      isDefault: true,
    });
  });

  test('sets up a router by its IPv6 address', async () => {
    const { app, routerId } = await startTestApp({ host: 'fd00::1' });

    expect(app.routers.getRouter(routerId)).toMatchObject({
      localHost: 'fd00::1',
      model: 'FRITZ!Box 7590',
    });
  });

  test('sets up a user who may not read the remote address', async () => {
    const { app, router } = await startFreshApp();
    router.accounts.owner.rights = ['Phone'];

    await addSampleRouter(app, { hasRemoteAccess: true });

    expect(app.routers.getState()).toMatchObject([{ remoteHost: undefined }]);
  });

  test('leaves no password behind when the router cannot be stored', async () => {
    const { app, platform } = await startFreshApp();
    platform.keyValueStore.writeFailure = new Error('Disk full');

    await expect(addSampleRouter(app)).rejects.toMatchObject({ code: 'storageFailed' });
    expect(platform.credentials.values.size).toBe(0);
  });

  test('refuses a router that is already stored under another address', async () => {
    const { app } = await startTestApp();

    await expect(addSampleRouter(app, { host: '192.168.178.1' })).rejects.toMatchObject({
      code: 'duplicateRouter',
    });
  });
});

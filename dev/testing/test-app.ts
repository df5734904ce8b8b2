import type { DeviceInfo } from '../../src/domain/platform/device';
import { initializeApp } from '../../src/infrastructure/initialize-app';
import { FakeNetwork } from '../fake-network';
import { SECOND_ROUTER } from '../fake-router/fake-router';
import { ROUTER_PROFILES } from '../fake-router/profiles';
import type { FakePhone } from '../fakes/fake-phone';
import { createFakePlatform } from '../fakes/fake-platform';
import { FakeFileStore } from '../fakes/fake-storage';
import { nodeCrypto } from '../node/node-transport';
import { addSampleRouter, type SampleRouterOptions } from '../sample-router';
import { addCleanup } from './cleanup';
import { startTestRouter } from './test-router';

interface TestOptions extends SampleRouterOptions {
  profile?: keyof typeof ROUTER_PROFILES;
  device?: Partial<DeviceInfo>;
}

export function createPhone(
  { sockets, location }: FakeNetwork,
  device?: Partial<DeviceInfo>,
): FakePhone<FakeFileStore> {
  const maps: Record<string, Map<string, string>> = {};
  return {
    sockets,
    location,
    crypto: nodeCrypto,
    device: { operatingSystem: 'android', locale: 'en-GB', ...device },
    files: new FakeFileStore(),
    openMap: name => (maps[name] ??= new Map<string, string>()),
  };
}

/** Starts the app on `phone`. A second call is a relaunch: only stored data carries over. */
export async function launchApp(phone: FakePhone<FakeFileStore>) {
  const platform = createFakePlatform(phone);
  const app = await initializeApp(platform);
  addCleanup(() => {
    platform.lifecycle.setForeground(false);
    app.routers.getState().forEach(({ id }) => app.connections.removeConnection(id));
    app.queryClient.clear();
  });
  return { app, platform };
}

/** A fake router, and a fresh installation of the app that does not know it yet. */
export async function startFreshApp({ profile = '7590', device }: TestOptions = {}) {
  const network = new FakeNetwork();
  const router = await startTestRouter(network, { profile: ROUTER_PROFILES[profile] });
  const phone = createPhone(network, device);
  return { network, router, phone, ...(await launchApp(phone)) };
}

/** A fake router with an empty request log, and the app after its setup. */
export async function startTestApp(options: TestOptions = {}) {
  const context = await startFreshApp(options);
  const routerId = await addSampleRouter(context.app, options);
  context.router.requests.clear();
  return { ...context, routerId };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Adds a 7490 named "Parents". The first router stays the active one. */
export async function addSecondRouter({ app, network, routerId: firstRouterId }: TestApp) {
  const router = await startTestRouter(network, SECOND_ROUTER);
  const routerId = await addSampleRouter(app, {
    name: 'Parents',
    host: SECOND_ROUTER.localHosts[0],
  });
  app.selectedRouterId.setState(firstRouterId);
  return { router, routerId };
}

import { FakeNetwork } from '../fake-network';
import { createTlsIdentity, type TlsIdentity } from '../fake-router/core/certificates';
import type { RouterOptions } from '../fake-router/core/router-core';
import { SECOND_ROUTER, type FakeRouter } from '../fake-router/fake-router';
import { ROUTER_PROFILES } from '../fake-router/profiles';
import { addSampleRouter } from '../sample-router';
import { installFakeClock } from './fake-clock';
import { createMemorySockets, synchronousCrypto } from './memory-transport';
import { createPhone, launchApp } from './test-app';
import { startTestRouter } from './test-router';

/** Generating a certificate costs more than all the rest of a test. */
let sharedIdentity: Promise<TlsIdentity> | undefined;

/** Like `startTestApp`, but with a fake clock and with sockets in memory, so timeouts take no time. */
export async function startSimulatedApp(profile: keyof typeof ROUTER_PROFILES = '7590') {
  const identity = await (sharedIdentity ??= createTlsIdentity());
  installFakeClock();
  const network = new FakeNetwork();
  const routers: FakeRouter[] = [];

  async function startRouter(options: Partial<RouterOptions>): Promise<FakeRouter> {
    const router = await startTestRouter(network, options);
    routers.push(router);
    return router;
  }

  const router = await startRouter({ profile: ROUTER_PROFILES[profile], identity });
  const phone = {
    ...createPhone(network),
    sockets: createMemorySockets(network, routers),
    crypto: synchronousCrypto,
  };
  const { app, platform } = await launchApp(phone);
  const routerId = await addSampleRouter(app);
  router.requests.clear();
  const startSecondRouter = () => startRouter(SECOND_ROUTER);
  return { network, router, phone, app, platform, routerId, startSecondRouter };
}

export type SimulatedApp = Awaited<ReturnType<typeof startSimulatedApp>>;

export const SECOND_ROUTER_SETUP = { name: 'Parents', host: SECOND_ROUTER.localHosts[0] };

/** Returns the same app once for its 7590, and once for a 7490 named "Parents". */
export async function startSimulatedAppWithTwoRouters(): Promise<[SimulatedApp, SimulatedApp]> {
  const first = await startSimulatedApp();
  const router = await first.startSecondRouter();
  const routerId = await addSampleRouter(first.app, SECOND_ROUTER_SETUP);
  return [first, { ...first, router, routerId }];
}

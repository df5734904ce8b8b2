import { pinEndpoint } from '../../src/data/http/tls';
import { RouterClient } from '../../src/data/router/client/router-client';
import type { SecondFactorPrompt } from '../../src/domain/routers/second-factor';
import { FakeNetwork } from '../fake-network';
import { getControlUrl } from '../fake-router/core/services';
import { ROUTER_PROFILES } from '../fake-router/profiles';
import { nodeCrypto } from '../node/node-transport';
import { SAMPLE_LOGIN } from '../sample-login';
import { addCleanup } from './cleanup';
import { startTestRouter } from './test-router';

interface TestClientOptions {
  profile?: keyof typeof ROUTER_PROFILES;
  secondFactorPrompt?: SecondFactorPrompt;
}

/** A fake router and a client for it, for tests of the data layer. */
export async function startTestClient({
  profile = '7590',
  secondFactorPrompt,
}: TestClientOptions = {}) {
  const network = new FakeNetwork();
  const router = await startTestRouter(network, { profile: ROUTER_PROFILES[profile] });
  const createEndpoint = (port: number) =>
    pinEndpoint({ host: 'fritz.box', port }, router.fingerprint);
  const client = new RouterClient({
    routerId: 'router-1',
    transport: { sockets: network.sockets, crypto: nodeCrypto },
    endpoints: { tr064: createEndpoint(49443), web: createEndpoint(443) },
    credentials: SAMPLE_LOGIN,
    getControlUrls: () =>
      Object.fromEntries([...router.tr064.serviceIds].map(id => [id, getControlUrl(id)])),
    secondFactorPrompt,
  });
  addCleanup(() => client.dispose());
  return { network, router, client };
}

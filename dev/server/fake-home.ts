import { FakeAgent } from '../fake-agent/fake-agent';
import { FakeNetwork } from '../fake-network';
import type { TlsIdentity } from '../fake-router/core/certificates';
import type { RouterOptions } from '../fake-router/core/router-core';
import { SECOND_ROUTER, startFakeRouter } from '../fake-router/fake-router';
import { ROUTER_PROFILES } from '../fake-router/profiles';
import { FakeFileStore } from '../fakes/fake-storage';

const THIRD_ROUTER = {
  profile: ROUTER_PROFILES['5690'],
  localHosts: ['192.168.178.3'],
  remoteHost: 'office.myfritz.example',
};

/** What must stay the same across restarts of the preview, because the app has stored it. */
export interface HomeSeed {
  sampleTime: number;
  identities: TlsIdentity[];
  agentIdentity?: TlsIdentity;
}

/** Everything that the previewed phone can reach: a router of each profile, a PC agent and its files. */
export async function startFakeHome({ sampleTime, identities, agentIdentity }: HomeSeed) {
  const network = new FakeNetwork();
  const startRouter = (options: Partial<RouterOptions>, index: number) =>
    startFakeRouter(network, {
      ...options,
      identity: identities[index],
      sampleTime: new Date(sampleTime),
    });
  const routers = await Promise.all([
    startRouter({}, 0),
    startRouter(SECOND_ROUTER, 1),
    startRouter(THIRD_ROUTER, 2),
  ]);
  const [router, secondRouter, thirdRouter] = routers;
  const agent = await FakeAgent.start(network, agentIdentity);

  return {
    network,
    router,
    secondRouter,
    thirdRouter,
    agent,
    files: new FakeFileStore(),
    stop: () => Promise.all([...routers, agent].map(device => device.stop())),
  };
}

export type FakeHome = Awaited<ReturnType<typeof startFakeHome>>;

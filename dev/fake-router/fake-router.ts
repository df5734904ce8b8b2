import type { FakeNetwork } from '../fake-network';
import { FakeCallList } from './call-list';
import { installConnectionTriggers } from './connection-triggers';
import { createTlsIdentity } from './core/certificates';
import { RouterCore, type RouterOptions } from './core/router-core';
import { installDevice } from './device';
import { installDownloads } from './downloads';
import { ROUTER_PROFILES } from './profiles';

/** Starts a router with a sample household on loopback, reachable through `network`. */
export async function startFakeRouter(network: FakeNetwork, options: Partial<RouterOptions> = {}) {
  const core = new RouterCore(network, {
    profile: ROUTER_PROFILES['7590'],
    localHosts: ['192.168.178.1', 'fritz.box', 'fd00::1'],
    remoteHost: 'lindenweg.myfritz.example',
    sampleTime: new Date(),
    ...options,
    identity: options.identity ?? (await createTlsIdentity()),
  });
  installDevice(core);
  installConnectionTriggers(core);
  const calls = new FakeCallList(core);
  const downloads = installDownloads(core);
  await core.start();
  return Object.assign(core, { calls, downloads });
}

export type FakeRouter = Awaited<ReturnType<typeof startFakeRouter>>;

/** The addresses of a second router in the same fake network. */
export const SECOND_ROUTER = {
  profile: ROUTER_PROFILES['7490'],
  localHosts: ['192.168.178.2'],
  remoteHost: 'parents.myfritz.example',
};

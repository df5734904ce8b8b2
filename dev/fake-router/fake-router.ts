import type { FakeNetwork } from '../fake-network';
import { FakeCallList } from './call-list';
import { installCallMonitor } from './call-monitor';
import { installConnectionTriggers } from './connection-triggers';
import { createTlsIdentity } from './core/certificates';
import { RouterCore, type RouterOptions } from './core/router-core';
import { installDevice } from './device';
import { installDialing } from './dialing';
import { installDiversions } from './diversions';
import { installDownloads } from './downloads';
import { installFax } from './fax';
import { installHosts } from './hosts';
import { installInternet } from './internet';
import { installParentalControl } from './parental-control';
import { installPhonebook } from './phonebook';
import { ROUTER_PROFILES } from './profiles';
import { installSmartHome } from './smart-home';
import { installVoicemail } from './voicemail';
import { installWifi } from './wifi';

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
  const hosts = installHosts(core);
  const features = {
    calls,
    downloads,
    hosts,
    callMonitor: installCallMonitor(core, calls),
    dialing: installDialing(core),
    diversions: installDiversions(core),
    fax: installFax(core, calls, downloads),
    internet: installInternet(core, hosts),
    parentalControl: installParentalControl(core, hosts),
    phonebook: installPhonebook(core),
    smartHome: installSmartHome(core),
    voicemail: installVoicemail(core, calls, downloads),
    wifi: installWifi(core, hosts),
  };
  await core.start();
  return Object.assign(core, features);
}

export type FakeRouter = Awaited<ReturnType<typeof startFakeRouter>>;

/** The addresses of a second router in the same fake network. */
export const SECOND_ROUTER = {
  profile: ROUTER_PROFILES['7490'],
  localHosts: ['192.168.178.2'],
  remoteHost: 'parents.myfritz.example',
};

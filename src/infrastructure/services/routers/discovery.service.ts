import { fetchCertificate } from '../../../data/http/tls';
import { findHostsByMdns, findHostsBySsdp } from '../../../data/router/device/discovery';
import { AppError } from '../../../domain/errors';
import type { Platform } from '../../../domain/platform/platform';
import {
  DEFAULT_HOST,
  DEFAULT_HTTPS_PORT,
  DEFAULT_LAN_ADDRESS,
  DEFAULT_TR064_PORT,
} from '../../../domain/routers/router';
import { isRouterModel } from '../../../domain/routers/router-support';
import { describeCandidate, type RouterCandidate } from './router-probe.service';

/** Reports each router of the current network once, as soon as it is identified. */
export async function discoverRouters(
  platform: Platform,
  onFound: (candidate: RouterCandidate) => void,
): Promise<void> {
  if (!(await platform.discovery.requestLocalNetworkAccess())) {
    throw new AppError('localNetworkDenied', 'Local network permission is denied');
  }
  const seenFingerprints = new Set<string>();

  async function probeHost(host: string): Promise<void> {
    const address = { host, port: DEFAULT_TR064_PORT, webPort: DEFAULT_HTTPS_PORT };
    const presented = await fetchCertificate(platform.sockets, address);
    if (seenFingerprints.has(presented.certificate.fingerprint)) {
      return;
    }
    seenFingerprints.add(presented.certificate.fingerprint);
    const candidate = await describeCandidate(platform, address, presented);
    if (isRouterModel(candidate.model)) {
      onFound(candidate);
    }
  }

  // Any search and any host may fail: SSDP, for one, needs an entitlement on iOS.
  const probeHosts = (hosts: string[]) => Promise.allSettled([...new Set(hosts)].map(probeHost));
  await Promise.allSettled([
    probeHost(DEFAULT_HOST).catch(() => probeHost(DEFAULT_LAN_ADDRESS)),
    findHostsBySsdp(platform.discovery).then(probeHosts),
    findHostsByMdns(platform.discovery).then(probeHosts),
  ]);
}

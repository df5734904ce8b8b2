import type { ServiceDiscovery } from '../../../domain/platform/network';
import { parseHostAddress } from '../../../domain/routers/host-address';

const SEARCH_DURATION_MS = 2500;

const SSDP_REQUEST = [
  'M-SEARCH * HTTP/1.1',
  'HOST: 239.255.255.250:1900',
  'MAN: "ssdp:discover"',
  'MX: 2',
  'ST: urn:dslforum-org:device:InternetGatewayDevice:1',
  '',
  '',
].join('\r\n');

function extractHosts(addresses: (string | undefined)[]): string[] {
  return addresses.flatMap(address => parseHostAddress(address ?? '')?.host ?? []);
}

export async function findHostsBySsdp(discovery: ServiceDiscovery): Promise<string[]> {
  const replies = await discovery.searchSsdp(SSDP_REQUEST, SEARCH_DURATION_MS);
  return extractHosts(replies.map(reply => /^location:(.*)$/im.exec(reply)?.[1]));
}

export async function findHostsByMdns(discovery: ServiceDiscovery): Promise<string[]> {
  const services = await discovery.browseMdns('tr064', SEARCH_DURATION_MS);
  // Every router announces the same host name, so only the address identifies it.
  return extractHosts(services.map(service => service.txt.ipv4 ?? service.addresses[0]));
}

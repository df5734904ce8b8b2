import type { MdnsService, ServiceDiscovery } from '../../src/domain/platform/network';

/** Announces addresses only. Whether a device answers there is up to the fake network. */
export class FakeDiscovery implements ServiceDiscovery {
  ssdpHosts = ['192.168.178.1', '192.168.178.9'];
  mdnsHosts = ['192.168.178.1', '192.168.178.9'];
  hasLocalNetworkAccess = true;

  requestLocalNetworkAccess(): Promise<boolean> {
    return Promise.resolve(this.hasLocalNetworkAccess);
  }

  searchSsdp(): Promise<string[]> {
    return Promise.resolve(
      this.ssdpHosts.map(
        host => `HTTP/1.1 200 OK\r\nLocation: http://${host}:49000/tr64desc.xml\r\n\r\n`,
      ),
    );
  }

  browseMdns(): Promise<MdnsService[]> {
    return Promise.resolve(
      this.mdnsHosts.map(host => ({
        addresses: [],
        txt: { ipv4: host, path: 'http://fritz.box:49000/tr64desc.xml' },
      })),
    );
  }
}

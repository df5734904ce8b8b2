import type { Buffer } from 'buffer';
import UdpSockets from 'react-native-udp';
import Zeroconf from 'react-native-zeroconf';
import { waitMs } from '../../domain/delay';
import type { MdnsService, ServiceDiscovery } from '../../domain/platform/network';

const SSDP_GROUP = '239.255.255.250';
const SSDP_PORT = 1900;

// A failed search finds nothing. Without a listener, an emitter throws its `error` event.
function ignoreError(): void {}

export const nativeServiceDiscovery: ServiceDiscovery = {
  async requestLocalNetworkAccess() {
    const zeroconf = new Zeroconf();
    const access = await zeroconf
      .checkLocalNetworkAccess({ type: 'tr064', protocol: 'tcp', request: true })
      .catch(ignoreError);
    zeroconf.removeDeviceListeners();
    return access !== 'denied';
  },

  async searchSsdp(request, durationMs) {
    const replies: string[] = [];
    // Unlike Node's, this `createSocket` ignores a callback argument.
    const socket = UdpSockets.createSocket({ type: 'udp4' });
    socket.on('message', (reply: Buffer) => replies.push(reply.toString()));
    socket.on('error', ignoreError);
    socket.once('listening', () =>
      socket.send(request, undefined, undefined, SSDP_PORT, SSDP_GROUP, ignoreError),
    );
    socket.bind(0);
    await waitMs(durationMs);
    socket.close();
    return replies;
  },

  async browseMdns(serviceType, durationMs) {
    const services: MdnsService[] = [];
    const zeroconf = new Zeroconf();
    zeroconf.on('error', ignoreError);
    zeroconf.on('resolved', service => services.push(service));
    zeroconf.scan({ type: serviceType, protocol: 'tcp' });
    await waitMs(durationMs);
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
    return services;
  },
};

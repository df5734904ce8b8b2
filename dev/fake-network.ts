import { createStore } from 'zustand/vanilla';
import type { SocketAddress, SocketFactory } from '../src/domain/platform/sockets';
import type { NetworkLocation } from './fakes/fake-network-monitor';
import { LOOPBACK_HOST } from './node/loopback-listener';
import { nodeSockets } from './node/node-transport';

interface VirtualEndpoint {
  /** The names and addresses of the device. The first one is its IP address. */
  hosts: string[];
  port: number;
  scope: 'home' | 'internet';
  /** Returns undefined while the endpoint refuses connections. */
  getLoopbackPort: () => number | undefined;
}

/** Maps the addresses that the app dials to servers on loopback. Every other address is refused. */
export class FakeNetwork {
  readonly location = createStore<NetworkLocation>(() => 'home');
  private readonly endpoints: VirtualEndpoint[] = [];

  readonly sockets: SocketFactory = {
    connectTcp: async options => {
      const { address, remoteAddress } = this.resolveAddress(options);
      return { ...(await nodeSockets.connectTcp({ ...options, ...address })), remoteAddress };
    },
    connectTls: async options => {
      const { address, remoteAddress } = this.resolveAddress(options);
      return { ...(await nodeSockets.connectTls({ ...options, ...address })), remoteAddress };
    },
  };

  /** A later endpoint takes over the address of an earlier one. */
  addEndpoint(endpoint: VirtualEndpoint): void {
    this.endpoints.unshift(endpoint);
  }

  moveTo(location: NetworkLocation): void {
    this.location.setState(location);
  }

  private resolveAddress({ host, port }: SocketAddress) {
    const endpoint = this.endpoints.find(
      candidate => candidate.port === port && candidate.hosts.includes(host),
    );
    const isInReach = endpoint?.scope === 'internet' || this.location.getState() !== 'away';
    const loopbackPort = isInReach ? endpoint?.getLoopbackPort() : undefined;
    if (!loopbackPort) {
      throw new Error(`Connection to port ${port} refused`);
    }
    return {
      address: { host: LOOPBACK_HOST, port: loopbackPort },
      remoteAddress: endpoint?.hosts[0],
    };
  }
}

import { pbkdf2Sync } from 'node:crypto';
import { Duplex } from 'node:stream';
import type { CryptoProvider } from '../../src/domain/platform/device';
import type { ConnectOptions, SocketFactory, TlsSocket } from '../../src/domain/platform/sockets';
import type { FakeNetwork } from '../fake-network';
import type { FakeRouter } from '../fake-router/fake-router';
import { nodeCrypto } from '../node/node-transport';

// Nothing here waits for the operating system. Once the microtasks have run, only a timer can make
// progress, so a fake clock can jump ahead without overtaking a reply.

export const synchronousCrypto: CryptoProvider = {
  ...nodeCrypto,
  derivePbkdf2Key: (password, salt, iterations) =>
    Promise.resolve(pbkdf2Sync(password, salt, iterations, 32, 'sha256')),
};

/** `acceptStream` hands the server's end to a server, and returns its PEM certificate. */
export function connectInMemory(
  { onData, onClose }: ConnectOptions,
  acceptStream: (stream: Duplex) => string,
): TlsSocket {
  const stream = new Duplex({
    read() {},
    write(chunk: Buffer, _encoding, finishWrite) {
      onData(chunk);
      finishWrite();
    },
  });
  const pem = acceptStream(stream.on('close', onClose));
  return {
    certificate: { der: Buffer.from(pem.replace(/-----.*/g, ''), 'base64'), publicKey: undefined },
    remoteAddress: undefined,
    write: data => stream.push(data),
    close: () => stream.off('close', onClose).destroy(),
  };
}

/** Reaches the local TLS ports of the running `routers` in memory, and the rest through `network`. */
export function createMemorySockets(network: FakeNetwork, routers: FakeRouter[]): SocketFactory {
  return {
    ...network.sockets,
    async connectTls(options) {
      const router = routers.find(other => other.options.localHosts.includes(options.host));
      if (!router?.isRunning || network.location.getState() === 'away') {
        return network.sockets.connectTls(options);
      }
      const listener = options.port === 443 ? 'web' : 'tr064';
      return connectInMemory(options, stream => router.acceptStream(listener, stream));
    },
  };
}

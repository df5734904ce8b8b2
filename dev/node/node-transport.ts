import { pbkdf2, randomBytes, randomUUID } from 'node:crypto';
import net from 'node:net';
import tls from 'node:tls';
import { promisify } from 'node:util';
import type { CryptoProvider } from '../../src/domain/platform/device';
import type { ConnectOptions, Socket, SocketFactory } from '../../src/domain/platform/sockets';

function waitForConnection(
  socket: net.Socket,
  event: string,
  { timeoutMs, onData, onClose }: ConnectOptions,
): Promise<Socket> {
  let isOpen = false;
  let lastError: Error | undefined;
  return new Promise((resolve, reject) => {
    socket.setNoDelay();
    socket.setTimeout(timeoutMs, () =>
      socket.destroy(new Error(`No connection within ${timeoutMs} ms`)),
    );
    socket.on('data', onData);
    socket.on('error', error => (lastError = error));
    socket.on('close', () => {
      reject(lastError ?? new Error('Socket closed before it connected'));
      if (isOpen) {
        onClose(lastError);
      }
    });
    socket.once(event, () => {
      isOpen = true;
      socket.setTimeout(0);
      resolve({
        remoteAddress: socket.remoteAddress,
        write: data => socket.write(data),
        close() {
          isOpen = false;
          socket.destroy();
        },
      });
    });
  });
}

export const nodeSockets: SocketFactory = {
  connectTcp: options =>
    waitForConnection(net.connect(options.port, options.host), 'connect', options),

  async connectTls(options) {
    const tlsSocket = tls.connect(options.port, options.host, { rejectUnauthorized: false });
    const socket = await waitForConnection(tlsSocket, 'secureConnect', options);
    const { raw, pubkey } = tlsSocket.getPeerCertificate();
    return { ...socket, certificate: raw && { der: raw, publicKey: pubkey } };
  },
};

export const nodeCrypto: CryptoProvider = {
  derivePbkdf2Key: (password, salt, iterations) =>
    promisify(pbkdf2)(password, salt, iterations, 32, 'sha256'),
  getRandomBytes: byteCount => randomBytes(byteCount),
  createUuid: () => randomUUID(),
};

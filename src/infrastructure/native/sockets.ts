import { Buffer } from 'buffer';
import TcpSocket from 'react-native-tcp-socket';
import type { ConnectOptions, Socket, SocketFactory } from '../../domain/platform/sockets';

type NativeSocket = ReturnType<typeof TcpSocket.createConnection>;

/** Base64 fields of `getPeerCertificate`. `raw` comes from this project's patch of the library. */
interface NativeCertificate {
  raw?: string;
  pubkey?: string;
}

function waitForConnection(
  socket: NativeSocket,
  event: 'connect' | 'secureConnect',
  { onData, onClose }: ConnectOptions,
): Promise<Socket> {
  let isOpen = false;
  return new Promise((resolve, reject) => {
    function handleClose(error?: Error) {
      reject(error ?? new Error('Socket closed before it connected'));
      if (isOpen) {
        isOpen = false;
        onClose(error);
      }
    }
    socket.on('data', chunk => onData(chunk as Uint8Array));
    socket.on('error', handleClose);
    socket.on('end', () => handleClose());
    socket.on('close', () => handleClose());
    socket.once(event, () => {
      isOpen = true;
      resolve({
        remoteAddress: socket.remoteAddress,
        write(data) {
          // On Android, a write to a removed socket throws natively and crashes the app.
          if (isOpen) {
            socket.write(data);
          }
        },
        close() {
          isOpen = false;
          socket.destroy();
        },
      });
    });
  });
}

export const nativeSockets: SocketFactory = {
  connectTcp(options) {
    const { host, port, timeoutMs } = options;
    const socket = TcpSocket.createConnection({ host, port, connectTimeout: timeoutMs }, () => {});
    return waitForConnection(socket, 'connect', options);
  },

  async connectTls(options) {
    const { host, port, timeoutMs } = options;
    // The caller pins the certificate. The library's `ca` option accepts any certificate on iOS.
    const tlsOptions = { host, port, connectTimeout: timeoutMs, rejectUnauthorized: false };
    const nativeSocket = TcpSocket.connectTLS(tlsOptions);
    const socket = await waitForConnection(nativeSocket, 'secureConnect', options);
    const peer = await (
      nativeSocket.getPeerCertificate() as Promise<NativeCertificate | null>
    ).catch(() => null);
    const publicKey = peer?.pubkey ? Buffer.from(peer.pubkey, 'base64') : undefined;
    return {
      ...socket,
      certificate: peer?.raw ? { der: Buffer.from(peer.raw, 'base64'), publicKey } : undefined,
    };
  },
};

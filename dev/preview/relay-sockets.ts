import { Buffer } from 'buffer';
import type { ConnectOptions, SocketFactory, TlsSocket } from '../../src/domain/platform/sockets';
import type { RelayGreeting } from '../server/socket-relay';

const NORMAL_CLOSURE = 1000;

function connectRelay(
  protocol: 'tcp' | 'tls',
  { host, port, timeoutMs, onData, onClose }: ConnectOptions,
): Promise<TlsSocket> {
  const query = new URLSearchParams({
    protocol,
    host,
    port: String(port),
    timeoutMs: String(timeoutMs),
  });
  const webSocket = new WebSocket(`ws://${window.location.host}/socket?${query}`);
  webSocket.binaryType = 'arraybuffer';

  return new Promise((resolve, reject) => {
    webSocket.onclose = () => reject(new Error('Preview server is not reachable'));
    webSocket.onmessage = event => {
      const greeting = JSON.parse(event.data as string) as RelayGreeting;
      if ('error' in greeting) {
        reject(new Error(greeting.error));
        return;
      }
      const { remoteAddress, der, publicKey = '' } = greeting;
      webSocket.onmessage = ({ data }) => onData(new Uint8Array(data as ArrayBuffer));
      webSocket.onclose = ({ code }) =>
        onClose(code === NORMAL_CLOSURE ? undefined : new Error('Connection reset'));
      resolve({
        remoteAddress,
        certificate: der
          ? { der: Buffer.from(der, 'base64'), publicKey: Buffer.from(publicKey, 'base64') }
          : undefined,
        write: data => webSocket.send(new Uint8Array(data)),
        close() {
          webSocket.onclose = null;
          webSocket.close();
        },
      });
    };
  });
}

/** Sockets whose bytes the preview server relays, so the app's own transport code runs unchanged. */
export const relaySockets: SocketFactory = {
  connectTcp: options => connectRelay('tcp', options),
  connectTls: options => connectRelay('tls', options),
};

import type { WebSocket } from 'ws';
import type { SocketFactory, TlsSocket } from '../../src/domain/platform/sockets';

/** The first, textual message of a relay. Every later message is payload. */
export type RelayGreeting =
  { error: string } | { remoteAddress?: string; der?: string; publicKey?: string };

/** The close code of a relay whose peer ended the connection without an error. */
const NORMAL_CLOSURE = 1000;
const ABNORMAL_CLOSURE = 1011;

function encodeBase64(bytes: Uint8Array | undefined): string | undefined {
  return bytes && Buffer.from(bytes).toString('base64');
}

/** Relays one socket of the preview. `sockets` reaches only the fakes. */
export async function relaySocket(
  webSocket: WebSocket,
  query: URLSearchParams,
  sockets: SocketFactory,
): Promise<void> {
  const sendGreeting = (greeting: RelayGreeting) => webSocket.send(JSON.stringify(greeting));
  const options = {
    host: query.get('host') ?? '',
    port: Number(query.get('port')),
    timeoutMs: Number(query.get('timeoutMs')),
    onData: (chunk: Uint8Array) => webSocket.send(chunk),
    onClose: (error?: Error) => webSocket.close(error ? ABNORMAL_CLOSURE : NORMAL_CLOSURE),
  };
  try {
    const socket: TlsSocket =
      query.get('protocol') === 'tls'
        ? await sockets.connectTls(options)
        : { ...(await sockets.connectTcp(options)), certificate: undefined };
    webSocket.on('message', data => socket.write(data as Buffer));
    webSocket.on('close', () => socket.close());
    sendGreeting({
      remoteAddress: socket.remoteAddress,
      der: encodeBase64(socket.certificate?.der),
      publicKey: encodeBase64(socket.certificate?.publicKey),
    });
  } catch (error) {
    sendGreeting({ error: (error as Error).message });
    webSocket.close();
  }
}

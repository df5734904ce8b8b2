import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { AppError, CertificateMismatchError } from '../../domain/errors';
import type {
  ConnectOptions,
  Socket,
  SocketAddress,
  SocketFactory,
  TlsSocket,
} from '../../domain/platform/sockets';
import type { CertificateIdentity } from '../../domain/routers/certificate';

const CONNECT_TIMEOUT_MS = 3000;

// The socket library reports only a message. Secure Transport errors on iOS are numbered -98xx.
const HANDSHAKE_ERROR = /\b(ssl|tls)|handshake|error -98\d\d/i;

type SocketOptions = Omit<ConnectOptions, 'timeoutMs'>;

export interface PinnedEndpoint extends SocketAddress {
  isTrusted: (certificate: CertificateIdentity) => boolean;
}

/** Returns an endpoint that accepts exactly one certificate. */
export function pinEndpoint({ host, port }: SocketAddress, fingerprint: string): PinnedEndpoint {
  return { host, port, isTrusted: certificate => certificate.fingerprint === fingerprint };
}

function computeFingerprint(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes))
    .toUpperCase()
    .replace(/..(?!$)/g, '$&:');
}

/** Adds a deadline, because the native timeout covers neither DNS nor, on iOS, the handshake. */
function connectWithDeadline(sockets: SocketFactory, options: SocketOptions): Promise<TlsSocket> {
  return new Promise((resolve, reject) => {
    let isExpired = false;
    const deadline = setTimeout(() => {
      isExpired = true;
      reject(
        new AppError(
          'unreachable',
          `No connection to port ${options.port} within ${CONNECT_TIMEOUT_MS} ms`,
        ),
      );
    }, CONNECT_TIMEOUT_MS);

    sockets
      .connectTls({ ...options, timeoutMs: CONNECT_TIMEOUT_MS })
      .then(socket => (isExpired ? socket.close() : resolve(socket)))
      .catch((error: Error) => {
        const code = HANDSHAKE_ERROR.test(error.message) ? 'handshakeFailed' : 'unreachable';
        reject(new AppError(code, `TLS connection to port ${options.port} failed (${code})`));
      })
      .finally(() => clearTimeout(deadline));
  });
}

async function connectAndIdentify(sockets: SocketFactory, options: SocketOptions) {
  const socket = await connectWithDeadline(sockets, options);
  if (!socket.certificate?.der.length) {
    socket.close();
    throw new AppError('handshakeFailed', `Port ${options.port} presented no certificate`);
  }
  const { der, publicKey } = socket.certificate;
  const certificate: CertificateIdentity = {
    fingerprint: computeFingerprint(der),
    publicKeyHash: publicKey?.length ? computeFingerprint(publicKey) : undefined,
  };
  return { socket, certificate };
}

/** The only source of writable TLS sockets: it returns none whose certificate is not trusted. */
export async function connectPinned(
  sockets: SocketFactory,
  { host, port, isTrusted }: PinnedEndpoint,
  listeners: Pick<ConnectOptions, 'onData' | 'onClose'>,
): Promise<Socket> {
  const { socket, certificate } = await connectAndIdentify(sockets, { host, port, ...listeners });
  if (!isTrusted(certificate)) {
    socket.close();
    throw new CertificateMismatchError({ host, port }, certificate);
  }
  return socket;
}

export interface PresentedCertificate {
  certificate: CertificateIdentity;
  remoteAddress: string | undefined;
}

/** Completes a handshake to read the certificate, and sends nothing. */
export async function fetchCertificate(
  sockets: SocketFactory,
  { host, port }: SocketAddress,
): Promise<PresentedCertificate> {
  const { socket, certificate } = await connectAndIdentify(sockets, {
    host,
    port,
    onData: () => {},
    onClose: () => {},
  });
  socket.close();
  return { certificate, remoteAddress: socket.remoteAddress };
}

export interface SocketAddress {
  host: string;
  port: number;
}

export interface ConnectOptions extends SocketAddress {
  timeoutMs: number;
  onData: (chunk: Uint8Array) => void;
  /** Called at most once, when the peer or the network ends an established connection. */
  onClose: (error?: Error) => void;
}

export interface Socket {
  /** The IP address that `host` resolved to. */
  remoteAddress: string | undefined;
  write(data: Uint8Array): void;
  close(): void;
}

export interface PeerCertificate {
  der: Uint8Array;
  /** The encoding depends on the platform, so compare it only with keys read on the same phone. */
  publicKey: Uint8Array | undefined;
}

export interface TlsSocket extends Socket {
  certificate: PeerCertificate | undefined;
}

export interface SocketFactory {
  connectTcp(options: ConnectOptions): Promise<Socket>;
  /** Completes the handshake with any certificate. The caller verifies it before writing. */
  connectTls(options: ConnectOptions): Promise<TlsSocket>;
}

import type { SocketAddress } from '../platform/sockets';
import type { CertificateIdentity } from './certificate';
import type { EndpointKind } from './router';
import type { Route } from './routes';

export interface CertificateChange {
  endpoint: EndpointKind;
  address: SocketAddress;
  /** Undefined on the first connection to this endpoint. */
  approved: CertificateIdentity | undefined;
  presented: CertificateIdentity;
}

/** `endsAt` is Unix time in milliseconds. */
export type ConnectionState =
  | { status: 'connecting' }
  | { status: 'online'; route: Route }
  | { status: 'offline' }
  | { status: 'restarting'; endsAt: number }
  | { status: 'certificateChanged'; change: CertificateChange }
  | { status: 'passwordRejected' }
  | { status: 'lockedOut'; endsAt: number };

export function isDisconnected({ status }: ConnectionState): boolean {
  return status !== 'online' && status !== 'connecting';
}

import { fetchCertificate } from '../../../data/http/tls';
import { ignoreFailure } from '../../../domain/errors';
import type { SocketFactory } from '../../../domain/platform/sockets';
import { matchesPin } from '../../../domain/routers/certificate';
import type { Router } from '../../../domain/routers/router';

/**
 * Returns the local IP address at which the router presents an approved certificate, at home or over
 * a VPN. It sends no request, and does not depend on the route that requests take.
 */
export async function findVerifiedHost(
  sockets: SocketFactory,
  { lanAddress, localHost, port, pins }: Router,
): Promise<string | undefined> {
  for (const host of new Set([lanAddress ?? localHost, localHost])) {
    const peer = await ignoreFailure(fetchCertificate(sockets, { host, port }));
    if (peer && Object.values(pins).some(pin => pin && matchesPin(pin, peer.certificate))) {
      return peer.remoteAddress ?? host;
    }
  }
  return undefined;
}

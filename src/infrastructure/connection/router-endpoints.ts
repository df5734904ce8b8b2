import type { PinnedEndpoint } from '../../data/http/tls';
import type { RouterEndpoints } from '../../data/router/client/router-client';
import type { CertificateMismatchError } from '../../domain/errors';
import { matchesPin } from '../../domain/routers/certificate';
import type { CertificateChange } from '../../domain/routers/connection-state';
import type { EndpointKind, Router } from '../../domain/routers/router';
import type { Route } from '../../domain/routers/routes';

/** Each endpoint accepts any certificate that the user has approved for this router. */
export function createEndpoints(router: Router, { kind, host }: Route): RouterEndpoints {
  const pins = Object.values(router.pins);
  const createEndpoint = (port: number): PinnedEndpoint => ({
    host,
    port,
    isTrusted: certificate => pins.some(pin => pin && matchesPin(pin, certificate)),
  });
  return kind === 'remote'
    ? { remote: createEndpoint(router.remotePort) }
    : { tr064: createEndpoint(router.port), web: createEndpoint(router.webPort) };
}

export function describeCertificateChange(
  router: Router,
  route: Route,
  { address, presented }: CertificateMismatchError,
): CertificateChange {
  const localEndpoint = address.port === router.port ? 'tr064' : 'web';
  const endpoint: EndpointKind = route.kind === 'remote' ? 'remote' : localEndpoint;
  return { endpoint, address, approved: router.pins[endpoint], presented };
}

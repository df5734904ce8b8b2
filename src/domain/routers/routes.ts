import type { Router } from './router';

/** `unknown` means that the app may not read the SSID, or has no home SSID to compare it with. */
export type PhoneLocation = 'home' | 'away' | 'unknown';

export interface Route {
  kind: 'local' | 'remote';
  host: string;
  /** In a foreign network this host can be another person's router, so a mismatch is no warning. */
  mayBeForeign: boolean;
}

type RouterHosts = Pick<Router, 'localHost' | 'lanAddress' | 'remoteHost'>;

/** Returns the routes to try, in order. */
export function listRoutes(
  { localHost, lanAddress, remoteHost }: RouterHosts,
  location: PhoneLocation,
): Route[] {
  const local: Route = { kind: 'local', host: localHost, mayBeForeign: false };
  const lan = lanAddress && lanAddress !== localHost ? [{ ...local, host: lanAddress }] : [];
  const remote: Route[] = remoteHost
    ? [{ kind: 'remote', host: remoteHost, mayBeForeign: false }]
    : [];

  switch (location) {
    case 'home':
      return [local, ...lan];
    case 'unknown':
      return [local, ...remote, ...lan];
    case 'away':
      // Over a VPN the local address works away from home.
      return [...remote, { kind: 'local', host: lanAddress ?? localHost, mayBeForeign: true }];
  }
}

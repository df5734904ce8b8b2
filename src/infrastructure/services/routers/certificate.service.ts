import { TR064_PATH_PREFIX } from '../../../data/router/client/tr064-client';
import { fetchDescription } from '../../../data/router/device/description.api';
import { AppError } from '../../../domain/errors';
import type { CertificatePin } from '../../../domain/routers/certificate';
import type { CertificateChange } from '../../../domain/routers/connection-state';
import type { Router } from '../../../domain/routers/router';
import type { AppContext } from '../../app-context';
import { readSecret } from '../app/secrets.service';
import { runWithCertificate } from './router-probe.service';
import { updateRouter } from './routers.service';

async function fetchPresentedUdn(
  app: AppContext,
  router: Router,
  { endpoint, address, presented }: CertificateChange,
): Promise<string> {
  const pathPrefix = endpoint === 'tr064' ? '' : TR064_PATH_PREFIX;
  // Only remote access can demand a login for the description. At home no credentials are sent.
  const password =
    endpoint === 'remote' ? await readSecret(app.platform, router.passwordRef) : undefined;
  const credentials = password === undefined ? undefined : { username: router.username, password };
  const description = await runWithCertificate(
    app.platform,
    { ...address, certificate: presented },
    http => fetchDescription(http, pathPrefix, credentials),
  );
  return description.udn;
}

/** The replaced certificate loses its approval on every endpoint. */
function replacePin(
  pins: Router['pins'],
  { endpoint, approved }: CertificateChange,
  pin: CertificatePin,
): Router['pins'] {
  const updatePin = <T extends CertificatePin | undefined>(current: T) =>
    current && current.fingerprint === approved?.fingerprint ? pin : current;
  return {
    tr064: updatePin(pins.tr064),
    web: updatePin(pins.web),
    remote: updatePin(pins.remote),
    [endpoint]: pin,
  };
}

/** Trusts the presented certificate, provided that it belongs to the same device. */
export async function approveCertificate(
  app: AppContext,
  routerId: string,
  { change, allowsRenewal }: { change: CertificateChange; allowsRenewal: boolean },
): Promise<void> {
  const router = app.routers.getRouter(routerId);
  if ((await fetchPresentedUdn(app, router, change)) !== router.udn) {
    throw new AppError('differentRouter', 'UDN differs from the stored one');
  }
  await updateRouter(app, routerId, {
    pins: replacePin(router.pins, change, { ...change.presented, allowsRenewal }),
  });
}

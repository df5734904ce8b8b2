import { fetchCertificate } from '../../../data/http/tls';
import { NO_SECOND_FACTOR_PROMPT } from '../../../data/router/client/second-factor';
import { Tr064Client } from '../../../data/router/client/tr064-client';
import {
  fetchRemoteAccess,
  fetchUsernames,
  verifyCredentials,
  type RemoteAccess,
} from '../../../data/router/device/account.api';
import { AppError, ignoreFailure } from '../../../domain/errors';
import type { Credentials } from '../../../domain/routers/router';
import type { AccessSettings } from '../../../domain/routers/router-forms';
import { isSupportedRouter } from '../../../domain/routers/router-support';
import type { AppContext } from '../../app-context';
import { readCurrentSsid } from '../../connection/phone-location';
import { savePassword } from './router-data.service';
import { runWithCertificate, type RouterCandidate } from './router-probe.service';

/** A candidate whose certificate the user approved, and that accepted the credentials. */
export interface VerifiedLogin {
  candidate: RouterCandidate;
  credentials: Credentials;
  remoteAccess: RemoteAccess;
  webPort: number;
  /** True when the web UI presented the approved certificate too. */
  isWebCertificateApproved: boolean;
}

function runOnCandidate<T>(
  app: AppContext,
  candidate: RouterCandidate,
  credentials: Credentials | undefined,
  operation: (tr064: Tr064Client) => Promise<T>,
): Promise<T> {
  return runWithCertificate(app.platform, candidate, http =>
    operation(
      new Tr064Client({
        http,
        credentials,
        pathPrefix: '',
        getControlUrls: () => candidate.controlUrls,
        secondFactorPrompt: NO_SECOND_FACTOR_PROMPT,
      }),
    ),
  );
}

export function isRouterAdded(app: AppContext, { udn }: RouterCandidate): boolean {
  return app.routers.getState().some(router => router.udn === udn);
}

export function assertCanAddRouter(app: AppContext, candidate: RouterCandidate): void {
  const { model, firmware } = candidate;
  if (!isSupportedRouter(candidate)) {
    throw new AppError('unsupportedRouter', `${model} with firmware ${firmware} is not supported`, {
      model,
      firmware,
    });
  }
  if (isRouterAdded(app, candidate)) {
    throw new AppError('duplicateRouter', 'A router with this UDN is already stored');
  }
}

export function listUsernames(app: AppContext, candidate: RouterCandidate): Promise<string[]> {
  return runOnCandidate(app, candidate, undefined, fetchUsernames);
}

/** The router's HTTPS port setting may or may not apply in the home network, so both are tried. */
async function findWebEndpoint(
  app: AppContext,
  { host, webPort, certificate }: RouterCandidate,
  httpsPort = webPort,
) {
  for (const port of new Set([webPort, httpsPort])) {
    const presented = await ignoreFailure(fetchCertificate(app.platform.sockets, { host, port }));
    if (presented) {
      return {
        webPort: port,
        isWebCertificateApproved: presented.certificate.fingerprint === certificate.fingerprint,
      };
    }
  }
  return { webPort, isWebCertificateApproved: false };
}

/** Call it only after the user has approved the candidate's certificate. It saves nothing. */
export async function verifyLogin(
  app: AppContext,
  candidate: RouterCandidate,
  credentials: Credentials,
): Promise<VerifiedLogin> {
  const remoteAccess = await runOnCandidate(app, candidate, credentials, async tr064 => {
    await verifyCredentials(tr064);
    return fetchRemoteAccess(tr064);
  });
  return {
    candidate,
    credentials,
    remoteAccess,
    ...(await findWebEndpoint(app, candidate, remoteAccess.httpsPort)),
  };
}

/** Saves the router and its password, or neither. Returns the router's id. */
export async function addRouter(
  app: AppContext,
  login: VerifiedLogin,
  settings: AccessSettings,
): Promise<string> {
  const { host, certificate, ...candidate } = login.candidate;
  const id = app.platform.crypto.createUuid();
  const { username, password } = login.credentials;
  const pin = { ...certificate, allowsRenewal: false };
  const homeSsid = await readCurrentSsid(app.platform);

  await savePassword(app, { routerId: id, password }, passwordRef =>
    app.routers.addRouter({
      ...candidate,
      ...settings,
      id,
      localHost: host,
      webPort: login.webPort,
      homeSsid,
      username,
      passwordRef,
      isPasswordRejected: false,
      pins: { tr064: pin, web: login.isWebCertificateApproved ? pin : undefined },
      isDefault: false,
      describedAt: Date.now(),
      lastSeen: Date.now(),
    }),
  );
  app.selectedRouterId.setState(id);
  return id;
}

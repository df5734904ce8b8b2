import type { Transport } from '../../../data/http/http-channel';
import { PinnedHttpClient } from '../../../data/http/pinned-http-client';
import { fetchCertificate, pinEndpoint, type PresentedCertificate } from '../../../data/http/tls';
import {
  fetchBoxInfoFirmware,
  fetchDescription,
} from '../../../data/router/device/description.api';
import { AppError, hasErrorCode } from '../../../domain/errors';
import type { SocketAddress } from '../../../domain/platform/sockets';
import type { CertificateIdentity } from '../../../domain/routers/certificate';
import type { HostAddress } from '../../../domain/routers/host-address';
import {
  DEFAULT_HTTPS_PORT,
  DEFAULT_TR064_PORT,
  type RouterDescription,
} from '../../../domain/routers/router';

// A pasted browser or description URL names one of these, and none is the TLS port of TR-064.
const WELL_KNOWN_PORTS = [80, DEFAULT_HTTPS_PORT, 49000, DEFAULT_TR064_PORT];

/** A device that answered, before the user has approved its certificate. */
export interface RouterCandidate extends RouterDescription, SocketAddress {
  lanAddress: string | undefined;
  webPort: number;
  certificate: CertificateIdentity;
}

/** Runs `operation` with a temporary client that accepts only `certificate`. */
export async function runWithCertificate<T>(
  transport: Transport,
  { certificate, ...address }: SocketAddress & { certificate: CertificateIdentity },
  operation: (http: PinnedHttpClient) => Promise<T>,
): Promise<T> {
  const http = new PinnedHttpClient(transport, pinEndpoint(address, certificate.fingerprint));
  try {
    return await operation(http);
  } finally {
    http.dispose();
  }
}

/** Reads what the device tells anyone. No credentials are involved. */
export async function describeCandidate(
  transport: Transport,
  { host, port, webPort }: SocketAddress & { webPort: number },
  { certificate, remoteAddress }: PresentedCertificate,
): Promise<RouterCandidate> {
  const description = await runWithCertificate(
    transport,
    { host, port, certificate },
    fetchDescription,
  ).catch(error => {
    const isOtherDevice = hasErrorCode(
      error,
      'unexpectedReply',
      'featureUnavailable',
      'permissionDenied',
      'routerRefused',
    );
    throw isOtherDevice
      ? new AppError('notARouter', `Port ${port} serves no TR-064 description`)
      : error;
  });
  const firmware =
    description.firmware ||
    (await runWithCertificate(
      transport,
      { host, port: webPort, certificate },
      fetchBoxInfoFirmware,
    ));
  return { ...description, firmware, host, port, webPort, certificate, lanAddress: remoteAddress };
}

async function probePorts(
  transport: Transport,
  host: string,
  port: number,
  webPort: number,
): Promise<RouterCandidate> {
  return describeCandidate(
    transport,
    { host, port, webPort },
    await fetchCertificate(transport.sockets, { host, port }),
  );
}

/** Identifies the device at a typed address. A typed port can be that of TR-064 or of the web UI. */
export async function probeRouter(
  transport: Transport,
  { host, port }: HostAddress,
): Promise<RouterCandidate> {
  if (port === undefined || WELL_KNOWN_PORTS.includes(port)) {
    return probePorts(transport, host, DEFAULT_TR064_PORT, DEFAULT_HTTPS_PORT);
  }
  try {
    return await probePorts(transport, host, port, DEFAULT_HTTPS_PORT);
  } catch (error) {
    if (hasErrorCode(error, 'notARouter')) {
      return probePorts(transport, host, DEFAULT_TR064_PORT, port);
    }
    throw error;
  }
}

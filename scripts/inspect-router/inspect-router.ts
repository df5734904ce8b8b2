import { parseArgs } from 'node:util';
import type { Transport } from '../../src/data/http/http-channel';
import { fetchCertificate, pinEndpoint } from '../../src/data/http/tls';
import { RouterClient } from '../../src/data/router/client/router-client';
import { parseHostAddress, parsePort } from '../../src/domain/routers/host-address';
import { DEFAULT_HTTPS_PORT, DEFAULT_TR064_PORT } from '../../src/domain/routers/router';
import { RESOURCE_READERS } from './resources';

const USAGE = `Usage: ROUTER_PASSWORD=... npm run router:inspect -- <resource> --host H [--port P] [--web-port W] [--username U] [--fingerprint F]
Resources: ${Object.keys(RESOURCE_READERS).join(', ')}`;

function requireValue<T>(value: T | undefined, problem: string): T {
  if (value === undefined) {
    throw new Error(`${problem}\n${USAGE}`);
  }
  return value;
}

function parseFingerprint(text: string): string | undefined {
  const hex = text.replace(/[\s:-]/g, '').toUpperCase();
  return /^[\dA-F]{64}$/.test(hex) ? hex.match(/../g)?.join(':') : undefined;
}

/** Reads one resource with the app's own client. It never writes. */
export async function inspectRouter(
  transport: Transport,
  args: string[],
  password: string | undefined,
): Promise<unknown> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      host: { type: 'string', default: '' },
      port: { type: 'string', default: String(DEFAULT_TR064_PORT) },
      'web-port': { type: 'string', default: String(DEFAULT_HTTPS_PORT) },
      username: { type: 'string', default: '' },
      fingerprint: { type: 'string' },
    },
  });
  const resource = positionals.join(' ').toLowerCase();
  const readResource = requireValue(
    new Map(Object.entries(RESOURCE_READERS)).get(resource),
    `Unknown resource "${resource}".`,
  );
  const { host } = requireValue(
    parseHostAddress(values.host),
    '--host must be a host name or an IP address.',
  );
  const port = requireValue(parsePort(values.port), '--port must be from 1 to 65535.');
  const webPort = requireValue(
    parsePort(values['web-port']),
    '--web-port must be from 1 to 65535.',
  );

  if (values.fingerprint === undefined) {
    const { certificate } = await fetchCertificate(transport.sockets, { host, port });
    throw new Error(
      `Nothing was sent. If this is the router's certificate, add --fingerprint ${certificate.fingerprint}`,
    );
  }
  const fingerprint = requireValue(
    parseFingerprint(values.fingerprint),
    '--fingerprint must be 64 hexadecimal digits (SHA-256).',
  );

  let controlUrls = {};
  const client = new RouterClient({
    routerId: host,
    transport,
    endpoints: {
      tr064: pinEndpoint({ host, port }, fingerprint),
      web: pinEndpoint({ host, port: webPort }, fingerprint),
    },
    credentials: {
      username: values.username.trim(),
      password: requireValue(password, 'ROUTER_PASSWORD is not set.'),
    },
    getControlUrls: () => controlUrls,
  });
  try {
    const description = await client.fetchDescription();
    controlUrls = description.controlUrls;
    return await readResource(client, description);
  } finally {
    client.dispose();
  }
}

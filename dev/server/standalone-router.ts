import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { DEFAULT_TR064_PORT } from '../../src/domain/routers/router';
import { FakeNetwork } from '../fake-network';
import { createTlsIdentity, type TlsIdentity } from '../fake-router/core/certificates';
import type { ListenerName } from '../fake-router/core/http';
import { REMOTE_PORT } from '../fake-router/core/router-core';
import { startFakeRouter, type FakeRouter } from '../fake-router/fake-router';
import { LOOPBACK_HOST, LoopbackListener } from '../node/loopback-listener';
import { SAMPLE_LOGIN } from '../sample-login';

const IDENTITY_FILE = path.resolve('.preview/standalone-identity.json');

// Binding port 443 needs root, so the web UI uses the HTTPS port that the router reports.
const WEB_PORT = REMOTE_PORT;

/** The certificate outlives the process, because the phone has pinned it. */
async function loadIdentity(): Promise<TlsIdentity> {
  if (!existsSync(IDENTITY_FILE)) {
    await mkdir(path.dirname(IDENTITY_FILE), { recursive: true });
    await writeFile(IDENTITY_FILE, JSON.stringify(await createTlsIdentity()), { mode: 0o600 });
  }
  return JSON.parse(await readFile(IDENTITY_FILE, 'utf8')) as TlsIdentity;
}

/** Forwards the fixed `port` to the ephemeral port of the router's listener `name`. */
async function forwardPort(router: FakeRouter, name: ListenerName, port: number): Promise<void> {
  const server = net.createServer(client => {
    const target = router.listeners.get(name);
    if (target && router.isRunning) {
      pipeline(client, net.connect(target.port, LOOPBACK_HOST), client, () => client.destroy());
    } else {
      client.destroy();
    }
  });
  await new LoopbackListener(server).start(port);
}

async function startStandaloneRouter(): Promise<void> {
  const router = await startFakeRouter(new FakeNetwork(), { identity: await loadIdentity() });
  await forwardPort(router, 'tr064', DEFAULT_TR064_PORT);
  await forwardPort(router, 'web', WEB_PORT);

  const adbCommands = [DEFAULT_TR064_PORT, WEB_PORT].map(
    port => `adb reverse tcp:${port} tcp:${port}`,
  );
  console.log(`Fake router: TR-064 on port ${DEFAULT_TR064_PORT}, web UI on port ${WEB_PORT}`);
  console.log(`For Android: ${adbCommands.join(' && ')}`);
  console.log(`Router address: ${LOOPBACK_HOST}:${WEB_PORT}`);
  console.log(`Fingerprint: ${router.fingerprint}`);
  console.log(`Test login: ${SAMPLE_LOGIN.username} / ${SAMPLE_LOGIN.password}`);
}

startStandaloneRouter().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

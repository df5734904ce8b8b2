import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTlsIdentity } from '../fake-router/core/certificates';
import { SAMPLE_LOGIN } from '../sample-login';
import { createBundlerMiddleware } from './bundler';
import { startFakeHome, type HomeSeed } from './fake-home';
import { startPreviewServer } from './preview-server';

const SEED_FILE = path.resolve('.preview/seed.json');
const DEFAULT_PORT = 8080;

async function writeSeed(): Promise<void> {
  const identities = await Promise.all([
    createTlsIdentity(),
    createTlsIdentity(),
    createTlsIdentity(),
  ]);
  const seed: HomeSeed = {
    sampleTime: Date.now(),
    identities,
    agentIdentity: await createTlsIdentity(),
  };
  await mkdir(path.dirname(SEED_FILE), { recursive: true });
  await writeFile(SEED_FILE, JSON.stringify(seed), { mode: 0o600 });
}

async function startPreview(): Promise<void> {
  const { url } = await startPreviewServer({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    serveBundle: await createBundlerMiddleware(),
    async startHome(reason) {
      if (reason === 'reset' || !existsSync(SEED_FILE)) {
        await writeSeed();
      }
      return startFakeHome(JSON.parse(await readFile(SEED_FILE, 'utf8')) as HomeSeed);
    },
  });
  console.log(`Boxline preview: ${url} (the first load takes about a minute)`);
  console.log(`Test login: ${SAMPLE_LOGIN.username} / ${SAMPLE_LOGIN.password}`);
}

startPreview().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? 'The port is in use. Set PORT to another one.' : error,
  );
  process.exit(1);
});

import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { RequestHandler } from 'express';
import { createConnectMiddleware, loadConfig, runBuild } from 'metro';

function loadPreviewConfig() {
  return loadConfig({ config: path.resolve('dev/metro.config.js') });
}

/** Bundles on each request, so that a reload shows changed code. */
export async function createBundlerMiddleware(): Promise<RequestHandler> {
  const { middleware } = await createConnectMiddleware(await loadPreviewConfig());
  return middleware as RequestHandler;
}

export async function buildPreviewBundle(outputFile: string): Promise<void> {
  await mkdir(path.dirname(outputFile), { recursive: true });
  const config = { ...(await loadPreviewConfig()), reporter: { update: () => {} } };
  await runBuild(config, {
    entry: 'dev/preview/index.tsx',
    platform: 'web',
    minify: false,
    out: outputFile,
  });
}

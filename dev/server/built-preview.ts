import path from 'node:path';
import type { FakeHome } from './fake-home';
import { startPreviewServer } from './preview-server';

export const PREVIEW_BUNDLE_FILE = path.resolve('dist/preview.js');

/** Serves the bundle that `buildPreviewBundle` wrote, on a free port. */
export function serveBuiltPreview(home: FakeHome) {
  return startPreviewServer({
    port: 0,
    startHome: () => Promise.resolve(home),
    serveBundle: (_request, response) =>
      response.sendFile(PREVIEW_BUNDLE_FILE, { dotfiles: 'allow' }),
  });
}

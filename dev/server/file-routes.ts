import path from 'node:path';
import express, { type Router } from 'express';
import type { FileStore } from '../../src/domain/platform/storage';

/** Keeps the previewed phone's files, so that they have a URL and survive a reload. */
export function createFileRoutes(getFiles: () => FileStore): Router {
  const routes = express.Router();
  routes
    .route('/*segments')
    .get(async ({ params, query }, response) => {
      const filePath = params.segments.join('/');
      if ('list' in query) {
        response.json(await getFiles().listDirectory(filePath));
      } else if (await getFiles().exists(filePath)) {
        response.type(path.extname(filePath)).send(Buffer.from(await getFiles().read(filePath)));
      } else {
        // Not 404, which the browser would log as an error for each existence check.
        response.sendStatus(204);
      }
    })
    .put(express.raw({ type: () => true, limit: '100mb' }), async ({ params, body }, response) => {
      await getFiles().write(params.segments.join('/'), body as Buffer);
      response.end();
    })
    .delete(async ({ params }, response) => {
      await getFiles().remove(params.segments.join('/'));
      response.end();
    });
  return routes;
}

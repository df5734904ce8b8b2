import http from 'node:http';
import path from 'node:path';
import express, { type RequestHandler } from 'express';
import { WebSocketServer, type WebSocket } from 'ws';
import type { FakeNetwork } from '../fake-network';
import { LOOPBACK_HOST, LoopbackListener } from '../node/loopback-listener';
import type { FakeHome } from './fake-home';
import { createFileRoutes } from './file-routes';
import { relaySocket } from './socket-relay';

const ICON_FONT_FILE = path.resolve(
  'node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf',
);
const SHOWN_REQUEST_COUNT = 40;

/** What the control panel shows of the fake router and the fake agent. */
export interface PanelState {
  triggers: string[];
  requestCount: number;
  requests: string[];
  agent: { pairingCode: string; fingerprint: string; triggers: string[]; commands: string[] };
}

function getPanelState({ router: { triggers, requests }, agent }: FakeHome): PanelState {
  return {
    triggers: [...triggers.keys()],
    requestCount: requests.entries.length,
    requests: requests.entries
      .slice(-SHOWN_REQUEST_COUNT)
      .map(({ status, listener, name }) => `${status ?? '…'} ${listener} ${name}`),
    agent: {
      pairingCode: agent.pairingCode,
      fingerprint: agent.fingerprint,
      triggers: [...agent.triggers.keys()],
      commands: agent.executor.commands.map(command => [command].flat().join(' ')),
    },
  };
}

function streamLocation(webSocket: WebSocket, { location }: FakeNetwork): void {
  webSocket.send(location.getState());
  webSocket.on(
    'close',
    location.subscribe(value => webSocket.send(value)),
  );
}

interface PreviewServerOptions {
  port: number;
  serveBundle: RequestHandler;
  startHome: (reason: 'start' | 'reset') => Promise<FakeHome>;
}

export async function startPreviewServer({ port, serveBundle, startHome }: PreviewServerOptions) {
  let home = await startHome('start');

  const routes = express();
  routes.use(express.static('dev/preview/public'));
  routes.use('/pdfjs', express.static('node_modules/pdfjs-dist'));
  routes.get('/icons.ttf', (_request, response) =>
    response.sendFile(ICON_FONT_FILE, { dotfiles: 'allow' }),
  );
  routes.use(
    '/files',
    createFileRoutes(() => home.files),
  );
  routes.get('/control/state', (_request, response) => response.json(getPanelState(home)));
  routes.post('/control/triggers/:label', async ({ params }, response) => {
    const trigger = home.router.triggers.get(params.label) ?? home.agent.triggers.get(params.label);
    await trigger?.();
    response.end();
  });
  routes.post('/control/reset', async (_request, response) => {
    await home.stop();
    home = await startHome('reset');
    response.end();
  });
  routes.use(serveBundle);

  const server = http.createServer(routes);
  const listener = new LoopbackListener(server);
  await listener.start(port);

  new WebSocketServer({ server }).on('connection', (webSocket, { url = '', headers }) => {
    const { origin, pathname, searchParams } = new URL(url, `http://${headers.host}`);
    if (headers.origin !== origin) {
      webSocket.close();
    } else if (pathname === '/location') {
      streamLocation(webSocket, home.network);
    } else {
      void relaySocket(webSocket, searchParams, home.network.sockets);
    }
  });

  return {
    url: `http://${LOOPBACK_HOST}:${listener.port}`,
    stop: () => Promise.all([listener.stop(), home.stop()]),
  };
}

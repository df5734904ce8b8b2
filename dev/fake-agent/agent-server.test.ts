import { PinnedHttpClient, type RequestConfig } from '../../src/data/http/pinned-http-client';
import { pinEndpoint } from '../../src/data/http/tls';
import { addCleanup } from '../testing/cleanup';
import { startAgentClient } from '../testing/test-agent';
import { FAKE_AGENT_ADDRESS } from './fake-agent';

type Request = Pick<RequestConfig, 'method' | 'url' | 'data'>;

const SHUTDOWN_REQUEST: Request = { method: 'POST', url: '/v1/actions/shutDown' };
const WRONG_SECRET = { Authorization: 'Bearer 0000-0000-0000-0000-0000' };

async function startServer() {
  const { agent, client, transport } = await startAgentClient();
  const http = new PinnedHttpClient(transport, pinEndpoint(FAKE_AGENT_ADDRESS, agent.fingerprint));
  addCleanup(() => http.dispose());

  /** Resolves to the status code. */
  async function sendRequest(
    request: Request,
    headers: Record<string, string> = { Authorization: `Bearer ${agent.pairingCode}` },
  ): Promise<number> {
    return (await http.request({ ...request, kind: 'write', headers })).status;
  }

  const sendWrongSecrets = (count: number) =>
    Promise.all(Array.from({ length: count }, () => sendRequest(SHUTDOWN_REQUEST, WRONG_SECRET)));

  return { agent, client, sendRequest, sendWrongSecrets };
}

test.each<Request>([
  { url: '/v1/status' },
  { url: '/v1/screenshot' },
  { url: '/v1/actions/lock/result' },
  { url: '/unknown' },
  { method: 'POST', url: '/v1/commands', data: { commandLine: 'echo hello' } },
  SHUTDOWN_REQUEST,
])('executes nothing for $url with a wrong secret', async request => {
  const { agent, sendRequest } = await startServer();

  const status = await sendRequest(request, WRONG_SECRET);

  expect(status).toBe(401);
  expect(agent.executor.commands).toEqual([]);
});

test.each<Record<string, string>>([
  {},
  { Authorization: 'Bearer' },
  { Authorization: 'Bearer 7K2M-9QXD-4HTB-W6RC' },
  { Authorization: 'Bearer 7K2M-9QXD-4HTB-W6RC-1ZP00' },
])('rejects the headers %j', async headers => {
  const { sendRequest } = await startServer();

  expect(await sendRequest(SHUTDOWN_REQUEST, headers)).toBe(401);
});

test('refuses even the right secret after five wrong ones', async () => {
  const { agent, sendRequest, sendWrongSecrets } = await startServer();
  await sendWrongSecrets(5);

  const status = await sendRequest(SHUTDOWN_REQUEST);

  expect(status).toBe(429);
  expect(agent.executor.commands).toEqual([]);
});

test('logs failed attempts until the client is blocked', async () => {
  const { agent, sendWrongSecrets } = await startServer();

  await sendWrongSecrets(8);

  expect(agent.logLines).toEqual(
    Array(5).fill('127.0.0.1 unauthorized: Secret is missing or wrong'),
  );
});

test('logs an action and the reason of its failure', async () => {
  const { agent, client } = await startServer();
  agent.executor.failingPrograms.set('shutdown.exe', 'Access is denied.(5)\r\n');

  await Promise.allSettled([client.runAction('restart')]);

  expect(agent.logLines).toEqual([
    '127.0.0.1 restart',
    '127.0.0.1 restart failed: Access is denied.(5)',
  ]);
});

test('logs a screenshot', async () => {
  const { agent, client } = await startServer();

  await client.fetchScreenshot();

  expect(agent.logLines).toEqual(['127.0.0.1 screenshot']);
});

test.each(['constructor', 'screenshot', 'lock;echo'])('refuses the action name %s', async name => {
  const { agent, sendRequest } = await startServer();

  const status = await sendRequest({ method: 'POST', url: `/v1/actions/${name}` });

  expect(status).toBe(501);
  expect(agent.executor.commands).toEqual([]);
});

test.each([
  ['no JSON', 'echo hello'],
  ['an empty commandLine', { commandLine: '' }],
  ['an array as commandLine', { commandLine: ['echo'] }],
  ['a NUL character', { commandLine: 'echo\0' }],
  ['8,001 characters', { commandLine: 'x'.repeat(8001) }],
  ['a megabyte', { commandLine: 'x'.repeat(1e6) }],
])('refuses a command request with %s', async (_, data) => {
  const { agent, sendRequest } = await startServer();

  const status = await sendRequest({ method: 'POST', url: '/v1/commands', data });

  expect(status).toBe(400);
  expect(agent.executor.commands).toEqual([]);
});

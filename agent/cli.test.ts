import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import type { TLSSocket } from 'node:tls';
import { runCli } from './cli';
import type { Executor } from './executor';
import { processExecutor } from './process-executor';

// Custom commands run for real here. No built-in action can.
const executor: Executor = {
  ...processExecutor,
  runProgram: () => Promise.reject(new Error('Tests must not run a built-in action')),
};
const servers: (https.Server | undefined)[] = [];
let configDirectory: string;

/** Returns the printed `Label: value` lines by label. */
async function runAgent(...args: string[]): Promise<Record<string, string>> {
  const lines: string[] = [];
  const commonArgs = ['--host', '127.0.0.1', '--port', '0', '--config-directory', configDirectory];
  servers.push(
    await runCli([...commonArgs, ...args], { executor, printLine: line => lines.push(line) }),
  );
  return Object.fromEntries(lines.map(line => line.split(/: +/) as [string, string]));
}

async function sendCommand(printed: Record<string, string>, commandLine: string) {
  const request = https.request(`https://127.0.0.1:${printed.Port}/v1/commands`, {
    method: 'POST',
    agent: false,
    rejectUnauthorized: false,
    headers: {
      Authorization: `Bearer ${printed['Pairing code']}`,
      'Content-Type': 'application/json',
    },
  });
  request.end(JSON.stringify({ commandLine }));
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const fingerprint = (response.socket as TLSSocket).getPeerCertificate().fingerprint256;
  return { status: response.statusCode, fingerprint, body: await text(response) };
}

beforeEach(() => {
  configDirectory = path.join(mkdtempSync(path.join(tmpdir(), 'boxline-test-')), 'agent');
});

afterEach(() => {
  servers.splice(0).forEach(server => server?.close());
  rmSync(path.dirname(configDirectory), { recursive: true });
});

test('prints its address and a pairing code on the first start', async () => {
  const printed = await runAgent();

  expect(printed.Address).toBe('127.0.0.1');
  expect(printed['Pairing code']).toMatch(/^([\dA-Z]{4}-){4}[\dA-Z]{4}$/);
});

test('prints the fingerprint of the certificate that it serves', async () => {
  const printed = await runAgent();

  const { fingerprint } = await sendCommand(printed, 'echo hello');

  expect(fingerprint).toBe(printed.Fingerprint);
});

test('hides the pairing code on a later start', async () => {
  await runAgent();

  const printed = await runAgent();

  expect(printed['Pairing code']).toBe('hidden (print it with --show-code)');
});

test('prints the same fingerprint and code with --show-code', async () => {
  const first = await runAgent();

  const printed = await runAgent('--show-code');

  expect(printed).toEqual({
    Fingerprint: first.Fingerprint,
    'Pairing code': first['Pairing code'],
  });
});

test.each([
  ['.', 0o700],
  ['identity.pem', 0o600],
  ['secret', 0o600],
  ['agent.log', 0o600],
])('gives only the user access to %s', async (fileName, expectedMode) => {
  await sendCommand(await runAgent(), 'echo hello');

  expect(statSync(path.join(configDirectory, fileName)).mode & 0o777).toBe(expectedMode);
});

test('refuses a custom command without --allow-commands', async () => {
  const { status } = await sendCommand(await runAgent(), 'echo hello');

  expect(status).toBe(403);
});

test('runs a custom command with --allow-commands', async () => {
  const { body } = await sendCommand(await runAgent('--allow-commands'), 'echo hello');

  expect(JSON.parse(body)).toMatchObject({ output: 'hello\n', exitCode: 0 });
});

test('logs a command and its exit code with time and client address', async () => {
  await sendCommand(await runAgent('--allow-commands'), 'echo hello');

  expect(readFileSync(path.join(configDirectory, 'agent.log'), 'utf8')).toMatch(
    /^\S+Z 127.0.0.1 command "echo hello"\n\S+Z 127.0.0.1 command exited with 0\n$/,
  );
});

test('makes a running agent reject the old code after --rotate-secret', async () => {
  const printed = await runAgent('--allow-commands');

  await runAgent('--rotate-secret');

  expect((await sendCommand(printed, 'echo hello')).status).toBe(401);
});

test('makes a running agent accept the new code after --rotate-secret', async () => {
  const printed = await runAgent('--allow-commands');

  const rotated = await runAgent('--rotate-secret');

  expect((await sendCommand({ ...printed, ...rotated }, 'echo hello')).status).toBe(200);
});

test.each([
  ['secret', 'holds no valid secret; run with --rotate-secret'],
  ['identity.pem', 'holds no certificate; delete it to create a new one'],
])('does not start with an empty %s file', async (fileName, expectedMessage) => {
  await runAgent('--show-code');
  writeFileSync(path.join(configDirectory, fileName), '');

  await expect(runAgent()).rejects.toThrow(expectedMessage);
});

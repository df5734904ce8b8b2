import { FakeNetwork } from '../../dev/fake-network';
import { nodeCrypto } from '../../dev/node/node-transport';
import { SAMPLE_LOGIN } from '../../dev/sample-login';
import { startTestRouter } from '../../dev/testing/test-router';
import { inspectRouter } from './inspect-router';

async function startInspection() {
  const network = new FakeNetwork();
  const router = await startTestRouter(network);
  const runCommand = (...args: string[]) =>
    inspectRouter(
      { sockets: network.sockets, crypto: nodeCrypto },
      ['--username', SAMPLE_LOGIN.username, ...args],
      SAMPLE_LOGIN.password,
    );
  return { router, runCommand };
}

test('reads the model and the firmware', async () => {
  const { router, runCommand } = await startInspection();

  const info = await runCommand(
    'router-info',
    '--host',
    'fritz.box',
    '--fingerprint',
    router.fingerprint,
  );

  expect(info).toEqual({ model: 'FRITZ!Box 7590', firmware: '8.20' });
});

test('accepts a pasted URL and a fingerprint in lower case without colons', async () => {
  const { router, runCommand } = await startInspection();
  router.calls.loadSamples(1);

  const calls = await runCommand(
    'calls',
    '--host',
    'https://Fritz.Box/',
    '--fingerprint',
    router.fingerprint.replaceAll(':', '').toLowerCase(),
  );

  expect(calls).toMatchObject([{ type: 'missed', name: 'Anna Weber' }]);
});

test('names the presented fingerprint and sends nothing without --fingerprint', async () => {
  const { router, runCommand } = await startInspection();

  await expect(runCommand('calls', '--host', 'fritz.box')).rejects.toThrow(router.fingerprint);
  expect(router.requests.entries).toEqual([]);
});

test('has no default host', async () => {
  const { runCommand } = await startInspection();

  await expect(runCommand('calls')).rejects.toThrow('--host must be');
});

test.each([
  ['phonebook', { name: 'Anna Weber', isVip: true }],
  ['voicemails', { number: '01713920042', heard: false }],
  ['diversions', { toNumber: '01713920042', enabled: false }],
  ['wifi', { band: 'guest', ssid: 'Lindenweg Guests' }],
  ['hosts', { name: 'Study PC', ip: '192.168.178.30' }],
  ['smart-devices', { name: 'Washing machine', kind: 'socket' }],
  ['profiles', { name: 'Jonas', filterMode: 'blacklist' }],
])('reads %s', async (resource, expectedItem) => {
  const { router, runCommand } = await startInspection();

  const items = await runCommand(
    resource,
    '--host',
    'fritz.box',
    '--fingerprint',
    router.fingerprint,
  );

  expect(items).toContainEqual(expect.objectContaining(expectedItem));
});

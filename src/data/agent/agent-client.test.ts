import { FAKE_AGENT_ADDRESS } from '../../../dev/fake-agent/fake-agent';
import { drawSampleScreenshot } from '../../../dev/fake-agent/sample-screenshot';
import { startAgentClient } from '../../../dev/testing/test-agent';
import { startTestRouter } from '../../../dev/testing/test-router';
import { AgentClient, fetchAgentFingerprint } from './agent-client';

test('reads the fingerprint without sending a request', async () => {
  const { agent, network } = await startAgentClient();

  const fingerprint = await fetchAgentFingerprint(network.sockets, FAKE_AGENT_ADDRESS);

  expect(fingerprint).toBe(agent.fingerprint);
  expect(agent.requests).toEqual([]);
});

test('reads the status of a Mac, which cannot hibernate', async () => {
  const { agent, client } = await startAgentClient();
  agent.operatingSystem = 'macos';

  expect(await client.fetchStatus()).toEqual({
    operatingSystem: 'macos',
    supportedActions: ['lock', 'logOff', 'sleep', 'restart', 'shutDown', 'screenshot'],
    allowsCommands: true,
  });
});

test('executes nothing with a wrong secret', async () => {
  const { agent, client } = await startAgentClient();
  agent.rotateSecret();

  await expect(client.runAction('shutDown')).rejects.toMatchObject({ code: 'agentSecretRejected' });
  expect(agent.executor.commands).toEqual([]);
});

test('sends no request to a changed certificate', async () => {
  const { agent, client } = await startAgentClient();
  await agent.changeCertificate();

  await expect(client.runAction('shutDown')).rejects.toMatchObject({
    code: 'agentCertificateChanged',
  });
  expect(agent.requests).toEqual([]);
});

test('reports the rate limit after five wrong secrets', async () => {
  const { agent, client } = await startAgentClient();
  agent.rotateSecret();
  await Promise.allSettled(Array.from({ length: 5 }, () => client.fetchStatus()));

  await expect(client.fetchStatus()).rejects.toMatchObject({ code: 'agentRateLimited' });
});

test('reports the agent as unreachable away from home', async () => {
  const { client, network } = await startAgentClient();
  network.moveTo('away');

  await expect(client.runAction('lock')).rejects.toMatchObject({ code: 'agentUnreachable' });
});

test('reports an action whose program is not installed as unsupported', async () => {
  const { agent, client } = await startAgentClient();
  agent.executor.missingPrograms.add('powershell.exe');

  await expect(client.runAction('sleep')).rejects.toMatchObject({ code: 'agentActionUnsupported' });
});

test.each([
  ['Hibernation is not enabled.\r\nSecond line', 'Hibernation is not enabled.'],
  ['', 'shutdown.exe: exit code 1'],
])(
  'reports the reason of an action that fails with the output %j',
  async (output, expectedReason) => {
    const { agent, client } = await startAgentClient();
    agent.executor.failingPrograms.set('shutdown.exe', output);

    await expect(client.runAction('hibernate')).rejects.toMatchObject({
      code: 'agentActionFailed',
      details: { reason: expectedReason },
    });
  },
);

test('succeeds when the action takes the computer off the network at once', async () => {
  const { agent, client } = await startAgentClient();
  agent.executor.onCommand = () => agent.disconnect();

  await client.runAction('shutDown');

  expect(agent.executor.commands).toEqual([['shutdown.exe', '/s', '/t', '0']]);
});

test('does not repeat a custom command whose reply is lost', async () => {
  const { agent, client } = await startAgentClient();
  agent.executor.onCommand = () => {
    agent.disconnect();
    agent.isReachable = true;
  };

  await expect(client.runCommand('backup')).rejects.toMatchObject({ code: 'agentOutcomeUnknown' });
  expect(agent.requests).toEqual(['POST /v1/commands']);
});

test('executes no custom command while they are not allowed', async () => {
  const { agent, client } = await startAgentClient();
  agent.allowsCommands = false;

  await expect(client.runCommand('dir')).rejects.toMatchObject({ code: 'agentCommandsDisabled' });
  expect(agent.executor.commands).toEqual([]);
});

test('receives a megabyte of output that JSON escapes to six', async () => {
  const { agent, client } = await startAgentClient();
  agent.executor.shellResult = { output: '\0'.repeat(1_048_576) };

  const { output } = await client.runCommand('type disk.img');

  expect(output).toHaveLength(1_048_576);
});

test('reads the size of a screenshot', async () => {
  const { client } = await startAgentClient();

  expect((await client.fetchScreenshot()).size).toEqual({ width: 1280, height: 720 });
});

test.each([
  ['empty', () => Buffer.alloc(0)],
  ['no PNG file', () => Buffer.from('<html><body>Welcome</body></html>')],
  ['truncated', () => drawSampleScreenshot().subarray(0, 500)],
])('rejects a screenshot that is %s', async (_, createScreenshot) => {
  const { agent, client } = await startAgentClient();
  agent.executor.createScreenshot = createScreenshot;

  await expect(client.fetchScreenshot()).rejects.toMatchObject({ code: 'agentUnexpectedReply' });
});

test('does not take the reply of another HTTPS server for success', async () => {
  const { network, transport } = await startAgentClient();
  await startTestRouter(network);
  const address = { host: '192.168.178.1', port: 443 };
  const fingerprint = await fetchAgentFingerprint(network.sockets, address);
  const client = new AgentClient(transport, address, { fingerprint, secret: 'unused' });

  await expect(client.runAction('lock')).rejects.toMatchObject({ code: 'agentUnexpectedReply' });
});

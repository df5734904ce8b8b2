import { startAppWithPairedComputer } from '../../../../dev/testing/test-agent';
import { getCommandRunsStore, runCommand } from './command-runs.service';

const BACKUP = { id: 'backup', name: 'Backup', commandLine: 'backup', needsConfirmation: false };

test('publishes the output and the exit code', async () => {
  const { app, agent, computer } = await startAppWithPairedComputer();
  agent.executor.shellResult = { output: 'Drive E: not found\r\n', exitCode: 2 };

  await runCommand(app, computer, BACKUP);

  expect(getCommandRunsStore(app).getState().backup).toMatchObject({
    status: 'finished',
    result: { output: 'Drive E: not found', exitCode: 2 },
  });
});

test('publishes a refusal', async () => {
  const { app, agent, computer } = await startAppWithPairedComputer();
  agent.allowsCommands = false;

  await runCommand(app, computer, BACKUP);

  expect(getCommandRunsStore(app).getState().backup).toMatchObject({
    status: 'failed',
    error: { code: 'agentCommandsDisabled' },
  });
});

test('does not start a command again while it runs', async () => {
  const { app, agent, computer } = await startAppWithPairedComputer();

  await Promise.all([runCommand(app, computer, BACKUP), runCommand(app, computer, BACKUP)]);

  expect(agent.requests).toEqual(['POST /v1/commands']);
});

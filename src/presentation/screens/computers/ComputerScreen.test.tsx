import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/render-app';
import {
  startAppWithComputer,
  startAppWithPairedComputer,
} from '../../../../dev/testing/test-agent';
import { startTestApp, type TestApp } from '../../../../dev/testing/test-app';
import {
  addCommand,
  updateComputer,
} from '../../../infrastructure/services/computers/computers.service';
import { getWakeDeadlinesStore } from '../../../infrastructure/services/computers/wake.service';

const BACKUP = { name: 'Backup', commandLine: 'backup', needsConfirmation: false };

async function openMoreTab({ app, router }: TestApp) {
  router.calls.clear();
  await renderApp(app);
  await pressControl('tab', 'More');
}

async function openComputer(context: TestApp) {
  await openMoreTab(context);
  await pressButton(/^Study PC/);
}

test.each([
  ['021a2', '02:1a:2'],
  [' 02-1A-2B-3C-00-1E ', '02:1A:2B:3C:00:1E'],
  ['MAC 02:1A:2B:3C:00:1E', 'MAC 02:1A:2B:3C:00:1E'],
])('shows the MAC input %j as %j', async (text, expectedText) => {
  await openMoreTab(await startTestApp());
  await pressButton(/Add computer/);
  await pressButton(/Enter details yourself/);

  await fillField('MAC address', text);

  expect(screen.getByLabelText('MAC address')).toHaveDisplayValue(expectedText);
});

test('offers only waking before pairing', async () => {
  await openComputer(await startAppWithComputer());

  await screen.findByRole('button', { name: /Set up remote control/ });

  expect(screen.getByRole('button', { name: 'Wake' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Shut down' })).toBeDisabled();
});

test('says that the agent needs a VPN away from home', async () => {
  const context = await startAppWithPairedComputer();
  context.network.moveTo('away');

  await openComputer(context);

  expect(await screen.findByText(/Away from home, you need a VPN/)).toBeOnTheScreen();
});

test('connects after the user takes over the address that the router lists', async () => {
  const context = await startAppWithPairedComputer();
  await updateComputer(context.app, context.computer, () => ({ ip: '192.168.178.99' }));
  await openComputer(context);

  await pressButton(/Use 192.168.178.30/);

  expect(await screen.findByText('Windows · 192.168.178.30')).toBeOnTheScreen();
});

test('disables an unsupported action and says why', async () => {
  const context = await startAppWithPairedComputer();
  context.agent.operatingSystem = 'macos';

  await openComputer(context);

  expect(await screen.findByText('Not supported on this computer: Hibernate')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hibernate' })).toBeDisabled();
});

test('shows the reason of a failed action', async () => {
  const context = await startAppWithPairedComputer();
  context.agent.executor.failingPrograms.set('rundll32.exe', 'Access is denied.');
  await openComputer(context);

  await pressButton('Lock');

  expect(await screen.findByText(/It reports: “Access is denied/)).toBeOnTheScreen();
});

test('says how to enable commands', async () => {
  const context = await startAppWithPairedComputer();
  context.agent.allowsCommands = false;

  await openComputer(context);

  expect(await screen.findByText(/--allow-commands/)).toBeOnTheScreen();
});

test('shows the partial output of a command that timed out', async () => {
  const context = await startAppWithPairedComputer();
  context.agent.executor.shellResult = { output: '41 % copied', exitCode: null, isTimedOut: true };
  await addCommand(context.app, context.computer, BACKUP);
  await openComputer(context);

  await pressButton('Run Backup');

  expect(await screen.findByText('The command took longer than 60 seconds.')).toBeOnTheScreen();
  expect(await screen.findByText('41 % copied')).toBeOnTheScreen();
});

test('says what to check when a computer does not wake', async () => {
  const context = await startAppWithComputer();
  context.router.hosts.getByName('Study PC').isActive = false;
  getWakeDeadlinesStore(context.app).setState({ [context.computer.id]: 1 });

  await openComputer(context);

  expect(await screen.findByText(/turn on “Wake on LAN”/)).toBeOnTheScreen();
});

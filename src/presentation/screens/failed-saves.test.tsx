import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_PICTURE } from '../../../dev/fakes/fake-fax-platform';
import { fillField, pressButton, pressControl, renderApp } from '../../../dev/testing/render-app';
import { startAppWithComputer, startAppWithPairedComputer } from '../../../dev/testing/test-agent';
import { startTestApp, type TestApp } from '../../../dev/testing/test-app';

/** Opens a form through its tab and `buttonNames`. Short lists keep the queries quick. */
async function openForm({ app, router }: TestApp, tab: string, buttonNames: (string | RegExp)[]) {
  router.calls.clear();
  router.hosts.loadSamples(2);
  router.smartHome.keepDevices('Washing machine');
  await renderApp(app);
  await pressControl('tab', tab);
  for (const name of buttonNames) {
    await pressButton(name);
  }
}

/** Presses the topmost button with this name, because a sheet can cover another one. */
function submitForm(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

test.each([
  ['contact', 'Calls', ['Phone book', /^Anna Weber/, 'Edit'], 'Name', 'Anna Groß', 'Save'],
  [
    'block rule',
    'More',
    [/Block list/, 'Block a number'],
    'Number or prefix',
    '0180*',
    'Block number',
  ],
  ['guest WiFi', 'Network', ['Guest QR', /Change name/], 'WiFi name', 'Party', 'Save'],
  ['new profile', 'Family', ['New profile'], 'Name', 'Lea', 'Save'],
  ['profile name', 'Family', [/^Jonas/, 'More actions', 'Rename'], 'Name', 'Jo', 'Save'],
  ['website', 'Family', [/Website filters/], 'Website to block', 'games.example', 'Add'],
  ['login', 'More', [/Routers/, /FRITZ!OS 8.20/, /^Login/], 'Password', 'lindenweg12', 'Sign in'],
])(
  'the %s form keeps its input when the router resets each connection',
  async (_form, tab, buttonNames, label, text, submitName) => {
    const context = await startTestApp();
    await openForm(context, tab, buttonNames);
    await fillField(label, text);
    context.router.faults.inject('*', 'reset');

    submitForm(submitName);

    expect(await screen.findByText(/was interrupted|did not confirm this/)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  },
);

test.each([
  ['router', 'More', [/Routers/, /FRITZ!OS 8.20/], 'Name', 'Cottage'],
  ['computer', 'More', [/^Study PC/, 'Edit computer'], 'Name', 'Workshop'],
  [
    'tariff',
    'Smart Home',
    [/^Washing machine,/, /Electricity price/],
    'Price in euros per kWh',
    '0,35',
  ],
])(
  'the %s form keeps its input when the storage fails',
  async (_form, tab, buttonNames, label, text) => {
    const context = await startAppWithComputer();
    await openForm(context, tab, buttonNames);
    await fillField(label, text);
    context.platform.keyValueStore.writeFailure = new Error('Disk is full');

    submitForm('Save');

    expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  },
);

test('the command form keeps its input when the storage fails', async () => {
  const context = await startAppWithPairedComputer();
  await openForm(context, 'More', [/^Study PC/, /Add command/]);
  await fillField('Name', 'Backup');
  await fillField('Command', 'backup F:');
  context.platform.keyValueStore.writeFailure = new Error('Disk is full');

  submitForm('Save');

  expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Command')).toHaveDisplayValue('backup F:');
});

test('the callthrough form keeps its input when the keychain fails', async () => {
  const context = await startTestApp();
  await openForm(context, 'More', [/Callthrough/]);
  await fillField('Access number', '030 23125901');
  await fillField('Callthrough PIN', '0815');
  context.platform.credentials.failure = new Error('Keychain is locked');

  submitForm('Save');

  expect(await screen.findByText(/secure storage is not available/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Callthrough PIN')).toHaveDisplayValue('0815');
});

test('the pairing form keeps its input when the agent stops', async () => {
  const context = await startAppWithComputer();
  await openForm(context, 'More', [/^Study PC/, /Set up remote control/]);
  await screen.findByText('Fingerprint');
  await fillField('Pairing code', context.agent.pairingCode);
  await context.agent.stop();

  submitForm('Trust and pair');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Agent not reachable/);
  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue(context.agent.pairingCode);
});

test('the fax form keeps its number and pages when the storage fails', async () => {
  const context = await startTestApp();
  context.platform.filePicker.selection = [FAKE_PICTURE];
  await openForm(context, 'Calls', ['Fax', 'Send a fax', 'Pictures']);
  await screen.findByRole('button', { name: 'Send 1 page', disabled: false });
  await fillField('To', '03023125199');
  context.platform.keyValueStore.writeFailure = new Error('Disk is full');

  submitForm('Send 1 page');

  expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('To')).toHaveDisplayValue('03023125199');
  expect(screen.getByText('Page 1')).toBeOnTheScreen();
});

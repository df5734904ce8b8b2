import { act, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/render-app';
import { startTestFamily } from '../../../../dev/testing/test-family';
import { issueTicket } from '../../../infrastructure/queries/tickets.query';

async function renderFamilyTab({ app, router }: Awaited<ReturnType<typeof startTestFamily>>) {
  router.calls.clear();
  await renderApp(app);
  await pressControl('tab', 'Family');
}

test('shows the cards before their time figures have loaded', async () => {
  const context = await startTestFamily();
  context.router.faults.inject('GetHostEntryByIP', 'silence');

  await renderFamilyTab(context);

  expect(await screen.findByRole('button', { name: 'Pause: Mia' })).toBeEnabled();
  expect(screen.getAllByText('Loading today’s time…')).toHaveLength(2);
});

test('offers to create a profile, and no pause, when there are only built-in ones', async () => {
  const context = await startTestFamily();
  context.family.profiles.length = 3;

  await renderFamilyTab(context);

  expect(await screen.findByRole('button', { name: 'Create a profile' })).toBeOnTheScreen();
  expect(screen.queryByText('Pause')).toBeNull();
});

test('explains a missing right', async () => {
  const context = await startTestFamily();
  context.router.accounts.owner.rights = ['Phone'];

  await renderFamilyTab(context);

  expect(await screen.findByText('Not allowed for this user')).toBeOnTheScreen();
});

test('disables the actions of the cached cards while offline', async () => {
  const context = await startTestFamily();
  await renderFamilyTab(context);
  await screen.findByText('24 min left');

  act(() => context.network.moveTo('away'));

  expect(
    await screen.findByRole('button', { name: 'Pause: Mia', disabled: true }),
  ).toBeOnTheScreen();
});

test('names the device that a pause did not reach', async () => {
  const context = await startTestFamily();
  context.router.hosts.getByName('Mia’s phone').ip = '';
  await renderFamilyTab(context);

  await pressButton('Pause: Mia');

  expect(await screen.findByText(/^Not paused: Mia’s phone\./)).toBeOnTheScreen();
});

test('lists a host without an address, with blocking disabled and the reason', async () => {
  const context = await startTestFamily();
  context.router.hosts.entries = [context.router.hosts.getByName('Old e-reader')];
  await renderFamilyTab(context);

  await pressButton(/^Devices/);

  expect(await screen.findByRole('switch', { name: 'Internet for Old e-reader' })).toBeDisabled();
  expect(screen.getByText('Can be changed once it connects again')).toBeOnTheScreen();
});

test('shows a time plan that the editor cannot represent', async () => {
  const context = await startTestFamily();
  context.family.getProfileByName('Mia').timerItems = [
    '0700;1;1',
    '0800;0;1',
    '1400;1;1',
    '1900;0;1',
  ];
  await renderFamilyTab(context);
  await pressButton(/^Mia/);

  await pressButton(/Allowed hours/);

  expect(await screen.findByText('7:00 to 8:00, 14:00 to 19:00')).toBeOnTheScreen();
});

test('keeps the edited budget when saving fails', async () => {
  const context = await startTestFamily();
  await renderFamilyTab(context);
  await pressButton(/^Mia/);
  await pressButton('Increase: Time online');
  context.router.faults.inject('kids_profileedit', 'unexpectedDocument');

  await pressButton('Save');

  expect(await screen.findByText(/cannot read this profile safely/)).toBeOnTheScreen();
  expect(screen.getByText('1 h 15 min')).toBeOnTheScreen();
});

test('keeps a duplicate website in the field, with the reason', async () => {
  await renderFamilyTab(await startTestFamily());
  await pressButton(/Website filters/);

  await fillField('Website to block', 'Casino.example');
  await pressButton('Add');

  expect(await screen.findByText('This is already on the list.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Website to block')).toHaveDisplayValue('Casino.example');
});

test('lists an issued ticket when the ticket list cannot be read', async () => {
  const context = await startTestFamily();
  await issueTicket(context.app, context.routerId);
  context.router.faults.inject('kidPro', 'unexpectedDocument');
  await renderFamilyTab(context);

  await pressButton(/^Tickets/);

  expect(await screen.findByRole('button', { name: /482913/ })).toBeOnTheScreen();
});

test('offers the router’s page for the filter lists on 8.40', async () => {
  const context = await startTestFamily({ profile: '5690' });
  await renderFamilyTab(context);
  await pressButton(/Website filters/);

  await pressButton('Open the router’s own page');

  await waitFor(() =>
    expect(context.platform.activity.listTexts('browser')).toEqual(['https://fritz.box:443/']),
  );
});

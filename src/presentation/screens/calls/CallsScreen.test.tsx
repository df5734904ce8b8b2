import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  pullToRefresh,
  renderApp,
  waitForRemoval,
} from '../../../../dev/testing/render-app';
import { startTestApp } from '../../../../dev/testing/test-app';
import { callsQuery } from '../../../infrastructure/queries/calls.query';

async function startWithCachedCalls() {
  const context = await startTestApp();
  context.router.calls.clear();
  context.router.calls.add({
    type: 'outgoing',
    name: 'Grandma',
    number: '02214710140',
    ownNumber: '23125901',
  });
  context.router.calls.add({ type: 'missed', name: 'Anna Weber', number: '01713920042' });
  await callsQuery.fetch(context.app, context.routerId);
  await callsQuery.invalidate(context.app, context.routerId);
  return context;
}

async function renderWithCalls() {
  const context = await startWithCachedCalls();
  await renderApp(context.app);
  await screen.findByText('Anna Weber');
  return context;
}

describe('states', () => {
  test('shows a skeleton on the first load', async () => {
    const { app, router } = await startTestApp();
    router.faults.inject('*', 'silence');

    await renderApp(app);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows cached calls while the router is silent', async () => {
    const { app, router } = await startWithCachedCalls();
    router.faults.inject('*', 'silence');

    await renderApp(app);

    expect(await screen.findByText('Anna Weber')).toBeOnTheScreen();
  });

  test('shows the empty state', async () => {
    const { app, router } = await startTestApp();
    router.calls.clear();

    await renderApp(app);

    expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
  });

  test('explains a missing right', async () => {
    const { app, router } = await startTestApp();
    router.accounts.owner.rights = ['NAS'];

    await renderApp(app);

    expect(await screen.findByText('Not allowed for this user')).toBeOnTheScreen();
  });

  test('explains a disabled call list', async () => {
    const { app, router } = await startTestApp();
    router.calls.isEnabled = false;

    await renderApp(app);

    expect(await screen.findByText(/The call list is turned off/)).toBeOnTheScreen();
  });

  test('loads the list on retry after an error', async () => {
    const { app, router } = await startTestApp();
    router.calls.loadSamples(1);
    router.faults.inject('/calllist.lua', 'unexpectedDocument', 1);
    await renderApp(app);

    await pressButton('Try again');

    expect(await screen.findByText('Anna Weber')).toBeOnTheScreen();
  });

  test('disables clearing while offline', async () => {
    const { app, network } = await startWithCachedCalls();
    network.moveTo('away');
    await renderApp(app);
    await screen.findByText('Router not reachable');

    await pressButton('More actions');

    expect(await screen.findByRole('button', { name: /Clear call list/ })).toBeDisabled();
  });

  test('shows a lockout with a countdown', async () => {
    const { app, router } = await startWithCachedCalls();
    router.accounts.lockLogins(32);

    await renderApp(app);

    expect(await screen.findByText(/accepts logins again in \d:\d\d/)).toBeOnTheScreen();
  });

  test('uses German on a German phone', async () => {
    const { app } = await startTestApp({ device: { locale: 'de-AT' } });

    await renderApp(app);

    expect(await screen.findByRole('heading', { name: 'Anrufe' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('filters by call type', async () => {
    await renderWithCalls();

    await pressControl('radio', 'Outgoing');

    await waitForRemoval('Anna Weber');
    expect(screen.getByText('Grandma')).toBeOnTheScreen();
  });

  test('filters by own number', async () => {
    await renderWithCalls();

    await pressButton('More actions');
    await pressButton('Filter by own number');
    await pressControl('radio', /23125901/);

    await waitForRemoval('Anna Weber');
    expect(screen.getByText('Grandma')).toBeOnTheScreen();
  });

  test('searches by number', async () => {
    await renderWithCalls();

    await pressButton('Search');
    await fillField('Name or number', '0221 / 47');

    await waitForRemoval('Anna Weber');
    expect(screen.getByText('Grandma')).toBeOnTheScreen();
  });

  test('shows a new call after pull to refresh', async () => {
    const { app, router, routerId } = await startWithCachedCalls();
    await callsQuery.fetch(app, routerId);
    await renderApp(app);
    router.calls.add({ name: 'Garage', number: '03023125131' });

    await pullToRefresh();

    expect(await screen.findByText('Garage')).toBeOnTheScreen();
  });

  test('restores a deleted call with undo', async () => {
    await renderWithCalls();
    fireEvent(screen.getByLabelText(/^Anna Weber, Missed/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await waitForRemoval('Anna Weber');

    await pressButton('Undo');

    expect(await screen.findByText('Anna Weber')).toBeOnTheScreen();
  });
});

describe('callers', () => {
  async function renderWithMissedCall(number: string) {
    const context = await startTestApp();
    context.router.calls.clear();
    context.router.calls.add({ number });
    await renderApp(context.app);
    return context;
  }

  test('requests the call list before anything else', async () => {
    const { router } = await renderWithMissedCall('23125103');

    await screen.findByText('Anna Weber');

    const requestNames = new Set(router.requests.entries.map(request => request.name));
    expect([...requestNames].slice(0, 2)).toEqual(['GetCallList', '/calllist.lua']);
  });

  test('marks a missed call that nobody returned, and shows its city', async () => {
    await renderWithMissedCall('04066969123');

    expect(await screen.findByText('Not returned · Hamburg')).toBeOnTheScreen();
  });

  test('searches by a name that only the phone book has', async () => {
    const { app, router } = await startWithCachedCalls();
    router.calls.add({ number: '04066969310' });
    await renderApp(app);

    await pressButton('Search');
    await fillField('Name or number', 'fischer');

    await waitForRemoval('Anna Weber');
    expect(await screen.findByText('Tom Fischer')).toBeOnTheScreen();
  });

  test('disables the actions for a withheld caller', async () => {
    await renderWithMissedCall('');

    await pressButton(/^Withheld number/);

    expect(await screen.findByRole('button', { name: 'Call back' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Block' })).toBeDisabled();
  });

  test('allows calling back but not blocking while offline', async () => {
    const { app, network } = await startWithCachedCalls();
    network.moveTo('away');
    await renderApp(app);
    await screen.findByText('Router not reachable');

    await pressButton(/^Grandma/);

    expect(await screen.findByRole('button', { name: 'Call back' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Block' })).toBeDisabled();
  });

  test('shows the location after the lookup is turned on', async () => {
    const { app } = await renderWithMissedCall('04066969123');
    await app.preferences.update(settings => ({ ...settings, lookupEnabled: false }));
    await pressButton(/^040 66969123/);

    await pressButton('Turn on');

    expect(await screen.findByRole('img', { name: 'Map of Hamburg, Germany' })).toBeOnTheScreen();
  });

  test('downloads the document when the row of a fax is pressed', async () => {
    const { app, router } = await startTestApp();
    router.calls.entries = router.calls.entries
      .filter(call => call.port === 5 && call.path)
      .slice(0, 1);
    await renderApp(app);

    await pressButton(/, Incoming, .*Fax$/);

    await waitFor(() => expect(router.requests.findByName('/download.lua')).toHaveLength(1));
  });

  test('opens the statistics from the menu', async () => {
    await renderWithCalls();

    await pressButton('More actions');
    await pressButton('Statistics');

    expect(await screen.findByText('1 call · 1 missed')).toBeOnTheScreen();
    // The menu closes in a timeout, which must not outlive the test file.
    await waitFor(() =>
      expect(screen.queryAllByText('Clear call list', { includeHiddenElements: true }).length).toBe(
        0,
      ),
    );
  });
});

import { screen } from '@testing-library/react-native';
import { addCleanup } from '../../../../dev/testing/cleanup';
import {
  pressButton,
  pressControl,
  renderApp,
  renderRoot,
  waitForRemoval,
} from '../../../../dev/testing/render-app';
import { launchApp, startTestApp, type TestApp } from '../../../../dev/testing/test-app';
import { createAppLoader } from '../../../infrastructure/start-app';

async function startWithoutCalls() {
  const context = await startTestApp();
  context.router.calls.clear();
  return context;
}

async function renderSettings(arrange?: (context: TestApp) => void) {
  const context = await startWithoutCalls();
  arrange?.(context);
  await renderApp(context.app);
  await pressControl('tab', 'More');
  await pressButton(/^Settings/);
  return context;
}

describe('settings', () => {
  test('keeps a changed switch after a relaunch', async () => {
    const { phone } = await renderSettings();

    await pressControl('switch', 'All incoming calls');
    await screen.findByRole('switch', { name: 'All incoming calls', checked: true });

    expect((await launchApp(phone)).app.preferences.getState().notifyAnsweredCalls).toBe(true);
  });

  test('disables all incoming calls while missed calls are off', async () => {
    await renderSettings();

    await pressControl('switch', 'Missed calls');
    await screen.findByText('Turn on missed calls first');

    expect(screen.getByRole('switch', { name: 'All incoming calls' })).toBeDisabled();
  });

  test('leaves the switch unchanged after a failed save', async () => {
    const { platform } = await renderSettings();
    platform.keyValueStore.writeFailure = new Error('Disk is full');

    await pressControl('switch', 'Faxes');
    await screen.findByRole('alert');

    expect(screen.getByRole('switch', { name: 'Faxes' })).toBeChecked();
  });

  test('changes the language at once', async () => {
    await renderSettings();

    await pressButton(/^Language/);
    await pressControl('radio', 'Deutsch');

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('credits the data sources', async () => {
    await renderSettings();

    await pressButton(/^About Boxline/);

    expect(await screen.findByText(/GeoNames/)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('offers background location only after location', async () => {
    await renderSettings(({ platform }) => platform.permissions.statuses.clear());

    await pressButton(/^Permissions/);

    expect(
      await screen.findByRole('button', { name: 'Allow: Location in the background' }),
    ).toBeDisabled();
  });

  test('rereads a restriction on return from the system settings', async () => {
    const { platform } = await renderSettings(
      context => (context.platform.scheduler.hasRestriction = true),
    );
    await pressButton(/^Permissions/);
    await pressButton('Open settings');

    platform.lifecycle.setForeground(false);
    platform.scheduler.hasRestriction = false;
    platform.lifecycle.setForeground(true);
    await waitForRemoval(/^Battery optimisation/);

    expect(screen.getAllByText('Allowed')).toHaveLength(4);
  });
});

test('loads no screen while the root is mounted in the background', async () => {
  const { platform } = await startWithoutCalls();
  const loadApp = jest.fn(createAppLoader(platform));
  platform.lifecycle.setForeground(false);

  await renderRoot(platform, loadApp);

  expect(loadApp).not.toHaveBeenCalled();
});

describe('error boundary', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    addCleanup(() => consoleSpy.mockRestore());
  });

  async function renderCrashedApp() {
    const context = await startWithoutCalls();
    await renderApp(context.app);
    await screen.findByText('No calls yet');
    const failingSpy = jest
      .spyOn(context.app.connections, 'getConnection')
      .mockImplementation(() => {
        throw new TypeError('Cannot format 03023125104');
      });
    await context.app.i18n.changeLanguage('en');
    await screen.findByRole('heading', { name: 'Something went wrong' });
    failingSpy.mockRestore();
    return context;
  }

  test('reports a render error without its message', async () => {
    const { platform } = await renderCrashedApp();

    expect(new Set(platform.activity.listTexts('crash report'))).toEqual(new Set(['TypeError']));
  });

  test('returns to the call list after a render error', async () => {
    await renderCrashedApp();

    await pressButton('Back to the start');

    expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
  });

  test('starts on the second attempt after the storage failed to load', async () => {
    const { platform } = await startWithoutCalls();
    jest
      .spyOn(platform.keyValueStore, 'readAll')
      .mockRejectedValueOnce(new Error('Database is locked'));
    await renderRoot(platform, createAppLoader(platform));
    await screen.findByRole('heading', { name: 'Boxline could not start' });

    await pressButton('Try again');

    expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
  });
});

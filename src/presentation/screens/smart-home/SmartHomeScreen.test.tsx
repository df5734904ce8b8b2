import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  pullToRefresh,
  renderApp,
  waitForRemoval,
} from '../../../../dev/testing/render-app';
import { startSmartHomeApp } from '../../../../dev/testing/smart-home-app';
import { startTestApp } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import type { AppContext } from '../../../infrastructure/app-context';

async function renderTab(app: AppContext): Promise<void> {
  await renderApp(app);
  await pressControl('tab', 'Smart Home');
}

async function renderDevices(...deviceNames: string[]) {
  const context = await startSmartHomeApp({ deviceNames });
  context.router.calls.clear();
  await renderTab(context.app);
  await context.pollDevices();
  return context;
}

describe('the tab', () => {
  test('shows a skeleton on the first load', async () => {
    const { app, router } = await startTestApp();
    router.faults.inject('*', 'silence');

    await renderTab(app);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows the empty state', async () => {
    await renderDevices();

    expect(await screen.findByText('No smart home devices yet')).toBeOnTheScreen();
  });

  test('names a missing right', async () => {
    const { app, router } = await startTestApp();
    router.accounts.owner.rights = ['NAS'];

    await renderTab(app);

    expect(await screen.findByText('Not allowed for this user')).toBeOnTheScreen();
  });

  test('keeps the error in place of a skeleton while it loads again', async () => {
    const { app, router } = await startTestApp();
    router.accounts.owner.rights = ['NAS'];
    await renderTab(app);
    await screen.findByText('Not allowed for this user');
    router.faults.inject('*', 'silence');

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Try again', busy: true })).toBeOnTheScreen();
  });

  test('is read-only while the router is not reachable', async () => {
    const { network } = await renderDevices('Washing machine');

    network.moveTo('away');

    expect(
      await screen.findByRole('switch', { name: 'Washing machine', checked: true, disabled: true }),
    ).toBeOnTheScreen();
  });

  test('disables the stepper in holiday mode, with the reason', async () => {
    const { router } = await renderDevices('Living room');
    router.smartHome.getDevice('Living room').isHolidayActive = true;

    await pullToRefresh();

    expect(await screen.findByText(/holiday schedule sets the temperature/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make Living room warmer' })).toBeDisabled();
  });

  test('restores a switch that the router refuses, with the reason', async () => {
    const { router } = await renderDevices('Washing machine');
    router.faults.inject('setswitchoff', { status: 500 });

    await pressControl('switch', 'Washing machine');

    expect(await screen.findByText(/The router refused this \(code 500\)/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Washing machine' })).toBeChecked();
  });

  test('keeps a pending target through a poll', async () => {
    const { router } = await renderDevices('Living room');
    router.faults.inject('sethkrtsoll', 'silence');
    await pressButton('Make Living room warmer');
    router.smartHome.getDevice('Living room').decicelsius = 180;

    await pullToRefresh();
    await screen.findByText(/^Now 18 °C/);

    expect(screen.getByText('21.5 °C')).toBeOnTheScreen();
  });

  test('renders only the card of the device that changed', async () => {
    const { router, pollDevices } = await renderDevices('Washing machine', 'Coffee machine');
    const propsBeforePoll = (await screen.findByText('Coffee machine')).props;
    router.smartHome.getDevice('Washing machine').loadMilliwatts = 7000;

    await pollDevices();
    await screen.findByText('On · 7 W');

    // Each render creates a new props object.
    expect(screen.getByText('Coffee machine').props).toBe(propsBeforePoll);
  });

  test('searches by name', async () => {
    await renderDevices('Hallway', 'Patio door');

    await pressButton('Search');
    await fillField('Device name', ' PATIO ');
    await waitForRemoval('Hallway');

    expect(screen.getByRole('button', { name: 'Patio door, Closed' })).toBeOnTheScreen();
  });
});

describe('the device screen', () => {
  test('explains a valve error', async () => {
    const { router, pollDevices } = await renderDevices('Living room');
    router.smartHome.getDevice('Living room').errorCode = 3;
    await pollDevices();

    await pressButton(/^Living room,/);

    expect(await screen.findByText(/The valve does not move/)).toBeOnTheScreen();
  });

  test('starts a boost with an end time', async () => {
    const { router, pollDevices } = await renderDevices('Living room');
    await pressButton(/^Living room,/);

    await pressControl('switch', 'Boost');
    await pressButton(/30 min/);
    await waitUntil(() => router.smartHome.getDevice('Living room').boostEndSec);
    await pollDevices();

    expect(screen.getByRole('switch', { name: 'Boost' })).toBeChecked();
  });

  test('ends the window-open mode', async () => {
    const { router, pollDevices, listSentValues } = await renderDevices('Living room');
    router.smartHome.getDevice('Living room').windowOpenEndSec = 4_000_000_000;
    await pollDevices();
    await pressButton(/^Living room,/);

    await pressControl('switch', 'Window open');

    await waitFor(() => expect(listSentValues('sethkrwindowopen', 'endtimestamp')).toEqual(['0']));
  });

  test('says that a removed device no longer exists', async () => {
    const { router } = await renderDevices('Reading lamp');
    await pressButton(/^Reading lamp,/);
    router.smartHome.keepDevices();

    await pullToRefresh();

    expect(await screen.findByText('Device not found')).toBeOnTheScreen();
  });

  test('says that a disconnected device has no readings', async () => {
    await renderDevices('Shower room');

    await pressButton('Shower room, Not reachable');

    expect(await screen.findByText('No readings for this period.')).toBeOnTheScreen();
  });

  test('loads failed statistics on a retry', async () => {
    const { router } = await renderDevices('Hallway');
    router.faults.inject('getbasicdevicestats', 'unexpectedDocument', 1);
    await pressButton(/^Hallway,/);

    await pressButton('Try again');

    expect(
      await screen.findByRole('img', { name: 'Temperature, Last 24 hours' }),
    ).toBeOnTheScreen();
  });

  test('shows the day’s total on a router without the REST interface', async () => {
    const { app } = await startSmartHomeApp({ profile: '7490', deviceNames: ['Washing machine'] });
    await renderTab(app);
    await pressButton(/^Washing machine,/);

    fireEvent.press(await screen.findByRole('radio', { name: 'Day', checked: false }));

    expect(await screen.findByText('630 Wh')).toBeOnTheScreen();
  });

  test('explains a tariff that was entered in cents', async () => {
    await renderDevices('Washing machine');
    await pressButton(/^Washing machine,/);
    await pressButton(/Electricity price/);

    await fillField('Price in euros per kWh', '35');
    await pressButton('Save');

    expect(await screen.findByText(/such as 0.35 for 35 cents/)).toBeOnTheScreen();
  });
});

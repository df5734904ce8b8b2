import { screen, waitFor } from '@testing-library/react-native';
import { addSampleRouter } from '../../../../dev/sample-router';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/render-app';
import { startFreshApp, startTestApp, type TestApp } from '../../../../dev/testing/test-app';

async function renderNetworkTab({ app, router }: Pick<TestApp, 'app' | 'router'>) {
  router.calls.clear();
  router.hosts.loadSamples(2);
  await renderApp(app);
  await pressControl('tab', 'Network');
}

describe('Network tab', () => {
  test('shows the line, its address and the devices on each radio', async () => {
    await renderNetworkTab(await startTestApp({ profile: '5690' }));

    expect(await screen.findByText('Fibre 1000 / 500')).toBeOnTheScreen();
    expect(screen.getByText('External address 203.0.113.24')).toBeOnTheScreen();
    expect(await screen.findByText('Lindenweg · 2 devices')).toBeOnTheScreen();
  });

  test('gives a second 5 GHz radio a name of its own', async () => {
    const context = await startFreshApp();
    context.router.wifi.installRadios(['2400', '5000', '5000']);
    await addSampleRouter(context.app);

    await renderNetworkTab(context);

    expect(await screen.findByRole('switch', { name: '5 GHz (second)' })).toBeChecked();
  });

  test('names a missing right and still shows the other parts', async () => {
    const context = await startTestApp();
    context.router.accounts.owner.rights = ['Phone'];

    await renderNetworkTab(context);

    expect(await screen.findByText(/lacks the right for this/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: '2.4 GHz' })).toBeChecked();
  });

  test('restores a switch and shows the reason when the router refuses', async () => {
    const context = await startTestApp();
    context.router.faults.inject('SetEnable', { soapFault: 501 });
    await renderNetworkTab(context);

    await pressControl('switch', 'Guest access');

    expect(await screen.findByText(/The router refused this/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { name: 'Guest access', disabled: false }),
    ).not.toBeChecked();
  });

  test('is read-only while the router is unreachable', async () => {
    const context = await startTestApp();
    await renderNetworkTab(context);
    await screen.findByText('Online for 12 days');
    await screen.findByText('2.4 GHz');

    context.network.moveTo('away');

    expect(await screen.findByText('Online at last check')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: '2.4 GHz' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restart' })).toBeDisabled();
  });

  test('shows one error when the router is unreachable and nothing is cached', async () => {
    const context = await startTestApp();
    context.network.moveTo('away');

    await renderNetworkTab(context);

    expect(await screen.findByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
  });
});

describe('guest access', () => {
  test('reveals the password on request', async () => {
    await renderNetworkTab(await startTestApp());
    await pressButton('Guest QR');
    await screen.findByLabelText('Password, hidden');

    await pressButton('Show password');

    expect(await screen.findByText('apple-pie-at-four')).toBeOnTheScreen();
  });

  test('deletes the captured image after sharing it', async () => {
    const context = await startTestApp();
    await renderNetworkTab(context);
    await pressButton('Guest QR');

    await pressButton('Share QR code');

    await waitFor(() =>
      expect(context.platform.activity.listTexts('released image')).toEqual([
        'file:///cache/capture.png',
      ]),
    );
  });

  test('keeps the input when the router refuses the change', async () => {
    const context = await startTestApp();
    context.router.faults.inject('SetSSID', { soapFault: 402 });
    await renderNetworkTab(context);
    await pressButton('Guest QR');
    await pressButton(/Change name or password/);

    await fillField('WiFi name', 'Party');
    await pressButton('Save');

    expect(await screen.findByText(/The router refused this/)).toBeOnTheScreen();
    expect(screen.getByLabelText('WiFi name')).toHaveDisplayValue('Party');
  });
});

describe('WPS', () => {
  test('asks before it turns the router’s WPS setting on', async () => {
    const context = await startTestApp();
    context.router.wifi.wps.isEnabled = false;
    await renderNetworkTab(context);
    await pressButton('WPS');

    await pressButton('Start WPS');
    await pressButton('Turn on and start');

    expect(await screen.findByText('Waiting for a device…')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const context = await startTestApp();
    await renderNetworkTab(context);
    await pressButton('WPS');
    await pressButton('Start WPS');

    await pressButton('Cancel WPS');

    expect(await screen.findByText('Connect without a password')).toBeOnTheScreen();
    expect(context.router.wifi.wps.status).toBe('inactive');
  });
});

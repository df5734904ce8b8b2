import { screen } from '@testing-library/react-native';
import { ROUTER_PROFILES } from '../../../../dev/fake-router/profiles';
import { SAMPLE_LOGIN } from '../../../../dev/sample-login';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/render-app';
import { launchApp, startFreshApp } from '../../../../dev/testing/test-app';
import { startTestRouter } from '../../../../dev/testing/test-router';

async function renderLoginStep() {
  const context = await startFreshApp();
  await renderApp(context.app);
  await pressButton(/FRITZ!Box 7590/);
  await pressButton('Trust this router');
  await screen.findByDisplayValue(SAMPLE_LOGIN.username);
  return context;
}

async function submitPassword(password: string) {
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('says so when discovery finds no router', async () => {
  const { app, network } = await startFreshApp();
  network.moveTo('away');

  await renderApp(app);

  expect(await screen.findByText('No router found')).toBeOnTheScreen();
});

test('explains a denied local network permission', async () => {
  const { app, platform } = await startFreshApp();
  platform.discovery.hasLocalNetworkAccess = false;

  await renderApp(app);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Allow “Local Network”/);
});

test.each([
  ['fritz box', /Enter a name such as fritz.box/],
  ['192.168.178.77', /Router not reachable/],
])('explains why the address %j does not work', async (address, expectedMessage) => {
  await renderApp((await startFreshApp()).app);

  await fillField('Router address', address);
  await pressButton('Connect');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('refuses firmware below 4.87', async () => {
  const { app, network } = await startFreshApp();
  await startTestRouter(network, {
    profile: { ...ROUTER_PROFILES['7490'], model: 'FRITZ!Box Fon WLAN 7170', firmware: '29.04.80' },
  });
  await renderApp(app);

  await pressButton('Connect');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /7170 with FRITZ!OS 4.80 is not supported/,
  );
});

test('offers the other users of the router', async () => {
  await renderLoginStep();

  await pressButton('Choose a user');
  await pressControl('radio', 'anna');

  expect(await screen.findByLabelText('User name')).toHaveDisplayValue('anna');
});

test('disables signing in during a lockout', async () => {
  const { router } = await renderLoginStep();
  router.accounts.lockLogins(32);

  await submitPassword(SAMPLE_LOGIN.password);

  expect(await screen.findByText('Too many login attempts')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('explains how to allow access for apps', async () => {
  const { router } = await renderLoginStep();
  router.tr064.isAppAccessEnabled = false;

  await submitPassword(SAMPLE_LOGIN.password);

  expect(await screen.findByRole('alert')).toHaveTextContent(/turn on “Allow access for apps”/);
});

test('reports a damaged router list', async () => {
  const { phone, platform } = await startFreshApp();
  await platform.keyValueStore.write('routers', '{"version":1,"da');

  await renderApp((await launchApp(phone)).app);

  expect(await screen.findByText('Some saved data could not be read')).toBeOnTheScreen();
});

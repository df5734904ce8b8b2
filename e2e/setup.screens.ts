import { SAMPLE_LOGIN } from '../dev/sample-login';
import { test } from './support/screenshots';

test('wizard', async ({ phone, captureScreen }) => {
  await phone.launch();
  await phone.getButton('Search again').waitFor();
  await captureScreen('setup-1-find');
  await phone.pressButton(/FRITZ!Box 7590/);
  await captureScreen('setup-2-certificate');
  await phone.pressButton('Trust this router');
  await phone.getField('Password').fill('wrong password');
  await phone.pressButton('Sign in');
  await phone.getText('Login failed').waitFor();
  await captureScreen('setup-3-login-failed');
  await phone.getField('Password').fill(SAMPLE_LOGIN.password);
  await phone.pressButton('Sign in');
  await phone.getField('Remote address').waitFor();
  await captureScreen('setup-4-access');
  await phone.pressButton('Continue');
  await phone.pressButton('Allow: Location');
  await captureScreen('setup-5-permissions');
});

test('wizard away from home', async ({ phone, home, captureScreen }) => {
  home.network.moveTo('away');
  await phone.launch();
  await phone.pressButton('Connect');
  await phone.getText('Router not reachable').waitFor();
  await captureScreen('setup-not-reachable');
});

test('routers', async ({ phone, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.addRouter({ name: 'Parents’ holiday home by the Baltic Sea', host: '192.168.178.2' });
  await phone.pressButton(/Switch router/);
  await captureScreen('routers-switcher');
  await phone.pressButton('Actions for Home');
  await captureScreen('routers-menu');
  await phone.pressButton('Delete router');
  await captureScreen('routers-delete');
  await phone.pressButton('Cancel');
  await phone.openTab('More');
  await phone.pressButton(/^Routers/);
  await captureScreen('routers-list');
  await phone.pressButton(/^Home/);
  await captureScreen('routers-edit');
});

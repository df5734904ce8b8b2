import { test } from './support/screenshots';

test('network tab', async ({ phone, page, router, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.openTab('Network');
  await phone.getText('Busiest devices').waitFor();
  await captureScreen('network');
  await page.getByRole('switch', { name: '5 GHz' }).click();
  await captureScreen('network-wifi-off');
  await phone.pressButton('Cancel');
  await phone.pressButton('Reconnect');
  await captureScreen('network-reconnect');
  router.internet.reconnectDurationMs = Infinity;
  await phone.pressButton('Reconnect now');
  await phone.getText('No internet').scrollIntoViewIfNeeded();
  await captureScreen('network-reconnecting');
  router.internet.connectedAt = Date.now();
  await phone.getText('Back online').waitFor();
  await captureScreen('network-reconnected');
  await phone.pressButton('Restart');
  await captureScreen('network-restart');
  await phone.pressButton('Restart now');
  await phone.getText('Router is restarting').waitFor();
  await captureScreen('network-restarting');
});

test('network tab without data', async ({ phone, router, captureScreen }) => {
  await phone.launchWithRouter();
  router.faults.inject('*', 'silence');
  await phone.openTab('Network');
  await captureScreen('network-loading');
  router.faults.clear();
  router.accounts.owner.rights = ['Phone'];
  await phone.launch();
  await phone.openTab('Network');
  await phone.getText('No current internet status').waitFor();
  await captureScreen('network-missing-right');
  await phone.pressButton('Guest QR');
  await phone.getText('Not allowed for this user').waitFor();
  await captureScreen('guest-missing-right');
});

test('guest access and WPS', async ({ phone, page, router, captureScreen }) => {
  router.wifi.guest.isEnabled = true;
  router.hosts.getByName('Anna’s iPhone').isActive = true;
  await phone.launchWithRouter();
  await phone.openTab('Network');
  await phone.pressButton('WPS');
  await captureScreen('wps');
  await phone.pressButton('Start WPS');
  await page.getByRole('timer').waitFor();
  await captureScreen('wps-running');
  router.wifi.wps.finishPairing('success');
  await phone.getText('Device connected').waitFor();
  await captureScreen('wps-result');
  await phone.pressButton('Back');
  await phone.pressButton('Guest QR');
  await phone.getButton('Share QR code').waitFor();
  await captureScreen('guest');
  await phone.pressButton('Change name or password');
  await phone.getField('WiFi name').fill('Gäste');
  await phone.pressButton('Generate a password');
  await phone.pressButton('Save');
  await captureScreen('guest-edit');
});

test('devices', async ({ phone, page, router, captureScreen }) => {
  router.hosts.getByName('Jonas’s console').isBlocked = true;
  await phone.launchWithRouter();
  await phone.openTab('Network');
  await phone.getText('Busiest devices').waitFor();
  await phone.pressButton('Show all 18 devices');
  await captureScreen('network-devices');
  await phone.pressButton(/^Living room TV/);
  await captureScreen('network-device');
  await phone.pressButton(/^Icon/);
  await captureScreen('network-device-icon');
  await page.getByRole('radio', { name: 'Console' }).click();
  await phone.pressButton('Back');
  await phone.getField('Name or address').fill('178.3');
  await captureScreen('network-devices-search');
  await phone.pressButton(/^Media server/);
  await captureScreen('network-device-offline');
  await phone.launch();
  await phone.openTab('More');
  await phone.pressButton(/^Settings/);
  await phone.pressButton(/^Device icons/);
  await phone.getText('Chosen by you').waitFor();
  await captureScreen('network-device-icons');
});

test('devices on FRITZ!OS 7', async ({ phone, captureScreen }) => {
  await phone.launchWithRouter({ host: '192.168.178.2' });
  await phone.openTab('Network');
  await phone.pressButton('Show all 18 devices');
  await phone.getText('Rates per device need FRITZ!OS 8').waitFor();
  await captureScreen('network-devices-totals-only');
});

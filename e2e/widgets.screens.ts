import { test } from './support/screenshots';

test.beforeEach(({ phone }) => phone.launchWithRouter());

test('help', async ({ phone, captureScreen }) => {
  await phone.openTab('More');
  await phone.pressButton(/^Widgets and shortcuts/);
  await captureScreen('widgets-help');
  await phone.getText('Your first favourite device').scrollIntoViewIfNeeded();
  await captureScreen('widgets-help-shortcuts');
  await phone.launch('ios');
  await phone.openTab('More');
  await phone.pressButton(/^Widgets and shortcuts/);
  await captureScreen('widgets-help-ios');
});

test('device widget', async ({ phone, router, captureScreen }) => {
  await phone.launch('widget=device');
  await phone.getText('Living room').click();
  await phone.pressButton('Save');
  await captureScreen('widget-device');
  router.smartHome.keepDevices('Reading lamp');
  await phone.runTrigger('Run a background poll');
  await captureScreen('widget-device-removed');
});

test('list widget', async ({ phone, home, router, captureScreen }) => {
  const deviceNames = ['Washing machine', 'Living room', 'Bedroom blind', 'Reading lamp'];
  router.smartHome.keepDevices('Coffee machine', 'Shower room', ...deviceNames);
  await phone.launch('widget=deviceList');
  for (const name of deviceNames) {
    await phone.getText(name).click();
  }
  await captureScreen('widget-config-list');
  await phone.pressButton('Save');
  home.network.moveTo('away');
  await phone.runTrigger('Run a background poll');
  await captureScreen('widget-list-offline');
});

test('switch widget', async ({ phone, page, captureScreen }) => {
  await phone.launch('widget=switch');
  await phone.getText('Guest WiFi').click();
  await captureScreen('widget-config-switch');
  await phone.pressButton('Save');
  await captureScreen('widget-switch');
  await page.evaluate(async () => {
    const { routers } = (await window.preview).app;
    await routers.removeRouter(routers.getState()[0]!.id);
  });
  await phone.getText('Not set up').waitFor();
  await captureScreen('widget-unconfigured');
});

test('calls widget', async ({ phone, captureScreen }) => {
  await phone.addRouter({ name: 'Parents', host: '192.168.178.2' });
  await phone.launch('widget=calls');
  await phone.getText(/^\d+:\d\d/).waitFor();
  await captureScreen('widget-config-calls');
  await phone.pressButton('Save');
  await captureScreen('widget-calls');
});

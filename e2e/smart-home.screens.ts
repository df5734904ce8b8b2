import { test } from './support/screenshots';

test('device list', async ({ phone, page, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.openTab('Smart Home');
  await phone.pressButton('Make Living room warmer');
  await captureScreen('smart-home');
  await phone.pressButton('Heating mode of Living room');
  await captureScreen('smart-home-presets');
  await page.getByRole('radio', { name: /^Off/ }).click();
  await phone.getButton(/^Shower room,/).hover();
  await page.mouse.wheel(0, 420);
  await captureScreen('smart-home-switches');
  await page.mouse.wheel(0, 2000);
  await captureScreen('smart-home-sensors');
});

test('socket', async ({ phone, page, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.openTab('Smart Home');
  await page.getByRole('radio', { name: 'Sockets' }).click();
  await phone.pressButton(/^Washing machine,/);
  await phone.pressButton(/^Electricity price/);
  await phone.getField('Price in euros per kWh').fill('35');
  await phone.pressButton('Save');
  await captureScreen('smart-home-tariff');
  await phone.getField('Price in euros per kWh').fill('0,35');
  await phone.pressButton('Save');
  await phone.pressButton('Add to favourites');
  await captureScreen('smart-home-socket');
  await page.getByRole('group', { name: 'Energy' }).getByRole('radio', { name: 'Day' }).click();
  await page
    .getByRole('group', { name: 'Temperature' })
    .getByRole('radio', { name: 'Week' })
    .click();
  await page.mouse.wheel(0, 120);
  await captureScreen('smart-home-socket-periods');
});

test('a month of temperatures with gaps', async ({ phone, page, router, captureScreen }) => {
  router.smartHome.keepDevices('Hallway');
  const values = Array.from({ length: 744 }, (_, hour) =>
    hour > 300 && hour < 420 && hour !== 360
      ? null
      : 19 + Math.sin(hour / 3.82) + Math.sin(hour / 90),
  );
  await phone.launchWithRouter();
  await page.evaluate(
    async record => {
      const { app, platform } = await window.preview;
      const key = `routers/${app.routers.getState()[0]?.id}/temperature-history/09995 0700001`;
      await platform.keyValueStore.write(key, record);
    },
    JSON.stringify({ version: 1, data: { values, recordedAt: Date.now() } }),
  );
  await phone.launch();
  await phone.openTab('Smart Home');
  await phone.pressButton(/^Hallway,/);
  await page.getByRole('radio', { name: 'Month' }).click();
  await page
    .getByRole('img', { name: 'Temperature, Last 31 days' })
    .click({ position: { x: 60, y: 60 } });
  await captureScreen('smart-home-sensor');
});

test('thermostat', async ({ phone, page, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.openTab('Smart Home');
  await phone.pressButton(/^Living room, Now/);
  await page.getByRole('switch', { name: 'Boost' }).click();
  await captureScreen('smart-home-boost');
  await phone.pressButton(/^30 min/);
  await phone.pressButton('Add to favourites');
  await captureScreen('smart-home-thermostat');
  await phone.pressButton('Back');
  await captureScreen('smart-home-favorites');
  await phone.pressButton(/^Whole house,/);
  await captureScreen('smart-home-group');
});

test('other kinds', async ({ phone, router, captureScreen }) => {
  router.smartHome.keepDevices('Reading lamp', 'Bedroom blind', 'House meter');
  await phone.launchWithRouter();
  await phone.openTab('Smart Home');
  await phone.pressButton(/^Bedroom blind,/);
  await captureScreen('smart-home-blind');
  await phone.pressButton('Back');
  await phone.pressButton(/^House meter,/);
  await captureScreen('smart-home-meter');
  await phone.pressButton('Back');
  await phone.pressButton(/^Reading lamp,/);
  await captureScreen('smart-home-lamp');
  router.smartHome.keepDevices();
  await phone.getText('Device not found').waitFor();
  await captureScreen('smart-home-not-found');
  await phone.pressButton('Show all devices');
  await captureScreen('smart-home-empty');
});

test('faults', async ({ phone, home, router, captureScreen }) => {
  const { smartHome } = router;
  smartHome.keepDevices(
    'Living room',
    'Shower room',
    'Washing machine',
    'Coffee machine',
    'Bedroom blind',
  );
  Object.assign(smartHome.getDevice('Living room'), { isHolidayActive: true, errorCode: 3 });
  Object.assign(smartHome.getDevice('Coffee machine'), {
    isLocked: true,
    name: 'Gefrierschrank im Hauswirtschaftsraum',
  });
  Object.assign(smartHome.getDevice('Bedroom blind'), { alertState: 1, levelPercent: undefined });
  await phone.launchWithRouter();
  await phone.openTab('Smart Home');
  await phone.getText('Holiday mode').waitFor();
  await captureScreen('smart-home-faults');
  await phone.pressButton(/^Shower room,/);
  await captureScreen('smart-home-unreachable');
  await phone.pressButton('Back');
  home.network.moveTo('away');
  await phone.getText('Router not reachable').waitFor();
  await captureScreen('smart-home-offline');
});

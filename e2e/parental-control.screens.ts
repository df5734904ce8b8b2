import { test } from './support/screenshots';

test('family cards and devices', async ({ phone, page, home, router, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.openTab('Family');
  await phone.pressButton('Pause: Jonas');
  await phone.getButton('Resume: Jonas').waitFor();
  await captureScreen('family');
  router.triggers.get('Use up Mia’s time')?.();
  await phone.pressButton(/^Devices/);
  await captureScreen('family-devices');
  await phone.pressButton(/^Mia’s tablet/);
  await phone.getText('today’s time is used up').waitFor();
  await captureScreen('family-device');
  await phone.pressButton('Back');
  await phone.getField('Device name').fill('pixel');
  await page.getByRole('switch', { name: 'Internet for Pixel 9' }).click();
  await captureScreen('family-own-phone');
  await phone.pressButton('Cancel');
  await phone.pressButton('Back');
  home.network.moveTo('away');
  await phone.getText('Router not reachable').waitFor();
  await captureScreen('family-offline');
});

test('profiles', async ({ phone, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.openTab('Family');
  await phone.pressButton(/^Mia/);
  await phone.getText('Allowed hours').waitFor();
  await captureScreen('family-profile');
  await phone.pressButton(/^Allowed hours/);
  await captureScreen('family-hours');
  await phone.pressButton('Done');
  await phone.pressButton('Assign');
  await captureScreen('family-assignment');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton(/^Jonas/);
  await phone.getText('Monday').waitFor();
  await captureScreen('family-profile-weekdays');
  await phone.pressButton(/^Allowed hours/);
  await captureScreen('family-hours-weekdays');
  await phone.pressButton('Done');
  await phone.pressButton('Back');
  await phone.pressButton('New profile');
  await phone.pressButton('Save');
  await captureScreen('family-new-profile');
});

test('tickets and filter lists', async ({ phone, router, captureScreen }) => {
  router.parentalControl.tickets.redeemTicket('482913');
  await phone.launchWithRouter();
  await phone.openTab('Family');
  await phone.pressButton(/^Tickets/);
  await phone.pressButton('Create ticket');
  await phone.getButton('Share code').waitFor();
  await captureScreen('family-ticket');
  await phone.pressButton('Close');
  await captureScreen('family-tickets');
  await phone.pressButton('Back');
  await phone.pressButton(/^Website filters/);
  await phone.getText('casino.example').waitFor();
  await captureScreen('family-filters');
});

test('family on FRITZ!OS 8.40', async ({ phone, captureScreen }) => {
  await phone.launchWithRouter({ host: '192.168.178.3' });
  await phone.openTab('Family');
  await phone.pressButton(/^Mia/);
  await phone.getButton('Open the router’s own page').waitFor();
  await captureScreen('family-profile-unavailable');
  await phone.pressButton('Back');
  await phone.pressButton(/^Tickets/);
  await phone.getText('No tickets issued').waitFor();
  await captureScreen('family-tickets-unavailable');
  await phone.pressButton('Back');
  await phone.pressButton(/^Website filters/);
  await captureScreen('family-filters-unavailable');
});

test('family without profiles', async ({ phone, router, captureScreen }) => {
  router.parentalControl.profiles.length = 3;
  await phone.launchWithRouter();
  await phone.openTab('Family');
  await phone.getText('No profiles yet').waitFor();
  await captureScreen('family-empty');
});

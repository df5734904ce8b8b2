import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, test } from './support/fixtures';

function decodeQrCode(pngBytes: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test.beforeEach(async ({ phone }) => {
  await phone.launchWithRouter();
  await phone.openTab('Network');
});

test('the internet card follows the line’s traffic', async ({ phone, page, router }) => {
  await expect(phone.getText('Online for 12 days')).toBeVisible();

  router.internet.traffic.getLoadFactor = () => 2;

  await expect(page.getByRole('group', { name: 'Download 72.5 Mbit/s' })).toBeVisible();
});

test('the radio that the phone uses goes off after a confirmation, although its reply is lost', async ({
  phone,
  page,
  router,
}) => {
  const radioSwitch = page.getByRole('switch', { name: '5 GHz' });

  await radioSwitch.click();
  await expect(phone.getText('This phone may be using it.')).toBeVisible();
  await phone.pressButton('Turn off');

  await expect(page.getByRole('group').filter({ hasText: '5 GHzOff' })).toBeVisible();
  await expect(radioSwitch).not.toBeChecked();
  expect(router.requests.findByName('SetEnable')).toHaveLength(1);
});

test('the shown and the shared QR code hold new guest credentials with special characters', async ({
  phone,
  page,
  request,
}) => {
  const expectedText = String.raw`WIFI:T:WPA;S:Tom & \"Jerry\"\;1;P:a\:b\,c\\d<e>'f;;`;
  await phone.pressButton('Guest QR');
  await page.getByRole('switch', { name: 'Guest access' }).click();
  await expect(phone.getText('Guest WiFi is on')).toBeVisible();

  await phone.pressButton('Change name or password');
  await phone.getField('WiFi name').fill('Tom & "Jerry";1');
  await phone.getField('Password').fill(String.raw`a:b,c\d<e>'f`);
  await phone.pressButton('Save');
  const shownImage = await page.getByRole('img', { name: 'QR code for Tom' }).screenshot();
  await phone.pressButton('Share QR code');
  await expect.poll(() => phone.listActivities('share')).toHaveLength(1);
  const [sharedUri] = await phone.listActivities('share');
  const sharedImage = await (await request.get(sharedUri!)).body();

  expect(decodeQrCode(shownImage)).toBe(expectedText);
  expect(decodeQrCode(sharedImage)).toBe(expectedText);
});

test('the WPS countdown continues after leaving its screen and ends with the router’s result', async ({
  phone,
  page,
  router,
}) => {
  await phone.pressButton('WPS');
  await phone.pressButton('Start WPS');
  await expect(page.getByRole('timer')).toBeVisible();

  await phone.pressButton('Back');
  await phone.pressButton(/^WPS · 1:/);
  await expect(page.getByRole('timer')).toHaveText(/^1:/);
  router.wifi.wps.finishPairing('success');

  await expect(phone.getText('Device connected')).toBeVisible();
});

test('a sleeping device is found by search and woken', async ({ phone, router }) => {
  await phone.pressButton('Search devices');
  await phone.getField('Name or address').fill('media');
  await phone.pressButton(/^Media server, Offline/);

  await phone.pressButton('Wake');

  await expect(phone.getText(/^Online$/)).toBeVisible();
  expect(router.hosts.wakeRequests).toEqual(['02:1A:2B:3C:00:1F']);
});

test('a chosen device icon is listed in Settings after a relaunch', async ({ phone, page }) => {
  await phone.pressButton(/^Living room TV/);
  await phone.pressButton(/^Icon/);
  await page.getByRole('radio', { name: 'Console' }).click();
  await expect(phone.getButton('Icon Console')).toBeVisible();

  await phone.launch();
  await phone.openTab('More');
  await phone.pressButton(/^Settings/);
  await phone.pressButton(/^Device icons/);

  await expect(phone.getButton(/^Living room TV Console/)).toBeVisible();
});

test('reconnecting shows the new external address', async ({ phone, router }) => {
  await phone.pressButton('Reconnect');
  await phone.pressButton('Reconnect now');

  await expect(phone.getText('New external address: 203.0.113.87')).toBeVisible();
  expect(router.requests.findByName('ForceTermination')).toHaveLength(1);
});

test('a restart counts down across a relaunch and then reconnects', async ({
  phone,
  page,
  router,
}) => {
  router.restartDurationMs = 0;
  await expect(phone.getText('Online for 12 days')).toBeVisible();
  await phone.pressButton('Restart');
  await phone.pressButton('Restart now');
  await expect(phone.getText('Router is restarting')).toBeVisible();

  await page.clock.install();
  await phone.launch();
  await phone.openTab('Network');
  await expect(phone.getText(/Reconnecting in 2:\d\d/)).toBeVisible();
  router.internet.externalAddress = '203.0.113.99';
  await page.clock.fastForward('03:00');

  await expect(phone.getText('External address 203.0.113.99')).toBeVisible();
  expect(router.requests.findByName('Reboot')).toHaveLength(1);
});

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.launchWithRouter();
  await expect(phone.getText('040 66969123')).toBeVisible();
});

test('away from home without a remote address, the cached list is read-only', async ({
  phone,
  page,
  home,
}) => {
  home.network.moveTo('away');

  await phone.launch();
  await expect(phone.getText('Router not reachable')).toBeVisible();
  await phone.swipeLeft(page.getByLabel(/^Dental practice, Outgoing/).first());

  await expect(phone.getButton('Delete')).toBeHidden();
});

test('the offline banner of another tab disappears on returning home', async ({ phone, home }) => {
  await phone.openTab('More');
  home.network.moveTo('away');
  await expect(phone.getButton('Retry')).toBeVisible();

  home.network.moveTo('home');

  await expect(phone.getText('Router not reachable')).toBeHidden();
});

test('a changed certificate blocks every request until it is approved', async ({
  phone,
  page,
  router,
}) => {
  await page.goto('about:blank');
  await router.changeCertificate();
  router.calls.add({ name: 'New caller', number: '03023125177' });
  router.requests.clear();

  await phone.launch();
  await expect(phone.getText('The router’s certificate changed')).toBeVisible();
  await phone.pressButton('Stay disconnected');
  await phone.runTrigger('Leave and reopen the app');
  await phone.pressButton('Check');
  expect(router.requests.entries).toEqual([]);
  await phone.pressButton('Trust the new certificate');

  await expect(phone.getText('New caller')).toBeVisible();
});

test('signing in again ends the rejected password state', async ({ phone, router }) => {
  router.accounts.owner.password = 'new password';
  await phone.launch();
  await expect(phone.getText('Password rejected')).toBeVisible();
  router.calls.add({ name: 'New caller', number: '03023125177' });

  await phone.pressButton('Sign in');
  await phone.getField('Password').fill('new password');
  await phone.pressButton('Sign in');

  await expect(phone.getText('New caller')).toBeVisible();
});

test('returning to the app shows new calls', async ({ phone, router }) => {
  router.calls.add({ name: 'New caller', number: '03023125177' });

  await phone.runTrigger('Leave and reopen the app');

  await expect(phone.getText('New caller')).toBeVisible();
});

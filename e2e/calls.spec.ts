import { expect, test } from './support/fixtures';

test('a call deleted by swipe is still gone after a refresh', async ({ phone, page, router }) => {
  router.calls.loadSamples(3);
  await phone.launchWithRouter();

  await phone.swipeLeft(page.getByLabel(/^Dental practice, Outgoing/));
  await phone.pressButton('Delete');
  await expect(phone.getText('Call removed from this phone')).toBeVisible();
  router.calls.add({ name: 'Garage', number: '03023125131' });
  await phone.pressButton('More actions');
  await phone.pressButton('Refresh');

  await expect(phone.getText('Garage')).toBeVisible();
  await expect(phone.getText('Dental practice')).toBeHidden();
});

test('clearing the list waits for the confirmation on the router', async ({ phone, router }) => {
  await phone.launchWithRouter();
  router.secondFactor.isRequired = true;

  await phone.pressButton('More actions');
  await phone.pressButton('Clear call list');
  await phone.pressButton('Clear call list');
  await expect(phone.getText('Confirm on your router')).toBeVisible();
  router.secondFactor.pressButton();

  await expect(phone.getText('No calls yet')).toBeVisible();
  expect(router.calls.entries).toEqual([]);
});

test('a long list mounts only the rows near the screen', async ({ phone, page, router }) => {
  router.calls.loadSamples(400);

  await phone.launchWithRouter();

  await expect(phone.getText('Dental practice')).toBeVisible();
  expect(await page.getByLabel(/, \d+:\d\d/).count()).toBeLessThan(40);
});

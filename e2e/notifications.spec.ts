import type { Page } from '@playwright/test';
import { launchWithMonitor } from './support/call-monitor';
import { expect, test } from './support/fixtures';

const NEW_CALLER = { name: 'Chimney sweep', number: '03023125177' };

function getLastNotificationUrl(page: Page): Promise<string> {
  return page.evaluate(
    async () => (await window.preview).platform.notifier.listDisplayed().at(-1)!.url,
  );
}

test.beforeEach(async ({ phone, router }) => {
  await launchWithMonitor(phone, router);
  await phone.runTrigger('Leave the app');
});

test('acceptance 3: a missed call notifies within one poll and is listed as missed', async ({
  phone,
  page,
  router,
}) => {
  router.calls.add({ type: 'missed', ...NEW_CALLER });

  await phone.runTrigger('Run a background poll');

  expect(await phone.listActivities('notification')).toEqual([
    expect.stringMatching(/^Missed call: Chimney sweep · \d\d:\d\d$/),
  ]);
  await expect(page.getByLabel(/^Chimney sweep, Missed/)).toBeVisible();
});

test('a tap opens the caller on the router that was called', async ({ phone, page, router }) => {
  await phone.addRouter({ name: 'Parents', host: '192.168.178.2' });
  router.calls.add({ type: 'missed', ...NEW_CALLER });
  await phone.runTrigger('Run a background poll');

  await phone.runTrigger('Tap the last notification');

  await expect(phone.getText('030 23125177')).toBeVisible();
  await phone.pressButton('Back');
  await expect(page.getByLabel(/^Chimney sweep, Missed/)).toBeVisible();
});

test('a tap opens the voicemail from a cold start', async ({ phone, page, router }) => {
  router.voicemail.addMessage(NEW_CALLER);
  await phone.runTrigger('Run a background poll');

  await phone.launch(`notification=${encodeURIComponent(await getLastNotificationUrl(page))}`);

  await expect(page.getByRole('heading', { name: 'Answering machine', exact: true })).toBeVisible();
  await expect(phone.getText('Chimney sweep')).toBeVisible();
});

test('a link into an unvisited tab keeps the first screen of that tab under it', async ({
  phone,
  page,
}) => {
  await page.evaluate(async () => {
    const { app, platform } = await window.preview;
    platform.lifecycle.setForeground(true);
    platform.links.open(`boxline://routers/${app.routers.getState()[0]?.id}/guest-access`);
  });

  await phone.pressButton('Back');

  await expect(page.getByRole('tab', { name: 'Network', selected: true })).toBeVisible();
});

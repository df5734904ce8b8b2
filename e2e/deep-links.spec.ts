import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

async function waitForShortcutUrl(page: Page, title: string): Promise<string> {
  const findUrl = () =>
    page.evaluate(async value => {
      const { shortcuts } = (await window.preview).platform.shortcutMenu;
      return shortcuts.find(shortcut => shortcut.title === value)?.url;
    }, title);
  await expect.poll(findUrl).toBeDefined();
  return (await findUrl())!;
}

async function openShortcut(page: Page, title: string): Promise<void> {
  const url = await waitForShortcutUrl(page, title);
  await page.evaluate(async value => (await window.preview).platform.shortcutMenu.open(value), url);
}

test.beforeEach(({ phone }) => phone.launchWithRouter());

test('the missed calls shortcut selects the filter from another tab', async ({ phone, page }) => {
  await phone.openTab('More');

  await openShortcut(page, 'Missed calls');

  await expect(page.getByRole('radio', { name: 'Missed' })).toBeChecked();
});

test('the voicemail shortcut opens the messages from a cold start', async ({ phone, page }) => {
  const url = await waitForShortcutUrl(page, 'Voicemail');

  await phone.launch(`shortcut=${encodeURIComponent(url)}`);

  await expect(page.getByRole('heading', { name: 'Answering machine', exact: true })).toBeVisible();
});

test('the guest shortcut shows the QR code', async ({ page, router }) => {
  router.wifi.guest.isEnabled = true;

  await openShortcut(page, 'Guest QR code');

  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
});

test('the guest shortcut does not switch guest WiFi on', async ({ phone, page, router }) => {
  await openShortcut(page, 'Guest QR code');

  await expect(phone.getText('Guest WiFi is off')).toBeVisible();
  expect(router.wifi.guest.isEnabled).toBe(false);
});

test('a favourite becomes a shortcut that opens its device', async ({ phone, page }) => {
  await phone.openTab('Smart Home');
  await phone.pressButton(/^Living room, /);
  await phone.pressButton('Add to favourites');
  await phone.pressButton('Back');
  await phone.openTab('Calls');

  await openShortcut(page, 'Living room');

  await expect(page.getByRole('heading', { name: 'Living room', exact: true })).toBeVisible();
});

test('a link to a deleted router stays on the call list and says why', async ({ phone, page }) => {
  await phone.launch(`link=${encodeURIComponent('boxline://routers/deleted/voicemail')}`);

  await expect(phone.getText('This router is no longer set up in Boxline.')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Calls', selected: true })).toBeVisible();
});

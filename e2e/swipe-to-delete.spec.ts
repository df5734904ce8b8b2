import { expect, test } from './support/fixtures';

test('a swiped row is closed when the list reuses it', async ({ phone, page, router }) => {
  router.calls.clear();
  router.calls.add({ name: 'Alpha', number: '03020000001' });
  router.calls.add({ name: 'Bravo', number: '03020000002' });
  await phone.launchWithRouter();
  await phone.pressButton('Search');
  await page.getByRole('searchbox').fill('Alpha');
  await phone.swipeLeft(page.getByLabel(/^Alpha/));
  await phone.getButton('Delete').waitFor();

  await page.getByRole('searchbox').fill('Bravo');

  await expect(page.getByLabel(/^Bravo/)).toBeInViewport({ ratio: 0.99 });
  await expect(phone.getButton('Delete')).toBeHidden();
});

test('a tap on a swiped row closes it, and does not open the caller', async ({ phone, page }) => {
  await phone.launchWithRouter();
  const row = page.getByLabel(/^Dental practice/).first();
  await phone.swipeLeft(row);
  await phone.getButton('Delete').waitFor();

  await row.click({ force: true });

  await expect(phone.getButton('Delete')).toBeHidden();
  await expect(row).toBeVisible();
});

import { expect, test } from './support/fixtures';

test('a swiped row is closed when the list reuses it', async ({ phone, page, router }) => {
  router.calls.clear();
  router.calls.add({ name: 'Alpha', number: '03020000001' });
  router.calls.add({ name: 'Bravo', number: '03020000002' });
  await phone.launchWithRouter();
  await phone.pressButton('Search');
  await page.getByRole('searchbox').fill('Alpha');
  await phone.revealDeleteButton(page.getByLabel(/^Alpha/));
  await phone.getButton('Delete').waitFor();

  await page.getByRole('searchbox').fill('Bravo');

  await expect(page.getByLabel(/^Bravo/)).toBeInViewport({ ratio: 0.99 });
  await expect(phone.getButton('Delete')).toBeHidden();
});

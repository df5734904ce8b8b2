import { expect, test } from './support/fixtures';

test('a diversion that is switched on stays on after a refresh', async ({
  phone,
  page,
  router,
}) => {
  const diversionSwitch = page.getByRole('switch', { name: /^All calls go to/ });
  await phone.launchWithRouter();
  await phone.pressButton('Diversions');

  await diversionSwitch.click();
  await expect.poll(() => router.diversions.rules[0]?.isEnabled).toBe(true);
  router.diversions.rules[0]!.mode = 'eBusy';
  await phone.launch();
  await phone.pressButton('Diversions');

  await expect(phone.getText('When the line is busy')).toBeVisible();
  await expect(diversionSwitch).toBeChecked();
});

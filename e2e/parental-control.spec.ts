import { expect, test } from './support/fixtures';

test.describe('on FRITZ!OS 8.20', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launchWithRouter();
    await phone.openTab('Family');
  });

  test('changing a budget from 60 to 90 minutes reaches the router', async ({ phone, router }) => {
    const mia = router.parentalControl.getProfileByName('Mia');
    const original = { ...mia };

    await phone.pressButton(/^Mia/);
    await phone.pressButton('Increase: Time online');
    await phone.pressButton('Increase: Time online');
    await phone.pressButton('Save');

    await expect(phone.getText('36 min of 1 h 30 min')).toBeVisible();
    expect(mia).toEqual({ ...original, budgetMinutes: [90, 90, 90, 90, 90, 90, 90] });
  });

  test('a pause is resumed after a relaunch', async ({ phone, router }) => {
    await phone.pressButton('Pause: Mia');
    await expect(phone.getButton('Resume: Mia')).toBeVisible();
    expect(router.parentalControl.listBlockedNames()).toEqual(['Mia’s tablet', 'Mia’s phone']);

    await phone.launch();
    await phone.openTab('Family');
    await phone.getText('10 unused').waitFor();
    await phone.pressButton('Resume: Mia');

    await expect(phone.getText('Resumed: Mia’s phone, Mia’s tablet')).toBeVisible();
    expect(router.parentalControl.listBlockedNames()).toEqual([]);
  });

  test('extra time also ends a pause', async ({ phone, router }) => {
    await phone.pressButton('Pause: Mia');
    await phone.getButton('Resume: Mia').waitFor();

    await phone.pressButton('45 min more: Mia');

    await expect(phone.getText('24 min left · 45 min extra')).toBeVisible();
    expect(router.parentalControl.listBlockedNames()).toEqual([]);
  });

  test('a new profile gets its rules and a device', async ({ phone, page, router }) => {
    await phone.pressButton('New profile');
    await phone.getField('Name').fill(' Lea ');
    await page.getByRole('radio', { name: 'By weekday' }).click();
    await phone.pressButton('Increase: Saturday');
    await page.getByRole('switch', { name: 'Share time between devices' }).click();
    await phone.pressButton(/^Allowed hours/);
    await page.getByRole('radio', { name: 'Set hours' }).click();
    await phone.pressButton('Increase: Until');
    await phone.pressButton('Done');
    await phone.pressButton(/^Website filter /);
    await page.getByRole('radio', { name: 'Allow only listed sites' }).click();
    await phone.pressButton('Save');
    await phone.getField('Device name').fill('study');
    await page.getByRole('checkbox', { name: 'Study PC' }).click();

    await expect.poll(() => router.hosts.getByName('Study PC').profileId).toBe('filtprof5001');
    expect(router.parentalControl.getProfileByName('Lea')).toMatchObject({
      budgetMinutes: [120, 120, 120, 120, 120, 150, 120],
      isBudgetShared: false,
      timerItems: ['0700;1;127', '2015;0;127'],
      filterType: 'white',
    });
  });

  test('a profile is renamed and then deleted', async ({ phone, page, router }) => {
    await phone.pressButton(/^Jonas/);
    await phone.pressButton('More actions');
    await phone.pressButton('Rename');
    await phone.getField('Name').fill('Jo');
    await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('heading', { name: 'Jo', exact: true })).toBeVisible();

    await phone.pressButton('More actions');
    await phone.pressButton('Delete profile');
    await phone.getText('Delete “Jo”?').waitFor();
    await phone.pressButton('Delete profile');

    await expect(phone.getButton('Pause: Mia')).toBeVisible();
    expect(router.parentalControl.findProfile('filtprof4102')).toBeUndefined();
  });

  test('blocking the phone itself needs a confirmation', async ({ phone, page, router }) => {
    await phone.pressButton(/^Devices/);
    await phone.getField('Device name').fill('pixel');
    await phone.pressButton(/^Pixel 9/);
    await page.getByRole('switch', { name: 'Internet for Pixel 9' }).click();
    await expect(phone.getText('Block this phone?')).toBeVisible();
    expect(router.parentalControl.listBlockedNames()).toEqual([]);

    await phone.pressButton('Block anyway');

    await expect(phone.getText('No internet, because this device is blocked.')).toBeVisible();
    expect(router.parentalControl.listBlockedNames()).toEqual(['Pixel 9']);
  });

  test('a ticket is shared after renewing an exhausted pool', async ({ phone, router }) => {
    router.parentalControl.tickets.redeemAll();

    await phone.pressButton(/^Tickets/);
    await phone.pressButton('Create ticket');
    await expect(phone.getText(/Codes that you have already shared stop working/)).toBeVisible();
    await phone.pressButton('Renew tickets');
    await phone.pressButton('Share code');

    await expect
      .poll(() => phone.listActivities('share'))
      .toEqual(['Your ticket for 45 minutes of internet: 712043\nEnter it at http://fritz.box']);
  });

  test('a pasted link replaces a removed site on the allowed list', async ({
    phone,
    page,
    router,
  }) => {
    await phone.pressButton(/^Website filters/);
    await page.getByRole('radio', { name: 'Allowed' }).click();

    await phone.pressButton('Remove bücherei.example');
    await phone.getField('Website to allow').fill(' https://WWW.Müller.example/spiele?x=1 ');
    await phone.pressButton('Add');

    await expect(phone.getButton('Remove müller.example')).toBeVisible();
    expect(router.parentalControl.siteLists.white).toEqual([
      'homework.example',
      'kids-search.example',
      'xn--mller-kva.example',
    ]);
  });
});

test('FRITZ!OS 7.12 offers a ticket in place of extra time', async ({ phone }) => {
  await phone.launchWithRouter({ host: '192.168.178.2' });
  await phone.openTab('Family');

  await phone.pressButton('45 min more: Mia');
  await phone.pressButton('Create ticket');

  await expect(phone.getText('482913')).toBeVisible();
});

test('FRITZ!OS 8.40 offers the router’s page for a profile’s rules', async ({ phone }) => {
  await phone.launchWithRouter({ host: '192.168.178.3' });
  await phone.openTab('Family');

  await phone.pressButton(/^Mia/);
  await phone.pressButton('Open the router’s own page');

  await expect.poll(() => phone.listActivities('browser')).toEqual(['https://192.168.178.3:443/']);
});

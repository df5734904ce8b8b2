import { test } from './support/screenshots';

test('settings', async ({ phone, page, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.openTab('More');
  await phone.pressButton(/^Settings/);
  await captureScreen('settings');
  await phone.pressButton(/^Theme/);
  await captureScreen('settings-theme');
  await page.getByRole('radio', { name: 'Same as your phone' }).click();
  await phone.pressButton(/^About Boxline/);
  await captureScreen('settings-about');
});

test('missing permissions', async ({ phone, page, captureScreen }) => {
  await phone.launchWithRouter();
  await page.evaluate(async () => {
    const { permissions, scheduler } = (await window.preview).platform;
    permissions.statuses.clear();
    scheduler.hasRestriction = true;
  });
  await phone.openTab('More');
  await phone.pressButton(/^Settings/);
  await page.getByRole('switch', { name: 'Live calls in the background' }).click();
  await captureScreen('settings-restricted');
  await phone.pressButton(/^Permissions/);
  await captureScreen('settings-permissions');
});

test('crash screen', async ({ phone, page, captureScreen }) => {
  await phone.launchWithRouter();
  await page.evaluate(async () => {
    const { app } = await window.preview;
    app.connections.getConnection = () => {
      throw new Error('Injected render failure');
    };
    await app.i18n.changeLanguage('en');
  });
  await phone.getText('Something went wrong').waitFor();
  await captureScreen('crash');
});
